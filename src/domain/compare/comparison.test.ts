import { rankIdeas } from '@/domain/ideas/rankIdeas';
import {
  buildBusyScan,
  buildCompetitors,
  buildPopulation,
  buildScan,
} from '@/testing/scanBuilders';

import { flagFewestCompetitors, flagHighest, flagMostPeople, measureLocation } from './comparison';

const measureWithShops = (count: number) =>
  measureLocation(buildScan({ competitors: buildCompetitors(count) }));

test('a location has the first three ideas of its own ranking', () => {
  const scan = buildBusyScan();
  const ideas = rankIdeas(scan);

  expect(measureLocation(scan)).toMatchObject({
    topIdeas: ideas.slice(0, 3),
    bestScore: ideas[0].score,
  });
});

test('open fields have no ideas and no score', () => {
  expect(measureLocation(buildScan(buildPopulation(0)))).toMatchObject({
    topIdeas: [],
    bestScore: null,
  });
});

test.each([
  [
    [60, 72],
    [false, true],
  ],
  [
    [72, 60, 72],
    [true, false, true],
  ],
  [
    [72, 72],
    [false, false],
  ],
  [
    [null, 40],
    [false, true],
  ],
  [
    [null, null],
    [false, false],
  ],
])('the highest of %j is flagged as %j', (values, expected) => {
  expect(flagHighest(values)).toEqual(expected);
});

test('the fewest competitors are flagged among well-mapped locations', () => {
  expect(flagFewestCompetitors([900, 700].map(measureWithShops))).toEqual([false, true]);
});

test('an unmapped town never wins on competitors', () => {
  expect(flagFewestCompetitors([900, 4].map(measureWithShops))).toEqual([false, false]);
});

test('a partly mapped location does not win on competitors against a well-mapped one', () => {
  expect(flagFewestCompetitors([900, 300].map(measureWithShops))).toEqual([false, false]);
});

test('across different radii, people are compared by density', () => {
  const wideScan = buildScan({ radiusM: 3000, ...buildPopulation(8000, 3000) });
  const denseScan = buildScan(buildPopulation(20_000));

  expect(flagMostPeople([wideScan, denseScan].map(measureLocation))).toEqual([false, true]);
});
