import type { Page } from '@playwright/test';

import { expect } from './test';
import type { FakeBillingMode } from '../../dev/billing.fake';

const ENTITLEMENT_KEY = 'mauka:entitlement';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Stores an entitlement before the first page load. A later reload keeps what the app stored. */
export async function startAsSubscriber(page: Page) {
  const expiresAt = new Date(Date.now() + YEAR_MS).toISOString();
  const data = { active: true, productId: 'premium_yearly', expiresAt };
  await page.addInitScript(
    ([key, row]) => localStorage.setItem(key, localStorage.getItem(key) ?? row),
    [ENTITLEMENT_KEY, JSON.stringify({ version: 1, data })],
  );
}

export function getPaywallHeading(page: Page) {
  return page.getByRole('heading', { name: 'Know more before you invest' });
}

/** Buys the selected plan on the open Paywall. */
export async function subscribe(page: Page) {
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(getPaywallHeading(page)).toBeHidden();
}

/** Sets the fake store's mode in Settings, from any screen that shows the tab bar. */
export async function setBillingMode(page: Page, mode: FakeBillingMode) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: mode, exact: true }).click();
}
