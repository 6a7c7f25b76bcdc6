import type { Page } from '@playwright/test';

import { createProjection, getDistanceM } from '../../src/domain/geo/distance';
import { SECTOR_BY_CATEGORY } from '../../src/domain/scan/sectors';
import { formatEstimate, formatInteger } from '../../src/utils/numbers';
import { openIdeas } from '../support/ideas';
import { allowLocation, denyLocation } from '../support/location';
import { METRO_PIN, scanPin, submitScan, typeSearch, waitForSheet } from '../support/scan';
import { expect, test } from '../support/test';

const DEVICE_POSITION = createProjection(METRO_PIN).toLatLng({ x: 150, y: -100 });

const CAMERA_SETTLE_MS = 1000;

type ScreenPoint = { x: number; y: number };

/** Returns the tip of the pin, and the pixels in a metre, once the camera is at rest. */
async function measureMap(page: Page) {
  const pin = page.getByRole('img', { name: 'Your pin' });
  await expect(pin).toBeVisible();
  await page.waitForTimeout(CAMERA_SETTLE_MS);
  const pinBox = (await pin.boundingBox())!;
  const label = page.getByTestId('grid-map').filter({ visible: true }).getByText('1 km').first();
  const labelBox = (await label.boundingBox())!;
  const tip = { x: pinBox.x + pinBox.width / 2, y: pinBox.y + pinBox.height };
  return { tip, pixelsPerMetre: (tip.y - labelBox.y - labelBox.height / 2) / 1000 };
}

async function drag(page: Page, from: ScreenPoint, offset: ScreenPoint) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + offset.x, from.y + offset.y, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 1: with location allowed, Scan shows grouped competitors and the population', async ({
  page,
}) => {
  await allowLocation(page, DEVICE_POSITION);
  await page.goto('/');

  const scan = await submitScan(page);

  expect(scan.radiusM).toBe(1000);
  expect(getDistanceM(scan, DEVICE_POSITION)).toBeLessThan(2);
  const foodShops = scan.competitors.filter((shop) => SECTOR_BY_CATEGORY[shop.category] === 'food');
  const restaurants = foodShops.filter((shop) => shop.category === 'restaurant');
  await expect(
    page.getByRole('heading', { name: `${formatInteger(scan.competitors.length)} shops` }),
  ).toBeVisible();
  await page.getByRole('button', { name: `Food and drink ${foodShops.length}` }).click();
  await expect(
    page.getByRole('radio', { name: `Restaurants ${restaurants.length}` }),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'People' }).click();
  await expect(
    page.getByText(formatEstimate(scan.demographics.population), { exact: true }),
  ).toBeVisible();
});

test('acceptance 2: with location denied, the app explains and a dropped pin is scanned', async ({
  page,
}) => {
  await denyLocation(page);
  await page.goto('/');
  await expect(page.getByText('Mauka wants it only to put the pin where you stand.')).toBeVisible();
  const { tip, pixelsPerMetre } = await measureMap(page);

  await page.mouse.click(tip.x - 400 * pixelsPerMetre, tip.y + 300 * pixelsPerMetre);
  await expect(page.getByText('Location is not allowed')).toBeHidden();
  const scan = await submitScan(page);

  const expectedPin = createProjection(METRO_PIN).toLatLng({ x: -400, y: -300 });
  expect(getDistanceM(scan, expectedPin)).toBeLessThan(20);
});

test('dragging the pin moves the scan', async ({ page }) => {
  await page.goto('/');
  const { tip, pixelsPerMetre } = await measureMap(page);

  await drag(page, { x: tip.x, y: tip.y - 24 }, { x: 400 * pixelsPerMetre, y: 0 });
  const scan = await submitScan(page);

  const expectedPin = createProjection(METRO_PIN).toLatLng({ x: 400, y: 0 });
  expect(getDistanceM(scan, expectedPin)).toBeLessThan(50);
});

test('panning and zooming move the map and leave the pin where it is', async ({ page }) => {
  await page.goto('/');
  const initial = await measureMap(page);

  await page.getByRole('button', { name: 'Zoom out' }).click();
  const zoomed = await measureMap(page);
  await drag(page, { x: zoomed.tip.x - 100, y: zoomed.tip.y }, { x: 60, y: 0 });
  const panned = await measureMap(page);

  expect(zoomed.pixelsPerMetre / initial.pixelsPerMetre).toBeCloseTo(0.5, 1);
  expect(panned.tip.x - zoomed.tip.x).toBeGreaterThan(40);
  expect(getDistanceM(await submitScan(page), METRO_PIN)).toBeLessThan(1);
});

test('searching for an area scans it', async ({ page }) => {
  const localitiesResponse = page.waitForResponse(/\/localities/);
  await page.goto('/');
  const [, locality] = await (await localitiesResponse).json();

  await typeSearch(page, locality.name);
  await page.getByRole('button', { name: locality.name }).first().click();

  expect(getDistanceM(await submitScan(page), locality)).toBeLessThan(2);
});

test('tapping a dot on the report opens its shop', async ({ page }) => {
  const scan = await scanPin(page);
  const { tip, pixelsPerMetre } = await measureMap(page);
  const { toOffset, getDistanceM: getDistanceFromPinM } = createProjection(scan);
  const shop = scan.competitors.find(
    (candidate) =>
      candidate.name !== '' &&
      getDistanceFromPinM(candidate) < 800 &&
      scan.competitors.every((other) => other === candidate || getDistanceM(candidate, other) > 30),
  )!;

  const { x, y } = toOffset(shop);
  await page.mouse.click(tip.x + x * pixelsPerMetre, tip.y - y * pixelsPerMetre);

  await expect(page.getByRole('heading', { name: shop.name })).toBeVisible();
});

test('the report is as it was left on returning from the ideas', async ({ page }) => {
  await scanPin(page);
  await page.getByRole('radio', { name: 'Heatmap' }).click();
  const heading = page.getByRole('heading', { name: 'Busiest zones' });
  await waitForSheet(heading);
  const initialBox = await heading.boundingBox();

  await openIdeas(page);
  await page.waitForTimeout(CAMERA_SETTLE_MS);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => heading.boundingBox()).toEqual(initialBox);
});
