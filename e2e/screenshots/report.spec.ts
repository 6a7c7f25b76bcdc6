import type { Page } from '@playwright/test';

import type { ScanResult } from '../../src/domain/scan/types';
import { METRO_PIN, patchScans, scanPin } from '../support/scan';
import { expect, takeScreenshot, takeTallScreenshot, test } from '../support/test';

const LONG_NAME = 'Sri Lakshmi Venkateshwara Swamy Prasanna Condiments, Provisions and ಸಿಹಿ ತಿಂಡಿ';

const selectView = (page: Page, name: string) => page.getByRole('radio', { name }).click();
// On a short screen these rows are below the sheet's fold, and a real click would scroll the page.
const openFoodSector = (page: Page) =>
  page.getByRole('button', { name: /^Food and drink/ }).dispatchEvent('click');
const openFirstShop = (page: Page) =>
  page
    .getByRole('button', { name: / · (\d|At the pin)/ })
    .first()
    .dispatchEvent('click');

async function scanWithPatch(page: Page, patch: (scan: ScanResult) => Partial<ScanResult>) {
  await patchScans(page, (scan) => ({ ...scan, ...patch(scan) }));
  await scanPin(page);
}

test('a dense area', async ({ page }) => {
  await scanPin(page);
  await takeScreenshot(page, 'report-competitors');
  await openFoodSector(page);
  await takeScreenshot(page, 'report-sector');
  await page.getByRole('radio', { name: /^Cafés/ }).click();
  await expect(page.getByRole('radio', { name: /^Cafés/ })).toBeChecked();
  await openFirstShop(page);
  await takeScreenshot(page, 'report-shop');
  await page.getByRole('button', { name: 'Close' }).click();
  await selectView(page, 'People');
  await takeScreenshot(page, 'report-people');
  await takeTallScreenshot(page, 'report-people-full', 1100);
  await selectView(page, 'Heatmap');
  await takeScreenshot(page, 'report-heatmap');
  await page.getByRole('button', { name: 'Zone 1 on the map' }).click();
  await takeScreenshot(page, 'report-zone');
});

test('3 km, stored and offline', async ({ page, context }) => {
  await scanPin(page, METRO_PIN, '3 km');
  await takeScreenshot(page, 'report-3km');
  await page.getByRole('button', { name: 'Save location' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Edit saved location' })).toBeVisible();
  await takeScreenshot(page, 'report-saved');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Scan again' })).toBeEnabled();
  await takeScreenshot(page, 'report-stored');
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Scan again' })).toBeDisabled();
  await takeScreenshot(page, 'report-stored-offline');
});

test('few mapped businesses', async ({ page }) => {
  await scanWithPatch(page, (scan) => ({
    competitors: scan.competitors.slice(0, 4),
    pois: [],
    heatCells: [],
  }));
  await takeScreenshot(page, 'report-few-businesses');
  await selectView(page, 'Heatmap');
  await takeScreenshot(page, 'report-heatmap-empty');
});

test('a region that is not loaded', async ({ page }) => {
  await scanWithPatch(page, ({ dataSources }) => ({
    competitors: [],
    pois: [],
    heatCells: [],
    dataSources: { ...dataSources, mapDataDate: null, isSample: false },
  }));
  await takeScreenshot(page, 'report-region-not-loaded');
  await selectView(page, 'People');
  await takeScreenshot(page, 'report-region-not-loaded-people');
});

test('sample data and long names', async ({ page }) => {
  await scanWithPatch(page, ({ dataSources, competitors }) => ({
    address:
      'Near Sri Chamarajendra Wodeyar Extension 2nd Stage, Dadra and Nagar Haveli and Daman and Diu',
    competitors: competitors.map((shop) => ({ ...shop, name: LONG_NAME, rating: 4.2 })),
    dataSources: { ...dataSources, isSample: true },
  }));
  await takeScreenshot(page, 'report-sample-data');
  await openFoodSector(page);
  await openFirstShop(page);
  await takeScreenshot(page, 'report-long-names');
});
