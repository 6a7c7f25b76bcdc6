import type { Locator, Page } from '@playwright/test';

import { METRO_PIN, scanPin } from './scan';
import { expect } from './test';
import { type LatLng, METRES_PER_DEGREE } from '../../src/domain/geo/distance';

export const EMPTY_SAVED_TEXT = 'No saved places yet — scan one.';

/** Returns a pin `northM` metres north of `METRO_PIN`. */
export function getNearbyPin(northM: number): LatLng {
  return { ...METRO_PIN, lat: Number((METRO_PIN.lat + northM / METRES_PER_DEGREE).toFixed(4)) };
}

export const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export function getSavedCard(page: Page, label: string) {
  return page.getByRole('button').filter({ has: page.getByText(label, { exact: true }) });
}

/** Saves the open report. */
export async function saveReport(page: Page, label: string, note = '') {
  await getButton(page, 'Save location').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(label);
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit saved location')).toBeVisible();
}

interface PlaceOptions {
  pin?: LatLng;
  radiusLabel?: string;
  note?: string;
}

/** Scans and saves a place, then returns to the Scan screen. */
export async function scanAndSave(page: Page, label: string, options: PlaceOptions = {}) {
  const scan = await scanPin(page, options.pin, options.radiusLabel);
  await saveReport(page, label, options.note);
  await getButton(page, 'Back').click();
  await page.waitForURL('/');
  return scan;
}

export async function selectPlaces(page: Page, labels: string[]) {
  await getButton(page, 'Select to compare').click();
  for (const label of labels) await page.getByRole('checkbox', { name: label }).click();
}

export async function swipeLeft(card: Locator) {
  const { mouse } = card.page();
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  await mouse.move(x + width - 80, y + height / 2);
  await mouse.down();
  await mouse.move(x + 20, y + height / 2, { steps: 12 });
  await mouse.up();
}

/** Copies a saved place's index row until 50 are stored. The app sees them after a reload. */
export async function fillSavedList(page: Page, scanId: string, label: string) {
  await page.evaluate(
    ({ scanId, label }) => {
      const row = localStorage.getItem(`mauka:scan:${scanId}:entry`)!;
      for (let index = 2; index <= 50; index++) {
        const copy = row.replaceAll(scanId, `copy-${index}`).replace(label, `Shop ${index}`);
        localStorage.setItem(`mauka:scan:copy-${index}:entry`, copy);
      }
    },
    { scanId, label },
  );
}
