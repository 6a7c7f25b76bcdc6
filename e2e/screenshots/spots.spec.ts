import { startAsSubscriber } from '../support/billing';
import { getHeading, tapBestSpots } from '../support/franchise';
import { patchScans } from '../support/scan';
import { expect, takeScreenshot, takeTallScreenshot, test } from '../support/test';

const NO_PLACES = {
  competitors: [],
  bufferCompetitors: [],
  pois: [],
  bufferPois: [],
  heatCells: [],
};

test.beforeEach(({ page }) => startAsSubscriber(page));

test('five spots', async ({ page }) => {
  await tapBestSpots(page);
  await expect(page.getByText(/^Activity/)).toBeInViewport();
  await takeScreenshot(page, 'spots-five');

  await page.getByRole('radio', { name: '4', exact: true }).click();
  await page.getByRole('button', { name: 'Show the working' }).dispatchEvent('click');
  await takeTallScreenshot(page, 'spots-working', 2300);
});

test('a wide scan', async ({ page }) => {
  await tapBestSpots(page, '3 km');
  await expect(page.getByText(/^Activity/)).toBeInViewport();
  await takeScreenshot(page, 'spots-wide-scan');
});

test('fewer spots, with long names', async ({ page }) => {
  const name = 'Sri Venkateswara General Stores and Wholesale Provision Merchants';
  await patchScans(page, (scan) => ({
    ...scan,
    ...NO_PLACES,
    address: 'Sri Chamarajendra Extension Second Stage, Thiruvananthapuram',
    competitors: scan.competitors.slice(0, 2).map((shop, index) => ({
      ...shop,
      name,
      lat: scan.lat + 0.0031 * (index + 1),
      lng: scan.lng + 0.0004,
    })),
  }));
  await tapBestSpots(page);
  await expect(page.getByText(/^Only \d spots/)).toBeAttached();
  await takeScreenshot(page, 'spots-fewer');
});

test('no spots', async ({ page }) => {
  await patchScans(page, (scan) => ({ ...scan, ...NO_PLACES }));
  await tapBestSpots(page);
  await expect(getHeading(page, 'No spot to suggest')).toBeVisible();
  await takeScreenshot(page, 'spots-none');
});
