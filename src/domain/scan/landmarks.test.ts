import { buildCompetitor, buildPoi, buildScan, getPosition, PIN } from '@/testing/scanBuilders';

import { createLandmarkFinder } from './landmarks';

const metro = buildPoi({ type: 'metro_station', name: 'Halasuru', ...getPosition(300) });
const school = buildPoi({ type: 'school', name: 'Model School', ...getPosition(40) });
const shop = buildCompetitor({ name: 'Sagar Stores', ...getPosition(10) });

test('a station in reach is preferred to a nearer school or shop', () => {
  const findLandmark = createLandmarkFinder(
    buildScan({ pois: [school, metro], competitors: [shop] }),
  );

  expect(findLandmark(PIN)).toMatchObject({ name: 'Halasuru', poiType: 'metro_station' });
  expect(findLandmark(PIN).distanceM).toBeCloseTo(300);
});

test('an excluded name gives way to the next landmark', () => {
  const findLandmark = createLandmarkFinder(buildScan({ pois: [school, metro] }));

  expect(findLandmark(PIN, ['Halasuru']).name).toBe('Model School');
});

test('an unnamed place is not a landmark', () => {
  const scan = buildScan({ pois: [{ ...metro, name: '' }], competitors: [shop] });

  expect(createLandmarkFinder(scan)(PIN).name).toBe('Sagar Stores');
});

test('without places in reach the locality is used, and far from it nothing is', () => {
  const findLandmark = createLandmarkFinder(buildScan({ pois: [school] }));

  expect(findLandmark(getPosition(-600)).name).toBe('Indiranagar');
  expect(findLandmark(getPosition(-2000))).toBeNull();
});
