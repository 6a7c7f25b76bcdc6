import { getDistanceM, type LatLng } from '../../src/domain/geo/distance';
import { getPaywallHeading, startAsSubscriber } from '../support/billing';
import { getSpotMarkers, tapBestSpots } from '../support/franchise';
import { submitScan } from '../support/scan';
import { expect, test } from '../support/test';

test('acceptance 4: a free user who taps Best Spots gets the Paywall', async ({ page }) => {
  await tapBestSpots(page);

  await expect(getPaywallHeading(page)).toBeVisible();
  await expect(getSpotMarkers(page)).toHaveCount(0);
});

test('acceptance 5: a subscriber sees at most five spots, at least 150 m apart', async ({
  page,
}) => {
  await startAsSubscriber(page);
  await tapBestSpots(page);
  await expect(getSpotMarkers(page)).toHaveCount(5);

  // Scanning a spot reveals the position behind its marker.
  const positions: LatLng[] = [];
  for (const rank of [1, 2, 3, 4, 5]) {
    await page.getByRole('radio', { name: String(rank), exact: true }).click();
    const spot = await submitScan(page);
    for (const other of positions) expect(getDistanceM(spot, other)).toBeGreaterThanOrEqual(150);
    positions.push(spot);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('tapping a marker selects its spot', async ({ page }) => {
  await startAsSubscriber(page);
  await tapBestSpots(page);

  await getSpotMarkers(page).filter({ hasText: '3' }).click();

  await expect(page.getByRole('radio', { name: '3', exact: true })).toBeChecked();
});
