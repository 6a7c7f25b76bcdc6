import { startAsSubscriber } from '../support/billing';
import {
  enterQuotedRadius,
  getHeading,
  isOutletsUrl,
  loadFranchiseTab,
  openBrand,
  returnToFranchiseTab,
} from '../support/franchise';
import { patchScans, scanPin } from '../support/scan';
import { expect, takeScreenshot, takeTallScreenshot, test } from '../support/test';

const DESERT_PIN = { lat: 27.3, lng: 70.2 };

test('locked', async ({ page }) => {
  await page.goto('/franchise');
  await expect(page.getByRole('button', { name: 'See Premium plans' })).toBeAttached();
  await takeScreenshot(page, 'franchise-locked');
});

test.describe('for a subscriber', () => {
  test.beforeEach(({ page }) => startAsSubscriber(page));

  test('the ranking, search and a flagged brand', async ({ page }) => {
    await page.goto('/franchise');
    await expect(getHeading(page, 'Scan a spot first')).toBeVisible();
    await takeScreenshot(page, 'franchise-no-scan');

    await page.getByRole('tab', { name: 'Scan' }).click();
    await scanPin(page);
    await loadFranchiseTab(page);
    await takeScreenshot(page, 'franchise-ranking');
    await page.getByRole('button', { name: /^Change place/ }).click();
    await takeScreenshot(page, 'franchise-change-place');
    await page.getByRole('button', { name: 'Close', exact: true }).click();

    await page.getByRole('searchbox').fill('pizza');
    await takeScreenshot(page, 'franchise-search');
    await page.getByRole('searchbox').fill('zzzz');
    await takeScreenshot(page, 'franchise-no-match');
    await openBrand(page, "Domino's");
    await takeScreenshot(page, 'brand-flagged');
  });

  test('each verdict, payback and sites', async ({ page }) => {
    await scanPin(page);
    await loadFranchiseTab(page);
    await openBrand(page, 'Baskin-Robbins');
    await takeScreenshot(page, 'brand-unknown-radius');
    await page.getByRole('radio', { name: 'Payback' }).click();
    await takeScreenshot(page, 'brand-payback');
    await page.getByRole('button', { name: 'Show the working' }).first().click();
    await takeTallScreenshot(page, 'brand-payback-working', 1700);

    await returnToFranchiseTab(page);
    await openBrand(page, 'Amul');
    await enterQuotedRadius(page, '2');
    await takeScreenshot(page, 'brand-invalid-radius');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await enterQuotedRadius(page, '400');
    await takeScreenshot(page, 'brand-free');
    await page.getByRole('radio', { name: 'Sites' }).click();
    await takeScreenshot(page, 'brand-sites');

    await page.getByRole('radio', { name: 'Territory' }).click();
    await enterQuotedRadius(page, '3000');
    await expect(getHeading(page, 'Overlaps')).toBeVisible();
    await takeScreenshot(page, 'brand-overlaps');
    await page.getByRole('button', { name: 'Close up' }).click();
    await takeScreenshot(page, 'brand-overlaps-close-up');
    await enterQuotedRadius(page, '6000');
    await page.getByRole('radio', { name: 'Sites' }).click();
    await expect(getHeading(page, 'No clear site in this scan')).toBeVisible();
    await takeScreenshot(page, 'brand-no-sites');
  });

  test('no map data and no profit, with a long name', async ({ page }) => {
    const address = 'Sri Chamarajendra Extension Second Stage, Thiruvananthapuram';
    await patchScans(page, (scan) => ({ ...scan, address }));
    await scanPin(page, DESERT_PIN);
    await loadFranchiseTab(page);
    await takeScreenshot(page, 'franchise-no-map-data');
    await openBrand(page, 'Jan Aushadhi');
    await expect(getHeading(page, 'No map data')).toBeVisible();
    await takeScreenshot(page, 'brand-no-map-data');
    await page.getByRole('radio', { name: 'Payback' }).click();
    await takeScreenshot(page, 'brand-payback-never');
  });

  test('loading, error and offline', async ({ page, context }) => {
    const { promise: isReleased, resolve: release } = Promise.withResolvers<void>();
    await page.route(isOutletsUrl, async (route) => {
      await isReleased;
      await route.abort();
    });
    await scanPin(page);
    await returnToFranchiseTab(page);
    await takeScreenshot(page, 'franchise-loading');
    release();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await takeScreenshot(page, 'franchise-error');
    await context.setOffline(true);
    await expect(getHeading(page, 'Franchise checks need a connection')).toBeVisible();
    await takeScreenshot(page, 'franchise-offline');
  });
});
