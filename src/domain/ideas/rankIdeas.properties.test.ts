import fc from 'fast-check';

import { getDistanceM } from '@/domain/geo/distance';
import { SECTOR_BY_CATEGORY } from '@/domain/scan/sectors';
import { poiTypes } from '@/locales/en/categories';
import {
  buildCompetitor,
  buildPoi,
  buildPopulation,
  buildScan,
  getPosition,
  PIN,
} from '@/testing/scanBuilders';

import { BUDGET_BANDS } from './budget';
import { CATALOGUE, getMaxWalkIns } from './catalogue';
import { rankIdeas } from './rankIdeas';
import { FACTOR_WEIGHTS, FACTORS } from './score';

fc.configureGlobal({ seed: 20270111, numRuns: 100 });

const BUFFER_M = 600;
const CONFIDENCE_ORDER = ['low', 'medium', 'high'];

// Most places fall within the catchment, and some beyond the smallest scan radius.
const coordinate = fc.oneof(
  fc.integer({ min: -400, max: 400 }),
  fc.integer({ min: -1500, max: 1500 }),
);
const position = fc.tuple(coordinate, coordinate).map(([x, y]) => getPosition(x, y));
const competitor = fc
  .record({
    position,
    category: fc.constantFrom(...Object.keys(SECTOR_BY_CATEGORY)),
    rating: fc.option(fc.double({ min: 0, max: 5, noNaN: true }), { freq: 2 }),
    isBranded: fc.boolean(),
    isSurveyed: fc.boolean(),
  })
  .map(({ position, ...fields }) => buildCompetitor({ ...position, ...fields }));
const poi = fc
  .record({
    position,
    type: fc.constantFrom(...Object.keys(poiTypes)),
    extentM: fc.constantFrom(0, 0, 80, 600),
  })
  .map(({ position, ...fields }) => buildPoi({ ...position, ...fields }));
const area = fc.record({
  shops: fc.array(competitor, { maxLength: 80, size: 'max' }),
  places: fc.array(poi, { maxLength: 60, size: 'max' }),
  density: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 150_000 })),
  costIndex: fc.double({ min: 0.7, max: 1.6, noNaN: true }),
  spendingIndex: fc.double({ min: 0.35, max: 1.8, noNaN: true }),
});
const options = fc.record({ budgetBand: fc.constantFrom(null, ...BUDGET_BANDS) });

function scanArea({ shops, places, density, ...indices }, radiusM = 3000) {
  const isInside = (point) => getDistanceM(PIN, point) <= radiusM;
  const isInBuffer = (point) => !isInside(point) && getDistanceM(PIN, point) <= radiusM + BUFFER_M;
  return buildScan({
    radiusM,
    ...indices,
    ...buildPopulation(density, radiusM),
    competitors: shops.filter(isInside),
    bufferCompetitors: shops.filter(isInBuffer),
    pois: places.filter(isInside),
    bufferPois: places.filter(isInBuffer),
  });
}

function rankById(scan) {
  return rankIdeas(scan).sort((a, b) => a.id.localeCompare(b.id));
}

describe('rankIdeas', () => {
  it('keeps scores and factors within 0 to 100', () => {
    fc.assert(
      fc.property(area, options, (area, options) =>
        rankIdeas(scanArea(area), options)
          .flatMap(({ score, factors }) => [score, ...Object.values(factors)])
          .every((value) => value >= 0 && value <= 100),
      ),
    );
  });

  it("never raises an idea's gap or score for one more unrated competitor", () => {
    fc.assert(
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

  it('never raises confidence when places are removed', () => {
    fc.assert(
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

  it('gives equal walk-ins at every radius', () => {
    fc.assert(
      fc.property(area, fc.constantFrom(500, 1000, 2000), (area, radiusM) => {
        const getWalkIns = (scan) =>
          rankById(scan).map((idea) => [idea.walkInsMin, idea.walkInsMax]);
        expect(getWalkIns(scanArea(area, radiusM))).toEqual(getWalkIns(scanArea(area)));
      }),
    );
  });

  it('never gives more walk-ins than one shop can serve', () => {
    fc.assert(
      fc.property(area, (area) =>
        rankIdeas(scanArea(area)).every(
          ({ id, walkInsMin, walkInsMax }) =>
            walkInsMin >= 0 && walkInsMax <= getMaxWalkIns(CATALOGUE[id]),
        ),
      ),
    );
  });

  it('never gives a factor without evidence as a reason', () => {
    fc.assert(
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

  it('names the two factors with evidence that add most to the score', () => {
    fc.assert(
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
