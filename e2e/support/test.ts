import { test as base, expect, type Page } from '@playwright/test';

/** Playwright's `test`, failing on an uncaught page error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Fast Refresh would reload the page when a file is saved during a run.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

const ANIMATION_DURATION_MS = 700;

/** Writes screenshots/<project>/<name>.png once animations have ended. */
export async function takeScreenshot(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}

/** Like `takeScreenshot`, in a viewport tall enough for a whole scrolling screen. */
export async function takeTallScreenshot(page: Page, name: string, height = 1800) {
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, height });
  await takeScreenshot(page, name);
  await page.setViewportSize(viewport);
}
