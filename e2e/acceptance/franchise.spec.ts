import { createProjection } from '../../src/domain/geo/distance';
import { startAsSubscriber } from '../support/billing';
import { enterQuotedRadius, getHeading, loadFranchiseTab, openBrand } from '../support/franchise';
import { scanPin } from '../support/scan';
import { expect, test } from '../support/test';

test('acceptance 8: a pin 300 m from an outlet with a 1 km radius overlaps', async ({ page }) => {
  await startAsSubscriber(page);
  await scanPin(page);
  const { outlets } = await loadFranchiseTab(page);
  const outlet = outlets.find(({ brandId }) => brandId === 'amul')!;
  await scanPin(page, createProjection(outlet).toLatLng({ x: 300, y: 0 }));
  await loadFranchiseTab(page);
  await openBrand(page, 'Amul');
  await expect(getHeading(page, 'Unknown radius')).toBeVisible();

  await enterQuotedRadius(page, '1000');

  await expect(getHeading(page, 'Overlaps')).toBeVisible();
  await expect(page.getByRole('button', { name: /300 m west.*Covers your pin/ })).toBeVisible();
});

test('searching for "dominos" finds the brand with its flag', async ({ page }) => {
  await startAsSubscriber(page);
  await scanPin(page);
  await loadFranchiseTab(page);

  await page.getByRole('searchbox').fill('dominos');

  await expect(
    page.getByRole('button', { name: /Domino's.*Not open to individuals/ }),
  ).toBeVisible();
});
