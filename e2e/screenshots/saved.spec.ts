import type { Page } from '@playwright/test';

import { startAsSubscriber } from '../support/billing';
import {
  EMPTY_SAVED_TEXT,
  fillSavedList,
  getButton,
  getNearbyPin,
  getSavedCard,
  openTab,
  scanAndSave,
  selectPlaces,
  swipeLeft,
} from '../support/saved';
import { scanPin } from '../support/scan';
import { expect, takeScreenshot, takeTallScreenshot, test } from '../support/test';

const LONG_LABEL =
  'Ground floor shop opposite Sri Lakshmi Venkateshwara Kalyana Mantapa, 2nd Cross';

function corruptRow(page: Page, scanId: string, name: 'entry' | 'body') {
  return page.evaluate(
    (key) => localStorage.setItem(key, '{"version'),
    `mauka:scan:${scanId}:${name}`,
  );
}

async function compareSelection(page: Page, count: number) {
  await getButton(page, `Compare ${count} places`).click();
  await expect(page.getByRole('group', { name: 'Best score' })).toBeVisible();
}

test('saved and compared places', async ({ page }) => {
  test.slow();
  await startAsSubscriber(page);
  await page.goto('/saved');
  await expect(page.getByText(EMPTY_SAVED_TEXT)).toBeVisible();
  await takeScreenshot(page, 'saved-empty');

  await openTab(page, 'Scan');
  await scanAndSave(page, LONG_LABEL, { pin: getNearbyPin(-900), radiusLabel: '2 km' });
  await scanAndSave(page, 'Near the metro', { pin: getNearbyPin(600), radiusLabel: '1 km' });
  await scanAndSave(page, 'Corner shop', { note: 'Owner asks ₹18,000 a month. Busy after 6 pm.' });
  await scanPin(page, getNearbyPin(300), '500 m');
  await page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => key.endsWith(':entry')).length === 4,
  );
  await page.goto('/saved');
  await expect(getSavedCard(page, 'Corner shop')).toBeVisible();
  await takeScreenshot(page, 'saved');
  await takeTallScreenshot(page, 'saved-with-recent', 1200);

  await selectPlaces(page, ['Corner shop', 'Near the metro']);
  await takeScreenshot(page, 'saved-selecting');
  await compareSelection(page, 2);
  await takeScreenshot(page, 'compare-two');
  await getButton(page, 'Back').click();
  await selectPlaces(page, ['Corner shop', 'Near the metro', LONG_LABEL]);
  await compareSelection(page, 3);
  await takeScreenshot(page, 'compare-three');
  await takeTallScreenshot(page, 'compare-three-whole', 1300);
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit Corner shop').click();
  await takeScreenshot(page, 'saved-edit');
  await getButton(page, 'Cancel').click();
  await swipeLeft(getSavedCard(page, 'Corner shop'));
  await takeScreenshot(page, 'saved-swipe');
  await page.getByText('Delete', { exact: true }).first().click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await takeScreenshot(page, 'saved-undo');
});

test('saving, the limit and unreadable records', async ({ page }) => {
  test.slow();
  const { id } = await scanAndSave(page, 'Corner shop');
  const otherScan = await scanPin(page, getNearbyPin(600));
  await getButton(page, 'Save location').click();
  await takeScreenshot(page, 'save-dialog');

  await fillSavedList(page, id, 'Corner shop');
  await page.reload();
  await getButton(page, 'Save location').click();
  await takeScreenshot(page, 'save-limit');
  await getButton(page, 'Go to saved places').click();
  await expect(page.getByText('50 of 50 saved')).toBeVisible();
  await takeScreenshot(page, 'saved-limit');

  await corruptRow(page, otherScan.id, 'body');
  await corruptRow(page, 'copy-2', 'entry');
  await page.goto(`/scan/${otherScan.id}`);
  await expect(page.getByText('This scan could not be read')).toBeVisible();
  await takeScreenshot(page, 'scan-unreadable');
  await getButton(page, 'Scan this spot again').click();
  await openTab(page, 'Saved');
  await expect(page.getByText('One place could not be read')).toBeVisible();
  await takeScreenshot(page, 'saved-unreadable');
});
