import * as fc from 'fast-check';
import intersectionWith from 'lodash/intersectionWith';

import { getDistanceM } from '@/domain/geo/distance';
import { CATALOGUE, IDEA_IDS } from '@/domain/ideas/catalogue';
import { area, scanArea } from '@/testing/scanArbitraries';

import { findBestSpots } from './findBestSpots';
import { measureSites } from './sites';

fc.configureGlobal({ seed: 20270111, numRuns: 60 });

const ROUNDING_M = 0.1;
const trade = fc.constantFrom(...IDEA_IDS).map((id) => CATALOGUE[id]);
const scan = fc.tuple(area, fc.constantFrom(500, 1000, 2000)).map((args) => scanArea(...args));

const isSamePoint = (a, b) => a.x === b.x && a.y === b.y;

async function checkSpots(check) {
  await fc.assert(
    fc.property(scan, trade, (result, value) => check(findBestSpots(result, value), result)),
  );
}

describe('findBestSpots', () => {
  it('returns at most five spots, at least 150 m apart', async () => {
    await checkSpots((spots) => {
      expect(spots.length).toBeLessThanOrEqual(5);
      spots.forEach((spot, index) => {
        for (const other of spots.slice(0, index)) {
          expect(getDistanceM(spot, other)).toBeGreaterThanOrEqual(150);
        }
      });
    });
  });

  it('keeps every spot inside the radius and within 100 m of a mapped place', async () => {
    await checkSpots((spots, result) => {
      const places = [
        result.competitors,
        result.bufferCompetitors,
        result.pois,
        result.bufferPois,
      ].flat();
      for (const spot of spots) {
        expect(getDistanceM(result, spot)).toBeLessThanOrEqual(result.radiusM + ROUNDING_M);
        const distances = places.map((place) => getDistanceM(spot, place));
        expect(Math.min(...distances)).toBeLessThanOrEqual(100 + ROUNDING_M);
      }
    });
  });

  it('keeps scores and sub-scores within 0 to 100', async () => {
    await checkSpots((spots) => {
      for (const value of spots.flatMap(({ score, factors }) => [
        score,
        ...Object.values(factors),
      ])) {
        expect(value).toBeGreaterThanOrEqual(0);
        expect(value).toBeLessThanOrEqual(100);
      }
    });
  });

  it('orders spots by the weighted sum of their sub-scores', async () => {
    await checkSpots((spots) => {
      const expected = spots.map(({ factors }) =>
        Math.round(
          0.4 * factors.activity + 0.2 * factors.competitorDistance + 0.4 * factors.customers,
        ),
      );
      expect(spots.map(({ score }) => score)).toEqual(expected.sort((a, b) => b - a));
    });
  });
});

describe('measureSites', () => {
  it('measures a site at the rim as a wider scan measures it', async () => {
    const withPointPois = area.map((value) => ({
      ...value,
      places: value.places.map((poi) => ({ ...poi, extentM: 0 })),
    }));
    await fc.assert(
      fc.property(withPointPois, trade, (value, tradeValue) => {
        const wideSites = measureSites(scanArea(value, 2000), tradeValue);
        const sites = measureSites(scanArea(value, 500), tradeValue);
        for (const site of intersectionWith(sites, wideSites, isSamePoint)) {
          expect(wideSites.find((wideSite) => isSamePoint(site, wideSite))).toEqual({
            ...site,
            activity: expect.closeTo(site.activity),
            weightedCustomers: expect.closeTo(site.weightedCustomers),
          });
        }
      }),
    );
  });
});
