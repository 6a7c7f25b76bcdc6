import { getDistanceM } from '@/domain/geo/distance';
import { CATALOGUE } from '@/domain/ideas/catalogue';
import {
  buildBusyScan,
  buildCompetitor,
  buildPoi,
  buildPopulation,
  buildScan,
  getPosition,
  PIN,
} from '@/testing/scanBuilders';

import { findBestSpots } from './findBestSpots';

const PHARMACY = CATALOGUE.pharmacy;
const EAST = getPosition(600);
const WEST = getPosition(-600);

function buildMarket(position, shopCount = 20) {
  return Array.from({ length: shopCount }, () =>
    buildCompetitor({ ...position, category: 'clothes' }),
  );
}

function buildTwoMarketScan({ competitors = [], ...overrides } = {}) {
  return buildScan({
    competitors: [...buildMarket(EAST), ...buildMarket(WEST), ...competitors],
    ...overrides,
  });
}

function expectSpotAt(spot, position) {
  expect(getDistanceM(spot, position)).toBeLessThan(1);
}

describe('findBestSpots', () => {
  it('ranks five spots in a busy area', () => {
    const spots = findBestSpots(buildBusyScan(), PHARMACY);
    expect(spots.map(({ rank }) => rank)).toEqual([1, 2, 3, 4, 5]);
  });

  it('finds no spot where nothing is mapped', () => {
    expect(findBestSpots(buildScan(), PHARMACY)).toEqual([]);
  });

  it('returns fewer spots where few places are mapped', () => {
    const scan = buildScan({ competitors: [buildCompetitor(getPosition(30, 30))] });
    expect(findBestSpots(scan, PHARMACY)).toHaveLength(1);
  });

  it('prefers the busier market', () => {
    const scan = buildTwoMarketScan({ competitors: buildMarket(WEST, 10) });
    const [best] = findBestSpots(scan, PHARMACY);
    expectSpotAt(best, WEST);
    expect(best.activity).toBe(30);
  });

  it('prefers the market that is farther from a competitor', () => {
    const rival = buildCompetitor({ ...getPosition(-600, 200), category: 'pharmacy' });
    const [best, second] = findBestSpots(buildTwoMarketScan({ competitors: [rival] }), PHARMACY);
    expectSpotAt(best, EAST);
    expect(second.competitorDistM).toBeCloseTo(200);
    expect(second.factors.competitorDistance).toBeCloseTo(40);
  });

  it("prefers the market near the trade's own customers", () => {
    const pois = [
      buildPoi({ type: 'college', headcount: 4000, ...getPosition(600, 200) }),
      buildPoi({ type: 'office_building', headcount: 4000, ...getPosition(-600, 200) }),
    ];
    const scan = buildTwoMarketScan({ pois });
    expectSpotAt(findBestSpots(scan, CATALOGUE.stationery_shop)[0], EAST);
    expectSpotAt(findBestSpots(scan, CATALOGUE.breakfast_eatery)[0], WEST);
  });

  it.each([
    [570, 0, 1500],
    [575, 0, 0],
    [670, 100, 1500],
  ])('counts a college %i m away with an extent of %i m as %i people', (y, extentM, expected) => {
    const college = buildPoi({ headcount: 1500, extentM, ...getPosition(0, y) });
    const scan = buildScan({
      radiusM: 500,
      ...buildPopulation(0),
      competitors: buildMarket(PIN),
      bufferPois: [college],
    });
    const isPin = (position) => getDistanceM(PIN, position) < 1;
    const [spot] = findBestSpots(scan, CATALOGUE.print_shop, isPin);
    expect(spot.walkableCustomers).toBe(expected);
  });

  it('prefers a small market to the middle of a campus beside it', () => {
    const campus = buildPoi({ type: 'university', extentM: 400, ...getPosition(0, 500) });
    const scan = buildScan({ competitors: buildMarket(PIN, 10), pois: [campus] });
    expectSpotAt(findBestSpots(scan, CATALOGUE.print_shop)[0], PIN);
  });

  it('offers no spot beside a lone school when the scan has a market', () => {
    const scan = buildScan({
      competitors: buildMarket(EAST),
      pois: [buildPoi({ type: 'school', ...WEST })],
    });
    expect(findBestSpots(scan, PHARMACY).filter(({ activity }) => activity === 0)).toEqual([]);
  });

  it('offers a spot beside a hospital when no shop is mapped', () => {
    const scan = buildScan({ pois: [buildPoi({ type: 'hospital', ...WEST })] });
    expectSpotAt(findBestSpots(scan, PHARMACY)[0], WEST);
  });

  it('counts the residents within 800 m on foot', () => {
    const scan = buildScan({ ...buildPopulation(10_000), competitors: buildMarket(PIN) });
    const [best] = findBestSpots(scan, PHARMACY);
    expect(best.walkableCustomers / (10_000 * Math.PI * (0.8 / 1.4) ** 2)).toBeCloseTo(1);
  });

  it('sees a competitor just beyond the scan radius', () => {
    const scan = buildScan({
      competitors: buildMarket(getPosition(900)),
      bufferCompetitors: [buildCompetitor({ ...getPosition(1200), category: 'pharmacy' })],
    });
    expect(findBestSpots(scan, PHARMACY)[0].competitorDistM).toBeCloseTo(300);
  });

  it('gives no distance to a competitor beyond the search radius', () => {
    const rival = buildCompetitor({ ...getPosition(0, 900), category: 'pharmacy' });
    const [best] = findBestSpots(buildTwoMarketScan({ competitors: [rival] }), PHARMACY);
    expect(best.competitorDistM).toBeNull();
  });

  it('does not reward a missing competitor where few businesses are mapped', () => {
    const [best] = findBestSpots(buildScan({ competitors: buildMarket(PIN, 3) }), PHARMACY);
    expect(best.factors.competitorDistance).toBe(50);
  });

  it('does not score three village shops as a market', () => {
    const scan = buildScan({ ...buildPopulation(400), competitors: buildMarket(PIN, 3) });
    expect(findBestSpots(scan, PHARMACY)[0].score).toBeLessThan(40);
  });

  it('skips positions that are not allowed, and keeps the scores of the others', () => {
    const scan = buildTwoMarketScan({ competitors: buildMarket(WEST, 10) });
    const [, second] = findBestSpots(scan, PHARMACY);
    const [best] = findBestSpots(scan, PHARMACY, ({ lng }) => lng > PIN.lng);
    expect(best).toEqual({ ...second, rank: 1 });
  });
});
