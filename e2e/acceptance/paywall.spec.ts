import {
  getPaywallHeading,
  setBillingMode,
  startAsSubscriber,
  subscribe,
} from '../support/billing';
import { getIdeaCards, openIdeas } from '../support/ideas';
import {
  getButton,
  getNearbyPin,
  getSavedCard,
  openTab,
  scanAndSave,
  selectPlaces,
} from '../support/saved';
import { scanPin } from '../support/scan';
import { expect, test } from '../support/test';

test('a purchase unlocks the full idea list, and survives a restart', async ({ page }) => {
  await scanPin(page);
  await openIdeas(page);
  await expect(getIdeaCards(page)).toHaveCount(3);

  await page.getByRole('button', { name: /more ideas ranked/ }).click();
  await subscribe(page);

  await expect(getIdeaCards(page).nth(3)).toBeVisible();
  await expect(page.getByText(/more ideas ranked/)).toBeHidden();
  await page.reload();
  await expect(getIdeaCards(page).nth(3)).toBeVisible();
});

test('a lapse locks Compare and deletes nothing, and a purchase leads back to it', async ({
  page,
}) => {
  await startAsSubscriber(page);
  await scanAndSave(page, 'Main road');
  await scanAndSave(page, 'Back lane', { pin: getNearbyPin(600) });
  await setBillingMode(page, 'lapsed');
  await expect(page.getByText(/Premium ended on/)).toBeVisible();

  await openTab(page, 'Saved');
  await selectPlaces(page, ['Main road', 'Back lane']);
  await getButton(page, 'Compare 2 places').click();
  await expect(getPaywallHeading(page)).toBeVisible();
  await subscribe(page);

  await expect(page.getByRole('group', { name: 'Best score' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSavedCard(page, 'Main road')).toBeVisible();
});
