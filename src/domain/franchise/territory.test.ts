import { buildBrand, buildOutlet, buildSweep } from '@/testing/franchiseBuilders';
import { getPosition, PIN } from '@/testing/scanBuilders';

import { checkTerritory, isClearOfOutlets } from './territory';

const brand = buildBrand({ protectedRadiusM: 1000 });
const buildSweepAt = (...distances) =>
  buildSweep({ outlets: distances.map((distanceM) => buildOutlet(brand, distanceM)) });

describe('checkTerritory', () => {
  it.each([
    [300, 'overlaps'],
    [1000, 'overlaps'],
    [1001, 'free'],
  ])('gives an outlet %i m away with a 1 km radius the verdict %s', (distanceM, expected) => {
    expect(checkTerritory(brand, buildSweepAt(distanceM)).verdict).toBe(expected);
  });

  it('is free without an outlet', () => {
    expect(checkTerritory(brand, buildSweep()).verdict).toBe('free');
  });

  it('is never free without map data', () => {
    expect(checkTerritory(brand, buildSweep({ mapDataDate: null })).verdict).toBe('noMapData');
  });

  it('is unknown without a radius, however near the outlet', () => {
    const territory = checkTerritory({ ...brand, protectedRadiusM: null }, buildSweepAt(10));
    expect(territory.verdict).toBe('unknownRadius');
  });

  it('prefers the quoted radius to the published one', () => {
    expect(checkTerritory(brand, buildSweepAt(1500), 2000)).toMatchObject({
      verdict: 'overlaps',
      radiusM: 2000,
      isRadiusQuoted: true,
    });
  });

  it('lists outlets nearest first and counts those that hold the pin', () => {
    const { outlets, overlapCount } = checkTerritory(brand, buildSweepAt(4000, 900, 200));
    expect(outlets.map(({ distanceM }) => distanceM)).toEqual([200, 900, 4000]);
    expect(overlapCount).toBe(2);
  });

  it("ignores other brands' outlets", () => {
    const sweep = buildSweep({ outlets: [buildOutlet(buildBrand({ name: 'Other' }), 100)] });
    expect(checkTerritory(brand, sweep)).toMatchObject({ verdict: 'free', outlets: [] });
  });
});

describe('isClearOfOutlets', () => {
  it('rejects a position that an outlet beyond the sweep could protect', () => {
    const territory = { radiusM: 9000, outlets: [] };
    expect(isClearOfOutlets(territory, PIN, getPosition(900))).toBe(true);
    expect(isClearOfOutlets(territory, PIN, getPosition(1100))).toBe(false);
  });
});
