import { buildClosedShop, buildCompetitor, buildCompetitors } from '@/testing/scanBuilders';

import { CATALOGUE } from './catalogue';
import { measureClosure } from './closure';
import { getPriceLevel, measurePrice } from './price';
import { estimateTradingHours } from './tradingHours';

describe('estimateTradingHours', () => {
  const buildShop = ([opens, closes]) =>
    buildCompetitor({ hours: { opensAt: opens * 60, closesAt: closes * 60 } });

  it('uses the catalogue when two shops give hours', () => {
    const shops = [buildShop([5, 12]), buildShop([6, 13]), buildCompetitor()];
    expect(estimateTradingHours(CATALOGUE.cafe, shops)).toEqual({
      ...CATALOGUE.cafe.hours,
      basis: 'typical',
      shopCount: 2,
    });
  });

  it('takes the medians of three shops, closing after midnight', () => {
    const shops = [buildShop([12, 25]), buildShop([9, 22]), buildShop([18, 26])];
    expect(estimateTradingHours(CATALOGUE.cafe, shops)).toEqual({
      opensAt: 12 * 60,
      closesAt: 25 * 60,
      basis: 'local',
      shopCount: 3,
    });
  });
});

describe('price', () => {
  const getLevel = (id, shops, costIndex) =>
    getPriceLevel(measurePrice(CATALOGUE[id], shops, 1), costIndex);

  it('keeps the base level in an average area', () => {
    expect(getLevel('bakery', [], 1)).toBe(CATALOGUE.bakery.priceLevel);
  });

  it('rises with the cost index', () => {
    expect(getLevel('bakery', [], 1.6)).toBe(CATALOGUE.bakery.priceLevel + 1);
  });

  it('rises with branded competitors', () => {
    const shops = buildCompetitors(5, { isBranded: true });
    expect(getLevel('bakery', shops, 1)).toBe(CATALOGUE.bakery.priceLevel + 1);
  });

  it('ignores a single branded competitor', () => {
    const shops = buildCompetitors(1, { isBranded: true });
    expect(getLevel('bakery', shops, 1)).toBe(CATALOGUE.bakery.priceLevel);
  });

  it('stays within 1 to 4', () => {
    expect(getLevel('cafe', buildCompetitors(9, { isBranded: true }), 1.6)).toBe(4);
    expect(getLevel('tea_stall', [], 0.5)).toBe(1);
  });

  it('raises the typical bill with local spending', () => {
    expect(measurePrice(CATALOGUE.cafe, [], 1.4).typicalBill).toBeGreaterThan(
      CATALOGUE.cafe.ticket,
    );
  });
});

describe('measureClosure', () => {
  const measure = (closedCount, surveyedCount) =>
    measureClosure({
      closedShops: Array.from({ length: closedCount }, () => buildClosedShop()),
      competitors: [
        ...buildCompetitors(surveyedCount, { isSurveyed: true }),
        ...buildCompetitors(50),
      ],
    });

  it('is typical under 30 surveyed or closed shops', () => {
    expect(measure(20, 9)).toEqual({
      basis: 'typical',
      localRatio: 1,
      closedCount: 20,
      shopCount: 29,
    });
  });

  it('is local from 30, and shrunk towards 1', () => {
    const { basis, localRatio } = measure(0, 30);
    expect(basis).toBe('local');
    expect(localRatio).toBeGreaterThan(0.7);
    expect(localRatio).toBeLessThan(1);
  });

  it('bounds the local ratio to 0.7–1.5', () => {
    expect([measure(0, 900).localRatio, measure(200, 100).localRatio]).toEqual([0.7, 1.5]);
  });
});
