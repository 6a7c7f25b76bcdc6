import type { Locator, Page } from '@playwright/test';

import { startAsSubscriber } from './billing';
import { openIdea, openIdeas } from './ideas';
import { patchScans, scanPin } from './scan';
import { expect } from './test';
import { CATALOGUE, type IdeaId } from '../../src/domain/ideas/catalogue';
import type { ScanResult } from '../../src/domain/scan/types';
import { ideaNames } from '../../src/locales/en/ideaNames';

export const isLoanTablesUrl = (url: URL) => url.pathname === '/loan-tables';

export const getField = (page: Page, name: string) => page.getByRole('textbox', { name });

export const getExportButton = (page: Page) => page.getByRole('button', { name: 'Export PDF' });

/** Scans the metro pin as a subscriber and opens the idea; `overrides` replace fields of the scan. */
export async function openScannedIdea(
  page: Page,
  ideaId: IdeaId,
  overrides: (scan: ScanResult) => Partial<ScanResult> = () => ({}),
) {
  await startAsSubscriber(page);
  await patchScans(page, (scan) => ({ ...scan, ...overrides(scan) }));
  await scanPin(page);
  await openIdeas(page);
  await openIdea(page, ideaNames[ideaId]);
}

export async function openMoneyPlan(page: Page) {
  await page.getByRole('button', { name: 'Plan money' }).click();
  await expect(getField(page, 'Rent a month')).toBeVisible();
}

/** Returns the cost index at which the top of the idea's setup range is `setupMax`. */
export function getCostIndex(ideaId: IdeaId, setupMax: number) {
  return setupMax / CATALOGUE[ideaId].setup.max;
}

/** Taps Export PDF and returns the tab that the preview opens in place of the share sheet. */
export async function exportPlan(page: Page) {
  const tabPromise = page.waitForEvent('popup');
  await getExportButton(page).click();
  const tab = await tabPromise;
  await tab.waitForLoadState();
  return tab;
}

export function scrollToCentre(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Prints `page` as Android's WebView does, and measures the result. */
export async function printPage(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const source = pdf.toString('latin1');
  const [, width, height] = /\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/.exec(source)!;
  return {
    pageCount: source.match(/\/Type \/Page\b/g)?.length,
    sizeMm: [width, height].map((points) => Math.round((Number(points) * 25.4) / 72)),
    // The page hides overflow, so a page count alone would miss content that is cut off.
    clippedPixels: await page
      .getByRole('main')
      .evaluate(
        (main) => main.scrollHeight - main.clientHeight + main.scrollWidth - main.clientWidth,
      ),
  };
}

export const ONE_A4_PAGE = { pageCount: 1, sizeMm: [210, 297], clippedPixels: 0 };
