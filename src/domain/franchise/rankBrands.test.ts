import { buildBrand, buildOutlet, buildSweep } from '@/testing/franchiseBuilders';
import { buildBusyScan } from '@/testing/scanBuilders';

import { rankBrands } from './rankBrands';

const scan = buildBusyScan();
const strong = buildBrand({ name: 'Strong' });
const weak = buildBrand({ name: 'Weak', royalty: 0.2 });
const losing = buildBrand({ name: 'Losing', staffCount: 40 });
const closed = buildBrand({ name: 'Closed', individualsAllowed: false });

function rank(brands, outlets = [], quotedRadii = {}) {
  return rankBrands(scan, { brands, sweep: buildSweep({ outlets }) }, quotedRadii);
}

const getNames = (ranking) => ranking.map(({ brand }) => brand.name);

describe('rankBrands', () => {
  it('ranks better economics first', () => {
    expect(getNames(rank([losing, weak, strong]))).toEqual(['Strong', 'Weak', 'Losing']);
  });

  it('weights profit margin and payback by 0.4 and territory by 0.2', () => {
    const { score, factors } = rank([strong])[0].estimate;
    expect(score).toBe(
      Math.round(0.4 * factors.profitMargin + 0.4 * factors.payback + 0.2 * factors.territory),
    );
  });

  it('scores a free territory 100 and an unknown one 50', () => {
    expect(rank([strong], [], { [strong.id]: 500 })[0].estimate.factors.territory).toBe(100);
    expect(rank([strong])[0].estimate.factors.territory).toBe(50);
  });

  it('scores a loss 0 for both margin and payback', () => {
    expect(rank([losing])[0].estimate.factors).toMatchObject({ profitMargin: 0, payback: 0 });
  });

  it("charges a brand with an unknown royalty the mean of its trade's", () => {
    const unknown = buildBrand({ name: 'Unknown', royalty: null });
    const pharmacy = buildBrand({ name: 'Pharmacy', ideaId: 'pharmacy', royalty: 0 });
    const ranked = rank([unknown, strong, weak, pharmacy]).find(({ brand }) => brand === unknown);
    expect(ranked.estimate.royalty).toBe(0.125);
  });

  it('ranks the smaller of two losses first', () => {
    const worse = buildBrand({ name: 'Worse', staffCount: 50 });
    expect(getNames(rank([worse, losing]))).toEqual(['Losing', 'Worse']);
  });

  it('ranks an overlapping brand below every brand that does not overlap', () => {
    const ranking = rank([strong, losing], [buildOutlet(strong, 300)], { [strong.id]: 1000 });
    expect(getNames(ranking)).toEqual(['Losing', 'Strong']);
  });

  it('ranks a brand that is closed to individuals last, without an estimate', () => {
    const ranking = rank([closed, losing], [buildOutlet(losing, 300)], { [losing.id]: 1000 });
    expect(ranking[1]).toMatchObject({ rank: 2, brand: closed, estimate: null });
  });

  it('checks the territory of a brand whose idea is not in the catalogue', () => {
    const [ranked] = rank([buildBrand({ ideaId: 'bowling_alley', protectedRadiusM: 500 })]);
    expect(ranked).toMatchObject({ idea: null, estimate: null, territory: { verdict: 'free' } });
  });
});
