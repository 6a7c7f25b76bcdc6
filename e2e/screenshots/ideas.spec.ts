import { UNCOVERED_PIN } from '../../dev/sampleData/pins';
import { startAsSubscriber } from '../support/billing';
import { openIdea, openIdeas } from '../support/ideas';
import { patchScans, scanPin } from '../support/scan';
import { expect, takeScreenshot, takeTallScreenshot, test } from '../support/test';

const DESERT_PIN = { lat: 27.3, lng: 70.2 };
const MEDIUM_CONFIDENCE_POI_COUNT = 12;

test('ideas and idea detail for a free user', async ({ page }) => {
  await scanPin(page);
  await openIdeas(page);
  await takeScreenshot(page, 'ideas-free');

  await openIdea(page);
  await takeScreenshot(page, 'idea-detail');
  await takeTallScreenshot(page, 'idea-detail-locked-whole', 2100);

  await page.getByRole('button', { name: /Price level/ }).click();
  await takeScreenshot(page, 'idea-detail-price-working');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: /Close each year/ }).click();
  await takeScreenshot(page, 'idea-detail-closure-working');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Show the working' }).first().click();
  await page.getByRole('button', { name: 'Show the working' }).click();
  await page.getByText('Walk-ins a day', { exact: true }).scrollIntoViewIfNeeded();
  await takeTallScreenshot(page, 'idea-detail-working', 2400);

  await page
    .getByRole('button', { name: /^Office workers|^Families/ })
    .first()
    .click();
  await takeScreenshot(page, 'idea-places-group');
  await page.getByRole('button', { name: /\d m$/ }).first().click();
  await takeScreenshot(page, 'idea-places-selected');
  await page.getByRole('radio', { name: 'Competitors' }).click();
  await takeScreenshot(page, 'idea-places-competitors');
});

test('ideas for a subscriber, with filters', async ({ page }) => {
  await startAsSubscriber(page);
  await scanPin(page);
  await openIdeas(page);
  await takeScreenshot(page, 'ideas-subscriber');

  await page.getByRole('button', { name: 'Filter by category' }).click();
  await takeScreenshot(page, 'ideas-category-sheet');
  await page.getByRole('radio', { name: /Repairs and services/ }).click();
  await page.getByRole('radio', { name: '₹5–10 lakh' }).click();
  await expect(page.getByText('No idea fits these filters')).toBeVisible();
  await takeScreenshot(page, 'ideas-no-match');
});

test('high confidence, with every customer group', async ({ page }) => {
  await startAsSubscriber(page);
  await scanPin(page);
  await openIdeas(page);
  await openIdea(page, 'Photocopy and print');
  await takeScreenshot(page, 'idea-detail-high-confidence');
});

test('medium confidence, with long names', async ({ page }) => {
  const name = 'Sri Venkateswara Institute of Higher Education and Research, North Campus';
  await patchScans(page, (scan) => ({
    ...scan,
    address: 'Sri Chamarajendra Extension Second Stage, Thiruvananthapuram',
    pois: scan.pois
      .filter(({ lat, lng }) => Math.hypot(lat - scan.lat, lng - scan.lng) < 0.004)
      .slice(0, MEDIUM_CONFIDENCE_POI_COUNT)
      .map((poi) => ({ ...poi, name })),
    bufferPois: [],
  }));
  await scanPin(page);
  await openIdeas(page);
  await openIdea(page);
  await takeScreenshot(page, 'idea-detail-medium-confidence');
});

test('an unmapped town', async ({ page }) => {
  await scanPin(page, UNCOVERED_PIN);
  await openIdeas(page);
  await takeScreenshot(page, 'ideas-low-confidence');
  await openIdea(page);
  await takeTallScreenshot(page, 'idea-detail-low-confidence', 1700);
});

test('no real demand', async ({ page }) => {
  await scanPin(page, DESERT_PIN);
  await openIdeas(page);
  await expect(page.getByText('Too few customers here')).toBeVisible();
  await takeScreenshot(page, 'ideas-no-demand');
});
