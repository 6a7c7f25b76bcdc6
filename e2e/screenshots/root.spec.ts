import { patchScans } from '../support/scan';
import { expect, takeScreenshot, test } from '../support/test';

test('unknown route', async ({ page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByText('This page is not here')).toBeVisible();
  await takeScreenshot(page, 'not-found');
});

test('unexpected error, with a way back', async ({ page }) => {
  await patchScans(page, (scan) => ({ ...scan, demographics: null! }));
  await page.goto('/');
  await page.getByRole('button', { name: 'Scan this spot' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await takeScreenshot(page, 'unexpected-error');

  await page.getByRole('button', { name: 'Go to the map' }).click();

  await expect(page.getByRole('button', { name: 'Scan this spot' })).toBeVisible();
});
