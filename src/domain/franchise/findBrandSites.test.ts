import * as fc from 'fast-check';

import { getDistanceM } from '@/domain/geo/distance';
import { CATALOGUE } from '@/domain/ideas/catalogue';
import { findBestSpots } from '@/domain/spots/findBestSpots';
import { buildBrand, buildOutlet, buildSweep } from '@/testing/franchiseBuilders';
import { buildBusyScan } from '@/testing/scanBuilders';

import { findBrandSites } from './findBrandSites';
import { rankBrands } from './rankBrands';

const scan = buildBusyScan();
const brand = buildBrand();

function findSites(outlets, radiusM) {
  const data = { brands: [brand], sweep: buildSweep({ outlets }) };
  return findBrandSites(scan, rankBrands(scan, data, { [brand.id]: radiusM })[0]);
}

describe('findBrandSites', () => {
  it("returns the trade's best spots when the radius is unknown", () => {
    expect(findSites([buildOutlet(brand, 0)], undefined)).toEqual(
      findBestSpots(scan, CATALOGUE.cafe),
    );
  });

  it('still finds five sites beside a protected circle', () => {
    expect(findSites([buildOutlet(brand, 0, 300)], 500)).toHaveLength(5);
  });

  it('finds none when a circle covers the scan', () => {
    expect(findSites([buildOutlet(brand, 300)], 2000)).toEqual([]);
  });

  it('avoids every protected circle', async () => {
    const coordinate = fc.integer({ min: -1500, max: 1500 });
    const outlet = fc.tuple(coordinate, coordinate).map(([x, y]) => buildOutlet(brand, x, y));
    await fc.assert(
      fc.property(
        fc.array(outlet, { minLength: 1, maxLength: 6 }),
        fc.integer({ min: 50, max: 1200 }),
        (outlets, radiusM) => {
          for (const site of findSites(outlets, radiusM)) {
            expect(Math.min(...outlets.map((other) => getDistanceM(site, other)))).toBeGreaterThan(
              radiusM,
            );
          }
        },
      ),
      { seed: 20270111, numRuns: 40 },
    );
  });
});
