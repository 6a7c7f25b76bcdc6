import mapValues from 'lodash/mapValues';

import { CATALOGUE } from '@/domain/ideas/catalogue';
import { rankIdeas } from '@/domain/ideas/rankIdeas';
import { buildScan } from '@/testing/scanBuilders';

import { getDefaultInputs, getDefaultMargin, getDefaultRent } from './defaults';
import { parseMoneyForm } from './fields';

const METRO = { areaTier: 'metro', costIndex: 1.6 } as const;
const VILLAGE = { areaTier: 'rural', costIndex: 0.7 } as const;
const SHOP = { premises: 'shop', areaSqFt: { min: 100, max: 300 } } as const;

test.each([METRO, VILLAGE])('every idea has valid defaults in $areaTier areas', (area) => {
  const scan = buildScan(area);
  for (const idea of rankIdeas(scan)) {
    const inputs = getDefaultInputs(idea, scan);
    const texts = mapValues({ ...inputs, margin: (inputs.margin * 100).toFixed(2) }, String);
    expect(parseMoneyForm(texts).errors).toEqual({});
  }
});

test('a shop rents for more in a metro than in a village', () => {
  expect(getDefaultRent(SHOP, METRO)).toBeGreaterThan(getDefaultRent(SHOP, VILLAGE));
});

test('an upper floor rents for less than a shop of its size', () => {
  expect(getDefaultRent({ ...SHOP, premises: 'upperFloor' }, METRO)).toBeLessThan(
    getDefaultRent(SHOP, METRO),
  );
});

test('a cart pays a pitch fee, whatever its size', () => {
  const pitchFee = getDefaultRent({ ...SHOP, premises: 'cart' }, METRO);

  expect(pitchFee).toBeGreaterThan(0);
  expect(getDefaultRent({ premises: 'cart', areaSqFt: { min: 1, max: 1 } }, METRO)).toBe(pitchFee);
});

test('a home business pays no rent', () => {
  expect(getDefaultRent({ ...SHOP, premises: 'home' }, METRO)).toBe(0);
});

test('the margin leaves out power and sundries', () => {
  expect(getDefaultMargin(CATALOGUE.kirana)).toBeLessThan(CATALOGUE.kirana.grossMargin);
});
