import { BUDGET_BANDS } from '@/domain/ideas/budget';
import { rankIdeas } from '@/domain/ideas/rankIdeas';
import {
  buildBusyScan,
  buildCompetitors,
  buildPoi,
  buildPopulation,
  buildScan,
} from '@/testing/scanBuilders';

import { describeCount, describeReason } from './describeReason';

const describeIdea = (scan, id, options) =>
  describeReason(rankIdeas(scan, options).find((idea) => idea.id === id));
const buildStreet = (category, count) => [
  ...buildCompetitors(200, { category: 'other' }),
  ...buildCompetitors(count, { category }),
];

describe('describeReason', () => {
  it('names the places behind high demand and says what is unknown', () => {
    const scan = buildScan({ pois: [buildPoi({ type: 'university' })] });
    expect(describeIdea(scan, 'print_shop')).toBe(
      'About 8,000 people a day come to 1 college close by. Too few shops are mapped to judge the competition.',
    );
  });

  it('names a place that dominates the crowd, as it is written', () => {
    const scan = buildScan({
      pois: [buildPoi({ type: 'university', name: 'A & M {{name}} University' })],
    });
    expect(describeIdea(scan, 'print_shop')).toMatch(
      'A & M {{name}} University brings about 8,000 people a day.',
    );
  });

  it('names the neighbours that lift a trade', () => {
    const scan = buildScan({ competitors: buildCompetitors(8, { category: 'clothes' }, 100) });
    expect(describeIdea(scan, 'footwear_shop')).toMatch(/^8 clothes shops nearby bring/);
  });

  it.each([
    [0, /no pharmacies are mapped where \d+ would be usual/i],
    [1, /only 1 pharmacy is mapped where \d+ would be usual/i],
    [2, /only 2 pharmacies are mapped where \d+ would be usual/i],
    [60, /60 pharmacies already trade here, more than usual/],
  ])('words a gap with %i competitors', (count, expected) => {
    const scan = buildScan({ competitors: buildStreet('pharmacy', count) });
    expect(describeIdea(scan, 'pharmacy')).toMatch(expected);
  });

  it('contrasts high demand with a crowded trade', () => {
    const scan = buildScan({ ...buildPopulation(80_000), competitors: buildCompetitors(90) });
    expect(describeIdea(scan, 'kirana')).toBe(
      'About 63,000 people live a short walk away, but 90 kiranas already trade here, more than usual.',
    );
  });

  it('does not name a neighbour that merely shares the street', () => {
    const scan = buildScan({ competitors: buildCompetitors(4, { category: 'liquor' }, 50) });
    expect(describeIdea(scan, 'pharmacy')).not.toMatch('liquor');
  });

  it('blames the neighbours where they lower demand', () => {
    const scan = buildScan({ competitors: buildCompetitors(120, { category: 'jewellery' }) });
    expect(describeIdea(scan, 'kirana')).toMatch(
      'few of its usual neighbours are among the 120 shops nearby',
    );
  });

  it('words low demand as a weakness', () => {
    expect(describeIdea(buildScan(buildPopulation(2000)), 'kirana')).toMatch(
      /^Demand is thin, with only about 1,600 residents nearby\./,
    );
  });

  it('names poorly rated competitors', () => {
    const scan = buildScan({ competitors: buildCompetitors(3, { rating: 1.5 }) });
    expect(describeIdea(scan, 'kirana')).toContain('3 rated rivals average only 1.5 stars');
  });

  it('names the budget only when a band is chosen', () => {
    expect(describeIdea(buildScan(), 'chaat_cart', { budgetBand: 'under1Lakh' })).toMatch(
      /fits your budget/,
    );
    expect(describeIdea(buildScan(), 'chaat_cart')).not.toMatch(/budget/);
  });

  it('never presents an unmapped town as free of competition', () => {
    for (const idea of rankIdeas(buildScan())) {
      expect(describeReason(idea)).toMatch(/Too few shops are mapped to judge the competition\.$/);
    }
  });

  it('makes no claim where nothing is known', () => {
    expect(describeIdea(buildScan(buildPopulation(0)), 'kirana')).toBe(
      'We have too little data on people and shops here to judge this idea.',
    );
  });

  it.each([null, ...BUDGET_BANDS])('writes whole sentences for the band %s', (budgetBand) => {
    for (const idea of rankIdeas(buildBusyScan(), { budgetBand })) {
      expect(describeReason(idea)).toMatch(/^[A-Z0-9][^{}_]+\.$/);
      expect(describeReason(idea)).not.toMatch(/undefined|NaN|reasons\./);
    }
  });
});

describe('describeCount', () => {
  it.each([
    ['clinic', 1, '1 clinic'],
    ['apartment', 1200, '1,200 apartment blocks'],
    ['bakery', 2, '2 bakeries'],
  ])('words %s × %i', (kind, count, expected) => {
    expect(describeCount({ kind, count })).toBe(expected);
  });
});
