import type { Trade } from './catalogue';
import type { Catchment } from './catchment';
import { findDemandDriver } from './demandDriver';
import { FACTOR_WEIGHTS, FACTORS } from './score';
import type { Factor, Idea, Level, Reason, ReasonClause } from './types';

type Evidence = Pick<Idea, 'factors' | 'hasEvidence' | 'working'>;

const MAX_CLAUSE_COUNT = 2;
const HIGH_SCORE = 55;
const LOW_SCORE = 45;
/** A competitor count closer than this to the expected count is worded as usual. */
const MIN_GAP_DIFFERENCE = 1.5;

function getLevel(score: number): Level {
  if (score >= HIGH_SCORE) return 'high';
  return score <= LOW_SCORE ? 'low' : 'usual';
}

function buildClause(
  factor: Factor,
  trade: Trade,
  catchment: Catchment,
  { factors, working }: Evidence,
): ReasonClause {
  const level = getLevel(factors[factor]);
  switch (factor) {
    case 'demand':
      return { factor, level, driver: findDemandDriver(trade, catchment, working.demand, level) };
    case 'gap': {
      const { competitorCount, expectedCount } = working.gap;
      const isClose = Math.abs(competitorCount - expectedCount) < MIN_GAP_DIFFERENCE;
      return { factor, level: isClose ? 'usual' : level, competitorCount, expectedCount };
    }
    case 'weakness': {
      const { averageRating, ratedCount } = working.weakness;
      return { factor, level, averageRating: averageRating ?? 0, ratedCount };
    }
    case 'budgetFit':
      return { factor, level: factors.budgetFit === 100 ? 'high' : 'low' };
  }
}

export function buildReason(trade: Trade, catchment: Catchment, evidence: Evidence): Reason {
  const getPoints = (factor: Factor): number => FACTOR_WEIGHTS[factor] * evidence.factors[factor];
  return FACTORS.filter((factor) => evidence.hasEvidence[factor])
    .sort((a, b) => getPoints(b) - getPoints(a))
    .slice(0, MAX_CLAUSE_COUNT)
    .map((factor) => buildClause(factor, trade, catchment, evidence));
}
