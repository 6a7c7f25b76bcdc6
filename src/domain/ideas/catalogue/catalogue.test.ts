import { CATALOGUE, getMaxWalkIns, getTypicalWalkIns, IDEA_IDS, isIdeaId } from '.';
import { BUDGET_BANDS, isInBudgetBand } from '../budget';
import { WALK_IN_SPREAD } from '../walkIns';

const trades = Object.values(CATALOGUE);

describe('CATALOGUE', () => {
  it('has at least 40 ideas', () => {
    expect(IDEA_IDS.length).toBeGreaterThanOrEqual(40);
  });

  it.each(BUDGET_BANDS)('has at least three ideas in the band %s', (band) => {
    const inBand = trades.filter(({ setup }) => isInBudgetBand(setup.min, band));
    expect(inBand.length).toBeGreaterThanOrEqual(3);
  });

  it('has several ideas under ₹50,000 at the highest cost index', () => {
    expect(trades.filter(({ setup }) => setup.max * 1.6 < 50_000).length).toBeGreaterThanOrEqual(3);
  });

  it.each(IDEA_IDS)('lets %s serve the top of its typical range', (id) => {
    const typical = getTypicalWalkIns(CATALOGUE[id]);
    expect(typical.max * (1 + WALK_IN_SPREAD)).toBeLessThanOrEqual(getMaxWalkIns(CATALOGUE[id]));
  });

  it.each(IDEA_IDS)('scales the group weights of %s to a maximum of 1', (id) => {
    expect(Math.max(...Object.values(CATALOGUE[id].groupWeights))).toBe(1);
  });

  it.each(['', 'toString', 'tea'])('rejects the id "%s"', (id) => {
    expect(isIdeaId(id)).toBe(false);
  });
});
