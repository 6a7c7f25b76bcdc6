import { allowLocation, denyLocation } from '../support/location';
import { getScanButton, isScanUrl, METRO_PIN, placePin, typeSearch } from '../support/scan';
import { expect, takeScreenshot, test } from '../support/test';

const KATHMANDU = { lat: 27.7172, lng: 85.324 };
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

test('first launch, search and radius', async ({ page }) => {
  const localitiesResponse = page.waitForResponse(/\/localities/);
  await page.goto('/');
  const [locality] = await (await localitiesResponse).json();
  await expect(page.getByText('Start from where you stand')).toBeVisible();
  await takeScreenshot(page, 'scan-first-launch');

  await typeSearch(page, '');
  await takeScreenshot(page, 'search-empty');
  const searchBox = page.getByRole('searchbox');
  await searchBox.fill('https://maps.app.goo.gl/abc123');
  await takeScreenshot(page, 'search-short-link');
  await searchBox.fill('12°58\'26.4"N 77°38\'24.0"E');
  await takeScreenshot(page, 'search-coordinates');
  await searchBox.fill('Qzxqzx');
  await expect(page.getByText('No place by that name')).toBeVisible();
  await takeScreenshot(page, 'search-no-match');
  await searchBox.fill(locality.name.slice(0, 5));
  const result = page.getByRole('button', { name: locality.name }).first();
  await expect(result).toBeVisible();
  await takeScreenshot(page, 'search-results');
  await result.click();
  await takeScreenshot(page, 'scan');

  await page.getByRole('radio', { name: '3 km' }).click();
  await takeScreenshot(page, 'scan-3km');
});

test('location denied', async ({ page }) => {
  await denyLocation(page);
  await page.goto('/');
  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await takeScreenshot(page, 'scan-location-denied');
});

test('coarse position', async ({ page }) => {
  await allowLocation(page, METRO_PIN, 2000);
  await page.goto('/');
  await expect(page.getByText('Your position is approximate')).toBeVisible();
  await takeScreenshot(page, 'scan-location-coarse');
});

test('a position that never arrives', async ({ page }) => {
  await allowLocation(page, METRO_PIN);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Finding you…' })).toBeVisible();
  await takeScreenshot(page, 'scan-locating');
  await expect(page.getByText('Still looking for you')).toBeVisible();
  await takeScreenshot(page, 'scan-location-slow');
  await expect(page.getByText('We could not find you')).toBeVisible();
  await takeScreenshot(page, 'scan-location-unavailable');
});

test('scanning and its failures', async ({ page, context }) => {
  await page.goto('/');
  await placePin(page, KATHMANDU);
  await getScanButton(page).click();
  await expect(page.getByText('This spot is outside India')).toBeVisible();
  await takeScreenshot(page, 'scan-outside-india');

  await placePin(page, METRO_PIN);
  await page.route(isScanUrl, () => {});
  await getScanButton(page).click();
  await takeScreenshot(page, 'scan-scanning');
  await expect(page.getByText('The scan took too long')).toBeVisible({ timeout: 25_000 });
  await takeScreenshot(page, 'scan-timeout');

  for (const [status, title] of [
    [503, 'The scan did not finish'],
    [400, 'This spot could not be scanned'],
  ] as const) {
    await page.route(isScanUrl, (route) => route.fulfill({ status, headers: CORS_HEADERS }));
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText(title)).toBeVisible();
    await takeScreenshot(page, `scan-${status}`);
  }

  await context.setOffline(true);
  await expect(page.getByText('Scanning needs a connection.')).toBeVisible();
  await takeScreenshot(page, 'scan-offline');
});
