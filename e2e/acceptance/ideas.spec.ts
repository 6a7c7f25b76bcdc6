import { rankIdeas } from '@/domain/ideas/rankIdeas';
import { ideaNames } from '@/locales/en/ideaNames';

import { startAsSubscriber } from '../support/billing';
import { getIdeaCards, openIdeas } from '../support/ideas';
import { scanPin } from '../support/scan';
import { expect, test } from '../support/test';

// Tall enough for the virtualised list to draw every card.
test.use({ viewport: { width: 390, height: 4000 } });

test('acceptance 3: under ₹1 lakh leaves only ideas with setupMin below 100,000', async ({
  page,
}) => {
  await startAsSubscriber(page);
  const scan = await scanPin(page);
  const expectedNames = rankIdeas(scan)
    .filter(({ setupMin }) => setupMin < 100_000)
    .map(({ id }) => ideaNames[id]);
  await openIdeas(page);

  await page.getByRole('radio', { name: 'Under ₹1 lakh' }).click();

  await expect(getIdeaCards(page)).toHaveCount(expectedNames.length);
  for (const name of expectedNames) {
    await expect(getIdeaCards(page).getByText(name, { exact: true })).toBeVisible();
  }
  expect(expectedNames.length).toBeGreaterThan(3);
});
