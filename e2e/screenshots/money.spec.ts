import type { Page } from '@playwright/test';

import {
  exportPlan,
  getCostIndex,
  getExportButton,
  getField,
  isLoanTablesUrl,
  openMoneyPlan,
  openScannedIdea,
  scrollToCentre,
} from '../support/money';
import { expect, takeScreenshot, takeTallScreenshot, test } from '../support/test';

const LONG_ADDRESS = 'Sri Chamarajendra Wodeyar Housing Board Colony Extension, Thiruvananthapuram';

const scrollToLoans = (page: Page) =>
  scrollToCentre(page.getByRole('heading', { name: 'Loan schemes' }));

test('Money Plan: profit, working, loss and invalid fields', async ({ page }) => {
  await openScannedIdea(page, 'print_shop');
  await openMoneyPlan(page);
  await takeScreenshot(page, 'money-profit');
  await takeTallScreenshot(page, 'money-whole', 3300);

  await page.getByRole('button', { name: 'Show the working' }).click();
  await scrollToCentre(page.getByText('Before your own pay'));
  await takeTallScreenshot(page, 'money-working', 3200);
  await page.getByRole('button', { name: 'Hide the working' }).click();

  await getField(page, 'Rent a month').click();
  await getField(page, 'Rent a month').fill('1.5 lakh');
  await scrollToCentre(getField(page, 'Rent a month'));
  await takeScreenshot(page, 'money-editing');
  await scrollToCentre(page.getByText('Before your own pay'));
  await takeScreenshot(page, 'money-loss');

  await getField(page, 'Rent a month').fill('15,00');
  await getField(page, 'Days open a month').fill('45');
  await getField(page, 'Days open a month').blur();
  await scrollToCentre(getField(page, 'Rent a month'));
  await takeScreenshot(page, 'money-invalid');
  await scrollToCentre(page.getByText('Before your own pay'));
  await takeScreenshot(page, 'money-invalid-result');
});

test('Money Plan: loans, state picker and export', async ({ page, context }) => {
  await openScannedIdea(page, 'chaat_cart', () => ({ address: LONG_ADDRESS }));
  await openMoneyPlan(page);
  await scrollToCentre(page.getByRole('heading', { name: /^Mudra/ }));
  await takeScreenshot(page, 'money-loans');

  await page.getByRole('button', { name: /Karnataka/ }).click();
  await takeScreenshot(page, 'money-state-picker');
  await page.getByRole('radio', { name: /^Dadra/ }).click();

  const tab = await exportPlan(page);
  await takeScreenshot(page, 'money-exporting');
  await tab.setViewportSize({ width: 794, height: 1123 });
  await takeScreenshot(tab, 'money-pdf');
  await tab.close();

  await context.setOffline(true);
  await expect(page.getByText(/saved on this phone/)).toBeVisible();
  await scrollToLoans(page);
  await takeScreenshot(page, 'money-loans-stored');

  await page.evaluate(() => (window.open = () => null));
  await getExportButton(page).click();
  await expect(page.getByText(/could not be made/)).toBeVisible();
  await takeScreenshot(page, 'money-export-failed');
});

test('Money Plan: no matching scheme', async ({ page }) => {
  await openScannedIdea(page, 'gym', () => ({ costIndex: getCostIndex('gym', 11_000_000) }));
  await openMoneyPlan(page);
  await takeScreenshot(page, 'money-large-amounts');
  await scrollToLoans(page);
  await takeScreenshot(page, 'money-no-scheme');
});

test('Money Plan: few mapped businesses and no loan table', async ({ page }) => {
  await page.route(isLoanTablesUrl, (route) => route.abort());
  await openScannedIdea(page, 'tea_stall', () => ({ competitors: [], bufferCompetitors: [] }));
  await openMoneyPlan(page);
  await takeScreenshot(page, 'money-low-confidence');
  await scrollToLoans(page);
  await takeScreenshot(page, 'money-loans-unavailable');
});
