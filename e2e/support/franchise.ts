import type { Page } from '@playwright/test';

import { openIdea, openIdeas } from './ideas';
import { METRO_PIN, scanPin } from './scan';
import { expect } from './test';
import type { OutletSweep } from '../../src/domain/franchise/types';

const VERDICT_PATTERN = /^(Free|Overlaps|Unknown radius|No map data)$/;

export const isOutletsUrl = (url: URL) => url.pathname === '/franchise/outlets';

export const getSpotMarkers = (page: Page) => page.getByRole('button', { name: /^Spot \d, score/ });

export const getHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

/** Scans the metro pin, opens the first idea and taps Best spots. */
export async function tapBestSpots(page: Page, radiusLabel?: string) {
  await scanPin(page, METRO_PIN, radiusLabel);
  await openIdeas(page);
  await openIdea(page);
  await page.getByRole('button', { name: /Best spots/ }).click();
}

/** Goes back from the Area Report or a brand, and opens the Franchise tab. */
export async function returnToFranchiseTab(page: Page) {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Franchise' }).click();
}

/** Like `returnToFranchiseTab`, for a new scan: returns the outlets that the tab loads. */
export async function loadFranchiseTab(page: Page): Promise<OutletSweep> {
  const responsePromise = page.waitForResponse((response) => isOutletsUrl(new URL(response.url())));
  await returnToFranchiseTab(page);
  const sweep = await (await responsePromise).json();
  await expect(page.getByRole('searchbox')).toBeVisible();
  return sweep;
}

export async function openBrand(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
  await expect(getHeading(page, name)).toBeVisible();
  // The sheet's content grows from no height.
  await expect(page.getByRole('heading', { name: VERDICT_PATTERN })).toBeInViewport();
}

export async function enterQuotedRadius(page: Page, text: string) {
  await page.getByRole('button', { name: /the quoted radius/ }).click();
  await page.getByRole('textbox', { name: 'Radius quoted' }).fill(text);
  await page.getByRole('button', { name: 'Save' }).click();
}
