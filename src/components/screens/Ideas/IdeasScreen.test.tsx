import { fireEvent, screen } from '@testing-library/react-native';

import { rankIdeas } from '@/domain/ideas/rankIdeas';
import type { Idea } from '@/domain/ideas/types';
import { SECTOR_BY_CATEGORY } from '@/domain/scan/sectors';
import { t } from '@/services/i18n';
import { useScanStore } from '@/stores/useScanStore';
import { seedScan, seedSubscription } from '@/testing/appState';
import { pressButton, pressRadio } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildBusyScan, buildPopulation, buildScan } from '@/testing/scanBuilders';
import { getIdeasPath } from '@/utils/navigation';

const busyScan = buildBusyScan();
const getName = ({ id }: Idea) => t(`ideaNames.${id}`);
const queryCards = () => screen.queryAllByRole('button', { name: /to set up/ });

async function openIdeas(scan = busyScan) {
  seedScan(scan);
  await renderApp(getIdeasPath(scan.id));
  await screen.findByRole('heading', { name: 'Ideas' });
}

test('a free user sees the top three ideas and the count of the rest', async () => {
  const ideas = rankIdeas(busyScan);
  await openIdeas();

  expect(queryCards()).toHaveLength(3);
  expect(screen.getByText(getName(ideas[0]))).toBeOnTheScreen();
  expect(screen.getByText(`${ideas.length - 3} more ideas ranked`)).toBeOnTheScreen();
});

test('a subscriber sees ideas beyond the top three', async () => {
  seedSubscription();
  await openIdeas();

  expect(screen.getByText(getName(rankIdeas(busyScan)[3]))).toBeOnTheScreen();
  expect(screen.queryByText(/more ideas ranked/)).toBeNull();
});

test('the free top three are taken after the budget filter', async () => {
  await openIdeas();

  await pressRadio('₹10–25 lakh');

  for (const idea of rankIdeas(busyScan, { budgetBand: '10To25Lakh' }).slice(0, 3)) {
    expect(screen.getByText(getName(idea))).toBeOnTheScreen();
  }
});

test('the category filter unlocks nothing', async () => {
  const sectors = rankIdeas(busyScan).map(({ category }) => SECTOR_BY_CATEGORY[category]);
  const lockedSector = sectors.find((sector) => !sectors.slice(0, 3).includes(sector))!;
  await openIdeas();

  await pressButton('Filter by category');
  await fireEvent.press(screen.getByText(t(`sectors.${lockedSector}`)));

  expect(queryCards()).toHaveLength(0);
  expect(screen.getByText(/None of your free top three/)).toBeOnTheScreen();
});

test('filters that match nothing can be cleared', async () => {
  useScanStore.setState({ budgetBand: 'over25Lakh', sector: 'services' });
  await openIdeas();

  await pressButton('Clear filters');

  expect(queryCards()).toHaveLength(3);
});

test('an unmapped town gets the notice and low confidence', async () => {
  await openIdeas(buildScan());

  expect(
    screen.getByText('Few mapped businesses here — estimates are low confidence.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Low confidence')).toHaveLength(3);
});

test('open fields get a notice in place of scores', async () => {
  await openIdeas(buildScan(buildPopulation(100)));

  expect(screen.getByText('Too few customers here')).toBeOnTheScreen();
  expect(queryCards()).toHaveLength(0);
});
