import type { Locator, Page } from '@playwright/test';

import { expect } from './test';
import type { LatLng } from '../../src/domain/geo/distance';
import type { ScanResult } from '../../src/domain/scan/types';

export const METRO_PIN = { lat: 12.974, lng: 77.64 };

export const isScanUrl = (url: URL) => url.pathname === '/scan';

export const getScanButton = (page: Page) => page.getByRole('button', { name: 'Scan this spot' });

export const getIdeasButton = (page: Page) =>
  page.getByRole('button', { name: 'See ranked ideas' });

/** Opens the search from the Scan screen and types `text`. */
export async function typeSearch(page: Page, text: string) {
  await page.getByRole('button', { name: 'Search a town or area' }).click();
  await page.getByRole('searchbox').fill(text);
}

export async function placePin(page: Page, pin: LatLng) {
  await typeSearch(page, `${pin.lat}, ${pin.lng}`);
  await page.getByRole('button', { name: /Drop the pin at these coordinates/ }).click();
}

/** Waits for a map's sheet to slide in; Playwright scrolls the page to click a moving `control`. */
export async function waitForSheet(control: Locator) {
  await expect(control).toBeInViewport();
  await expect(async () => {
    const box = await control.boundingBox();
    await control.page().waitForTimeout(150);
    expect(await control.boundingBox()).toEqual(box);
  }).toPass({ intervals: [0] });
}

/** Taps Scan, waits for the report and returns the server's response. */
export async function submitScan(page: Page): Promise<ScanResult> {
  const responsePromise = page.waitForResponse(
    (response) => isScanUrl(new URL(response.url())) && response.request().method() === 'POST',
  );
  await getScanButton(page).click();
  const scan = await (await responsePromise).json();
  await expect(getIdeasButton(page)).toBeVisible();
  await waitForSheet(page.getByRole('radio', { name: 'Heatmap' }));
  return scan;
}

/** Scans `pin` as a user does, loading the app first unless the Scan screen is showing. */
export async function scanPin(page: Page, pin: LatLng = METRO_PIN, radiusLabel?: string) {
  if (!page.url().startsWith('http') || new URL(page.url()).pathname !== '/') await page.goto('/');
  await placePin(page, pin);
  if (radiusLabel) await page.getByRole('radio', { name: radiusLabel }).click();
  return submitScan(page);
}

/** Passes every later scan response through `patch`. */
export async function patchScans(page: Page, patch: (scan: ScanResult) => ScanResult) {
  await page.route(isScanUrl, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: patch(await response.json()) });
  });
}
