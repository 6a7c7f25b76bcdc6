import { buildCompetitors, buildPopulation, buildScan } from '@/testing/scanBuilders';

import { getMappingLevel } from './mappingLevel';

describe('getMappingLevel', () => {
  it.each([
    [0, 10_000, 'few'],
    [9, 100, 'few'],
    [10, 10_000, 'thin'],
    [200, 10_000, 'partial'],
    [600, 10_000, 'good'],
    [12, 0, 'partial'],
  ])('rates %i businesses at %i residents per km² as %s', (count, density, expected) => {
    const scan = buildScan({ competitors: buildCompetitors(count), ...buildPopulation(density) });
    expect(getMappingLevel(scan)).toBe(expected);
  });
});
