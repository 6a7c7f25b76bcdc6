import { buildPopulation, buildScan, PIN } from '@/testing/scanBuilders';

import { createResidentCounter } from './residents';

describe('createResidentCounter', () => {
  const uniform = buildScan(buildPopulation(10_000));

  it.each([
    ['a cell centre', { x: 0, y: 0 }],
    ['a cell corner', { x: 451.5, y: 463.3 }],
    ['an arbitrary point', { x: -1234, y: 87 }],
  ])('counts about 7,854 people within 500 m of %s at 10,000 per km²', (_name, centre) => {
    expect(createResidentCounter(uniform)(centre, 500)).toBeCloseTo(7854, -1);
  });

  it('counts a whole cell that lies inside the circle', () => {
    const scan = buildScan({ populationCells: [{ ...PIN, population: 900 }] });
    expect(createResidentCounter(scan)({ x: 50, y: -50 }, 2000)).toBeCloseTo(900);
  });

  it('counts nobody in a cell outside the circle', () => {
    const scan = buildScan({ populationCells: [{ ...PIN, population: 900 }] });
    expect(createResidentCounter(scan)({ x: 900, y: 900 }, 500)).toBeCloseTo(0);
  });
});
