import type { Page } from '@playwright/test';

import { startAsSubscriber } from '../support/billing';
import { getIdeaCards, openIdea, openIdeas } from '../support/ideas';
import {
  EMPTY_SAVED_TEXT,
  getButton,
  getNearbyPin,
  getSavedCard,
  openTab,
  saveReport,
  scanAndSave,
  selectPlaces,
  swipeLeft,
} from '../support/saved';
import { getScanButton, scanPin } from '../support/scan';
import { expect, test } from '../support/test';

/** Reads the figures that Compare repeats from the open report and its ideas. */
async function readReportFigures(page: Page) {
  const shopsText = await page
    .getByText(/^[\d,]+ shops$/)
    .first()
    .innerText();
  await page.getByRole('radio', { name: 'People' }).click();
  const populationCard = page.getByText(/^People living within/).locator('../..');
  const population = await populationCard.getByText(/^[\d,]+$/).innerText();
  await openIdeas(page);
  const ideaTexts = await Promise.all(
    [0, 1, 2].map((index) => getIdeaCards(page).nth(index).innerText()),
  );
  const ideas = ideaTexts.map((text) => {
    const [, name, score] = text.split('\n');
    return { name, score };
  });
  await getButton(page, 'Back').click();
  return { shopCount: shopsText.split(' ')[0], population, ideas };
}

function getCompareCells(page: Page, rowName: string) {
  return page.getByRole('group', { name: rowName }).locator('> div > div');
}

test('acceptance 9: two saved scans compare in two columns that match their reports', async ({
  page,
}) => {
  await startAsSubscriber(page);
  const labels = ['Main road', 'Back lane'];
  const reports = [];
  for (const [index, label] of labels.entries()) {
    await scanPin(page, getNearbyPin(index * 600));
    await saveReport(page, label);
    reports.push(await readReportFigures(page));
    await getButton(page, 'Back').click();
    await page.waitForURL('/');
  }

  await openTab(page, 'Saved');
  await selectPlaces(page, labels);
  await getButton(page, 'Compare 2 places').click();

  await expect(page.getByRole('button', { name: /^Open / })).toHaveText([/Main road/, /Back lane/]);
  for (const [index, { shopCount, population, ideas }] of reports.entries()) {
    const getCell = (rowName: string) => getCompareCells(page, rowName).nth(index);
    await expect(
      getCell('People living here').getByText(population, { exact: true }),
    ).toBeVisible();
    await expect(getCell('Shops on the map').getByText(shopCount, { exact: true })).toBeVisible();
    await expect(getCell('Best score').getByText(ideas[0].score, { exact: true })).toBeVisible();
    for (const [rowIndex, { name, score }] of ideas.entries()) {
      const cell = getCompareCells(page, 'Top three ideas').nth(rowIndex * labels.length + index);
      await expect(cell).toHaveText(`${rowIndex + 1}. ${name}Score ${score}`);
    }
  }
});

test('acceptance 10: a saved location opens offline, and Scan is disabled', async ({
  page,
  context,
}) => {
  const scan = await scanAndSave(page, 'Main road');
  await page.reload();
  await expect(getScanButton(page)).toBeEnabled();

  await context.setOffline(true);
  await expect(getScanButton(page)).toBeDisabled();
  await openTab(page, 'Saved');
  await getSavedCard(page, 'Main road').click();

  await expect(
    page.getByText(`${scan.competitors.length.toLocaleString('en-IN')} shops`),
  ).toBeVisible();
  await expect(page.getByText(/Stored scan from/)).toBeVisible();
  await expect(getButton(page, 'Scan again')).toBeDisabled();
  await openIdeas(page);
  await openIdea(page);
});

test('acceptance 12: clearing all data empties the Saved tab and storage', async ({ page }) => {
  await scanAndSave(page, 'Main road');
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Feet' }).click();

  await getButton(page, 'Clear all data').click();
  await getButton(page, 'Delete all').click();

  await expect(page.getByRole('radio', { name: 'Metres' })).toBeChecked();
  await openTab(page, 'Saved');
  await expect(page.getByText(EMPTY_SAVED_TEXT)).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a place deleted with a swipe comes back with Undo, also after a restart', async ({
  page,
}) => {
  await scanAndSave(page, 'Main road', { note: 'Rent is ₹18,000' });
  await openTab(page, 'Saved');

  await swipeLeft(getSavedCard(page, 'Main road'));
  await page.getByText('Delete', { exact: true }).click();
  await expect(page.getByText(EMPTY_SAVED_TEXT)).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Place restored')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Rent is ₹18,000')).toBeVisible();
  await getSavedCard(page, 'Main road').click();
  await expect(page.getByText(/Stored scan from/)).toBeVisible();
});
