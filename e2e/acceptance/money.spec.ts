import { LIGHT_COLORS } from '../../src/constants/colors';
import { getPaywallHeading } from '../support/billing';
import { openIdea, openIdeas } from '../support/ideas';
import {
  exportPlan,
  getCostIndex,
  getExportButton,
  getField,
  ONE_A4_PAGE,
  openMoneyPlan,
  openScannedIdea,
  printPage,
  scrollToCentre,
} from '../support/money';
import { scanPin } from '../support/scan';
import { expect, test } from '../support/test';

const RED = `rgb(${LIGHT_COLORS.danger
  .match(/\w\w/g)!
  .map((channel) => parseInt(channel, 16))
  .join(', ')})`;

test('acceptance 6: a rent far above revenue gives a red loss and no break-even', async ({
  page,
}) => {
  await scanPin(page);
  await openIdeas(page);
  await openIdea(page);
  await openMoneyPlan(page);

  await getField(page, 'Rent a month').fill('90,00,000');

  await expect(page.getByText(/^−₹\d+ lakh( to −₹\d+ lakh)?$/).first()).toHaveCSS('color', RED);
  await expect(page.getByText('Not within 12 months').first()).toBeVisible();
});

test('acceptance 7: a setup of at most ₹40,000 lists Mudra Shishu', async ({ page }) => {
  await openScannedIdea(page, 'chaat_cart', () => ({
    costIndex: getCostIndex('chaat_cart', 40_000),
  }));
  await openMoneyPlan(page);

  await expect(page.getByText(/Matched to ₹40,000/)).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Mudra/ })).toHaveText(['Mudra Shishu']);
});

test('acceptance 11: a subscriber exports a one-page PDF of the edited plan', async ({ page }) => {
  await openScannedIdea(page, 'print_shop');
  await openMoneyPlan(page);
  await getField(page, 'Rent a month').fill('Rs. 12345/-');

  const tab = await exportPlan(page);

  await expect(tab.getByRole('heading', { name: 'Photocopy and print' })).toBeVisible();
  await expect(tab.getByRole('row', { name: /Rent a month/ })).toContainText('₹12,345');
  expect(await printPage(tab)).toEqual(ONE_A4_PAGE);
});

test('Export PDF takes a free user to the Paywall', async ({ page }) => {
  await scanPin(page);
  await openIdeas(page);
  await openIdea(page);
  await openMoneyPlan(page);

  await getExportButton(page).click();

  await expect(getPaywallHeading(page)).toBeVisible();
});

test('the result stays in view while a field far down the page is edited', async ({ page }) => {
  await openScannedIdea(page, 'print_shop');
  await openMoneyPlan(page);

  await scrollToCentre(getField(page, 'Margin'));
  await getField(page, 'Margin').fill('0');

  await expect(page.getByTestId('pinned-result')).toBeInViewport();
  await expect(page.getByTestId('pinned-result')).toContainText('Not within 12 months');
});
