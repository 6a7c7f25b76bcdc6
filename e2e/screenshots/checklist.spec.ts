import type { Page } from '@playwright/test';

import { buildPoi, getPosition } from '../../src/testing/scanBuilders';
import { openScannedIdea, scrollToCentre } from '../support/money';
import { expect, takeScreenshot, takeTallScreenshot, test } from '../support/test';

const SUPPLIERS = [
  { name: 'Ganesh Wholesale', ...getPosition(320, 180) },
  { name: 'श्री बालाजी किराना होलसेल भंडार', ...getPosition(-540, 410) },
  { name: '', ...getPosition(150, -860) },
  {
    name: 'Sri Lakshmi Venkateshwara Agricultural Produce Marketing Committee Yard and Cold Storage',
    ...getPosition(-1100, -620),
  },
].map((supplier) => buildPoi({ type: 'supplier', supplies: ['grocery'], ...supplier }));

async function openChecklist(page: Page) {
  await page.getByRole('button', { name: /^Checklist/ }).click();
  await expect(page.getByText('Steps done')).toBeVisible();
}

test('Checklist: part done, all done and suppliers', async ({ page }) => {
  await openScannedIdea(page, 'kirana', ({ pois }) => ({
    pois: pois.filter(({ kind }) => kind !== 'supplier'),
    bufferPois: SUPPLIERS,
  }));
  await openChecklist(page);

  const steps = await page.getByRole('checkbox').all();
  for (const step of steps.slice(0, 4)) await step.click();
  await scrollToCentre(page.getByText('Steps done'));
  await takeScreenshot(page, 'checklist-part-done');
  await takeTallScreenshot(page, 'checklist-whole', 2500);

  for (const step of steps.slice(4)) await step.click();
  await scrollToCentre(page.getByText('Steps done'));
  await takeScreenshot(page, 'checklist-all-done');

  await page.getByRole('radio', { name: /Suppliers/ }).click();
  await takeScreenshot(page, 'checklist-suppliers');
});

test('Checklist: no suppliers mapped', async ({ page }) => {
  await openScannedIdea(page, 'tea_stall', ({ pois }) => ({
    pois: pois.filter(({ kind }) => kind !== 'supplier'),
    bufferPois: [],
  }));
  await openChecklist(page);
  await page.getByRole('radio', { name: /Suppliers/ }).click();
  await takeScreenshot(page, 'checklist-no-suppliers');
});
