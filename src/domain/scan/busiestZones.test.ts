import { buildCompetitors, buildPoi, buildScan, getPosition } from '@/testing/scanBuilders';

import { findBusiestZones } from './busiestZones';

/** Builds a scan with one heat cell, and `shopCount` shops, at each `eastM`. */
function buildScanWithPeaks(peaks, overrides = {}) {
  return buildScan({
    heatCells: peaks.map(({ eastM, weight }) => ({ ...getPosition(eastM), weight })),
    competitors: peaks.flatMap(({ eastM, shopCount }) =>
      buildCompetitors(shopCount, getPosition(eastM)),
    ),
    ...overrides,
  });
}

test('zones are ranked by heat, then by shops', () => {
  const scan = buildScanWithPeaks([
    { eastM: -500, weight: 0.6, shopCount: 30 },
    { eastM: 0, weight: 1, shopCount: 10 },
    { eastM: 500, weight: 1, shopCount: 20 },
  ]);

  expect(findBusiestZones(scan).map(({ rank, shopCount }) => [rank, shopCount])).toEqual([
    [1, 20],
    [2, 10],
    [3, 30],
  ]);
});

test('neighbouring hot cells make one zone', () => {
  const peaks = [0, 100, 200].map((eastM) => ({ eastM, weight: 1, shopCount: 5 }));

  expect(findBusiestZones(buildScanWithPeaks(peaks))).toMatchObject([{ shopCount: 15 }]);
});

test('there are at most five zones', () => {
  const peaks = [-960, -640, -320, 0, 320, 640, 960].map((eastM) => ({
    eastM,
    weight: 1,
    shopCount: 5,
  }));

  expect(findBusiestZones(buildScanWithPeaks(peaks))).toHaveLength(5);
});

test('two zones never share a name', () => {
  const peaks = [-200, 200].map((eastM) => ({ eastM, weight: 1, shopCount: 5 }));
  const pois = [buildPoi({ type: 'metro_station', name: 'Halasuru', ...getPosition(0) })];

  const zones = findBusiestZones(buildScanWithPeaks(peaks, { pois }));

  expect(zones.map(({ landmark }) => landmark.name)).toEqual(['Halasuru', 'Sagar Stores']);
});

test.each([
  ['a cool cell', { eastM: 0, weight: 0.1, shopCount: 5 }],
  ['a single place', { eastM: 0, weight: 1, shopCount: 1 }],
])('%s is not a zone', (_, peak) => {
  expect(findBusiestZones(buildScanWithPeaks([peak]))).toEqual([]);
});

test('an empty scan has no zones', () => {
  expect(findBusiestZones(buildScan())).toEqual([]);
});
