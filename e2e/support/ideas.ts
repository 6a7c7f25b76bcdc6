import type { Locator, Page } from '@playwright/test';

import { expect } from './test';

export function getIdeaCards(page: Page): Locator {
  return page.getByRole('button', { name: /to set up/ });
}

/** Opens the Ideas list from the Area Report. */
export async function openIdeas(page: Page) {
  await page.getByRole('button', { name: 'See ranked ideas' }).click();
  await expect(page.getByRole('heading', { name: 'Ideas', exact: true })).toBeVisible();
}

/** Opens the idea called `name`, or the first idea, from the Ideas list. */
export async function openIdea(page: Page, name?: string) {
  const card = name
    ? getIdeaCards(page).filter({ has: page.getByText(name, { exact: true }) })
    : getIdeaCards(page).first();
  // The list is virtualised, so a card exists only once the scroll position is near it.
  await expect(async () => {
    if ((await card.count()) === 0) await getIdeaCards(page).last().scrollIntoViewIfNeeded();
    expect(await card.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await card.click();
  await expect(page.getByRole('button', { name: 'Plan money' })).toBeVisible();
}
