import { rankIdeas } from '@/domain/ideas/rankIdeas';
import { buildBusyScan, buildPopulation, buildScan, getPosition } from '@/testing/scanBuilders';

import { HEAT_GRID_SIZE, summariseScan } from './summary';

test('the best idea is the first of the ranking', () => {
  const scan = buildBusyScan();
  const [{ id, score }] = rankIdeas(scan);

  expect(summariseScan(scan).bestIdea).toEqual({ id, score });
});

test('open fields have no best idea', () => {
  expect(summariseScan(buildScan(buildPopulation(0))).bestIdea).toBeNull();
});

test('heat at the northern rim falls in the middle of the first row', () => {
  const { heatGrid } = summariseScan(
    buildScan({ heatCells: [{ ...getPosition(0, 1000), weight: 1 }] }),
  );

  expect(heatGrid).toBe('00002'.padEnd(HEAT_GRID_SIZE ** 2, '0'));
});
