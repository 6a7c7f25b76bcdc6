import { expect, takeScreenshot, test } from '../support/test';

test('unknown route', async ({ page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByText('This page is not here')).toBeVisible();
  await takeScreenshot(page, 'not-found');
});
