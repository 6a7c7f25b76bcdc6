import * as fc from 'fast-check';

import { area, competitor, scanArea } from '@/testing/scanArbitraries';

import { BUDGET_BANDS } from './budget';
import { CATALOGUE, getMaxWalkIns } from './catalogue';
import { rankIdeas } from './rankIdeas';
import { FACTOR_WEIGHTS, FACTORS } from './score';

fc.configureGlobal({ seed: 20270111, numRuns: 50 });

const CONFIDENCE_ORDER = ['low', 'medium', 'high'];

const options = fc.record({ budgetBand: fc.constantFrom(null, ...BUDGET_BANDS) });

function rankById(scan) {
  return rankIdeas(scan).sort((a, b) => a.id.localeCompare(b.id));
}

describe('rankIdeas', () => {
  it('keeps scores and factors within 0 to 100', async () => {
    await fc.assert(
      fc.property(area, options, (area, options) =>
        rankIdeas(scanArea(area), options)
          .flatMap(({ score, factors }) => [score, ...Object.values(factors)])
          .every((value) => value >= 0 && value <= 100),
      ),
    );
  });

  it("never raises an idea's gap or score for one more unrated competitor", async () => {
    await fc.assert(
      fc.property(area, competitor, (area, rival) => {
        const before = rankById(scanArea(area));
        const after = rankById(
          scanArea({ ...area, shops: [...area.shops, { ...rival, rating: null }] }),
        );
        return after.every(
          ({ category, factors, score }, index) =>
            category !== rival.category ||
            (factors.gap < before[index].factors.gap && score <= before[index].score),
        );
      }),
    );
  });

  it('never raises confidence when places are removed', async () => {
    await fc.assert(
      fc.property(area, fc.nat(80), fc.nat(60), (area, shopCount, placeCount) => {
        const getLevels = (each) =>
          rankById(scanArea(each)).map(({ confidence }) => CONFIDENCE_ORDER.indexOf(confidence));
        const before = getLevels(area);
        return getLevels({
          ...area,
          shops: area.shops.slice(0, shopCount),
          places: area.places.slice(0, placeCount),
        }).every((level, index) => level <= before[index]);
      }),
    );
  });

  it('gives equal walk-ins at every radius', async () => {
    await fc.assert(
      fc.property(area, fc.constantFrom(500, 1000, 2000), (area, radiusM) => {
        const getWalkIns = (scan) =>
          rankById(scan).map((idea) => [idea.walkInsMin, idea.walkInsMax]);
        expect(getWalkIns(scanArea(area, radiusM))).toEqual(getWalkIns(scanArea(area)));
      }),
    );
  });

  it('never gives more walk-ins than one shop can serve', async () => {
    await fc.assert(
      fc.property(area, (area) =>
        rankIdeas(scanArea(area)).every(
          ({ id, walkInsMin, walkInsMax }) =>
            walkInsMin >= 0 && walkInsMax <= getMaxWalkIns(CATALOGUE[id]),
        ),
      ),
    );
  });

  it('never gives a factor without evidence as a reason', async () => {
    await fc.assert(
      fc.property(area, options, (area, options) =>
        rankIdeas(scanArea(area), options).every(({ category, reason }) => {
          const isRated = (shop) => shop.category === category && shop.rating !== null;
          const mayBeNamed = {
            demand: area.density > 0 || area.places.length > 0,
            gap: area.shops.length >= 10,
            weakness: area.shops.some(isRated),
            budgetFit: options.budgetBand !== null,
          };
          return reason.every(({ factor }) => mayBeNamed[factor]);
        }),
      ),
    );
  });

  it('names the two factors with evidence that add most to the score', async () => {
    await fc.assert(
      fc.property(area, options, (area, options) =>
        rankIdeas(scanArea(area), options).every(({ reason, factors, hasEvidence }) => {
          const getPoints = (factor) => FACTOR_WEIGHTS[factor] * factors[factor];
          const named = reason.map(({ factor }) => factor);
          const unnamed = FACTORS.filter(
            (factor) => hasEvidence[factor] && !named.includes(factor),
          );
          return unnamed.every(
            (factor) => named.length === 2 && getPoints(factor) <= getPoints(named[1]),
          );
        }),
      ),
    );
  });
});
