import type { Page } from '@playwright/test';

import { startAsSubscriber } from '../support/billing';
import { openIdea, openIdeas } from '../support/ideas';
import { scanPin } from '../support/scan';
import { takeScreenshot, takeTallScreenshot, test } from '../support/test';

async function openFloorPlan(page: Page, ideaName: string) {
  await startAsSubscriber(page);
  await scanPin(page);
  await openIdeas(page);
  await openIdea(page, ideaName);
  await page.getByRole('button', { name: /^Floor plan/ }).click();
}

async function enterSize(page: Page, width: string, depth: string) {
  await page.getByLabel('Width (shop front)').fill(width);
  await page.getByLabel('Depth', { exact: true }).fill(depth);
}

test('floor plan of a café', async ({ page }) => {
  await openFloorPlan(page, 'Café');
  await takeTallScreenshot(page, 'floor-plan', 1250);
  await page.getByRole('radio').last().click();
  await takeScreenshot(page, 'floor-plan-other-layout');
  await enterSize(page, '30', '40');
  await takeScreenshot(page, 'floor-plan-large');
  await enterSize(page, '2', '3');
  await takeScreenshot(page, 'floor-plan-too-small');
  await enterSize(page, '3,5', '400');
  await takeScreenshot(page, 'floor-plan-invalid');
});

test('floor plan of a kirana', async ({ page }) => {
  await openFloorPlan(page, 'Kirana store');
  await takeScreenshot(page, 'floor-plan-kirana');
  await enterSize(page, '2.4', '3');
  await takeScreenshot(page, 'floor-plan-omitted-zones');
});
