import type { Page } from '@playwright/test';

import type { FakeBillingMode } from '../../dev/billing.fake';
import { getPaywallHeading, setBillingMode, subscribe } from '../support/billing';
import { getButton } from '../support/saved';
import { expect, takeScreenshot, takeTallScreenshot, test } from '../support/test';

async function openPaywall(page: Page, mode: FakeBillingMode) {
  if (await getPaywallHeading(page).isVisible()) await getButton(page, 'Back').click();
  await setBillingMode(page, mode);
  await getButton(page, 'See Premium plans').click();
}

async function showSettingsTop(page: Page) {
  await page
    .getByRole('heading', { name: 'Your settings' })
    .evaluate((title) => title.scrollIntoView({ block: 'end' }));
}

test('settings', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByText('Free plan')).toBeVisible();
  await takeScreenshot(page, 'settings-free');
  const hiddenControl = await page.addStyleTag({
    content: '[data-testid=billing-control] { display: none }',
  });
  await takeTallScreenshot(page, 'settings-whole', 1300);
  await getButton(page, 'Clear all data').click();
  await takeScreenshot(page, 'settings-confirm-clear');
  await getButton(page, 'Cancel').click();
  await hiddenControl.evaluate((style: Element) => style.remove());

  await openPaywall(page, 'active');
  await subscribe(page);
  await getButton(page, 'Close').click();
  await showSettingsTop(page);
  await takeScreenshot(page, 'settings-active');

  await setBillingMode(page, 'lapsed');
  await showSettingsTop(page);
  await takeScreenshot(page, 'settings-lapsed');
});

test('paywall', async ({ page }) => {
  test.slow();
  await page.goto('/settings');
  await openPaywall(page, 'cancelled');
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await takeScreenshot(page, 'paywall');
  await takeTallScreenshot(page, 'paywall-whole', 1000);
  await getButton(page, 'Restore').click();
  await takeScreenshot(page, 'paywall-nothing-to-restore');
  await getButton(page, 'Subscribe').click();
  await takeScreenshot(page, 'paywall-cancelled');

  await openPaywall(page, 'refused');
  await getButton(page, 'Subscribe').click();
  await takeScreenshot(page, 'paywall-refused');

  await openPaywall(page, 'unreachable');
  await takeScreenshot(page, 'paywall-unreachable');

  await openPaywall(page, 'slow');
  await takeScreenshot(page, 'paywall-loading');
  await getButton(page, 'Subscribe').click();
  await takeScreenshot(page, 'paywall-buying');
  await expect(page.getByText(/Premium until/).first()).toBeVisible();

  await getButton(page, 'Clear all data').click();
  await getButton(page, 'Delete all').click();
  await getButton(page, 'See Premium plans').click();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await takeScreenshot(page, 'paywall-restored');

  await page.goto('/paywall');
  await expect(getButton(page, 'Done')).toBeVisible();
  await takeScreenshot(page, 'paywall-active');
});
