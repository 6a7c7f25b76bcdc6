import { screen } from '@testing-library/react-native';

import { rankIdeas } from '@/domain/ideas/rankIdeas';
import { seedScan, seedSubscription } from '@/testing/appState';
import { pressButton } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import {
  buildBusyScan,
  buildCompetitors,
  buildPoi,
  buildPopulation,
  buildScan,
  getPosition,
} from '@/testing/scanBuilders';
import { getIdeaPath } from '@/utils/navigation';

async function openIdea(scan, ideaId = 'print_shop') {
  seedSubscription();
  seedScan(scan);
  await renderApp(getIdeaPath(scan.id, ideaId));
  await screen.findByText('Walk-ins a day');
}

test('leads with the walk-in range and says what its confidence rests on', async () => {
  const scan = buildBusyScan();
  const idea = rankIdeas(scan).find(({ id }) => id === 'print_shop')!;
  await openIdea(scan);

  expect(screen.getByText(`${idea.walkInsMin}–${idea.walkInsMax}`)).toBeOnTheScreen();
  expect(
    screen.getByText(new RegExp(`^Rests on ${idea.working.confidence.sourcePlaceCount} mapped`)),
  ).toBeOnTheScreen();
});

test('a group opens its source places with their distances', async () => {
  const college = buildPoi({ type: 'college', name: 'City College', ...getPosition(0, 240) });
  await openIdea(buildScan({ pois: [college] }));

  await pressButton(/Students/);

  expect(await screen.findByRole('button', { name: /City College.*240 m/ })).toBeOnTheScreen();
});

test('hours from three shops are labelled local', async () => {
  const hours = { opensAt: 600, closesAt: 1500 };
  await openIdea(buildScan({ competitors: buildCompetitors(3, { category: 'copyshop', hours }) }));

  expect(screen.getByText('10 am – 1 am')).toBeOnTheScreen();
  expect(screen.getByText(/^Local: the middle times of 3 print shops/)).toBeOnTheScreen();
});

test('hours, price and closures are labelled typical in an unmapped town', async () => {
  await openIdea(buildScan());

  expect(screen.getAllByText(/^Typical for this trade/)).toHaveLength(3);
});

test('an unmapped town never reads as free of competition', async () => {
  await openIdea(buildScan());

  expect(screen.getByText(/That does not mean there are none/)).toBeOnTheScreen();
});

test('a fee-based trade states its price per visit', async () => {
  await openIdea(buildBusyScan(), 'gym');

  expect(screen.getByText(/^About ₹\d+ a visit$/)).toBeOnTheScreen();
});

test('the closure tile opens its counts', async () => {
  await openIdea(buildScan({ competitors: buildCompetitors(40, { isSurveyed: true }) }));

  await pressButton(/Close each year/);

  expect(screen.getByText(/checked by mappers here: 40\. Marked closed: 0\./)).toBeOnTheScreen();
});

test('a scan without people shows no score and no NaN', async () => {
  await openIdea(buildScan(buildPopulation(0)));

  await pressButton('Show the working');

  expect(screen.queryByText(/Why it scores|NaN|Infinity/)).toBeNull();
  expect(screen.getByText('Too few customers here')).toBeOnTheScreen();
});

test('a link to an idea beyond the free three shows the paywall', async () => {
  const scan = buildBusyScan();
  seedScan(scan);

  await renderApp(getIdeaPath(scan.id, rankIdeas(scan)[3].id));

  expect(await screen.findByText(/Know more before/)).toBeOnTheScreen();
  expect(screen.queryByText('Walk-ins a day')).toBeNull();
});

test('a link to an unknown idea offers a way back', async () => {
  const scan = buildBusyScan();
  seedScan(scan);

  await renderApp(getIdeaPath(scan.id, 'spaceport'));

  expect(await screen.findByText('This page is not here')).toBeOnTheScreen();
});
