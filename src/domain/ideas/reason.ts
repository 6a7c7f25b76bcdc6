import maxBy from 'lodash/maxBy';

import type { CustomerGroup, Trade } from './catalogue';
import type { Catchment } from './catchment';
import { getCustomerGroups } from './demand';
import { FITTED } from './parameters';
import { FACTOR_WEIGHTS, FACTORS } from './score';
import type {
  DemandDriver,
  DemandWorking,
  Factor,
  Idea,
  Level,
  NeighbourCount,
  Reason,
  ReasonClause,
} from './types';

type Evidence = Pick<Idea, 'factors' | 'hasEvidence' | 'working'>;

const MAX_CLAUSE_COUNT = 2;
const MAX_NAMED_KINDS = 2;
const HIGH_SCORE = 55;
const LOW_SCORE = 45;
/** A multiplier must differ from 1 by this ratio to be named as the driver of demand. */
const MIN_DRIVER_RATIO = 1.15;
/** A second kind of place is named when it brings this share of the first kind's customers. */
const MIN_SECOND_PLACE_SHARE = 0.25;

function getLevel(score: number): Level {
  if (score >= HIGH_SCORE) return 'high';
  return score <= LOW_SCORE ? 'low' : 'usual';
}

/** Returns the group's customers here less its customers at a typical site. */
function getCustomerExcess(trade: Trade, catchment: Catchment, group: CustomerGroup): number {
  return (
    trade.groupWeights[group] * (catchment.weightedPeople[group] - FITTED.typicalPeople[group])
  );
}

/** Returns the kinds of source place that bring the trade the most customers. */
function findMainPlaces(trade: Trade, catchment: Catchment): NeighbourCount[] {
  const places = [...catchment.places]
    .map(([kind, { group, count, weightedPeople }]) => ({
      kind,
      count,
      customers: trade.groupWeights[group] * weightedPeople,
    }))
    .sort((a, b) => b.customers - a.customers)
    .slice(0, MAX_NAMED_KINDS);
  return places
    .filter(({ customers }) => customers >= MIN_SECOND_PLACE_SHARE * places[0].customers)
    .map(({ kind, count }) => ({ kind, count }));
}

function findWeakDriver(trade: Trade, catchment: Catchment, demand: DemandWorking): DemandDriver {
  const group = maxBy(
    getCustomerGroups(trade),
    (each) => -getCustomerExcess(trade, catchment, each),
  );
  return group !== undefined && demand.populationLift * MIN_DRIVER_RATIO < 1
    ? { type: 'shortfall', group, people: catchment.people[group] }
    : { type: 'residents', residentCount: catchment.people.families };
}

function findStrongDriver(trade: Trade, catchment: Catchment, demand: DemandWorking): DemandDriver {
  const { populationLift, spendingFactor, neighbourFactor, neighbours } = demand;
  const residentCount = catchment.people.families;
  const threshold = Math.max(populationLift, MIN_DRIVER_RATIO);
  if (neighbours.length > 0 && neighbourFactor >= Math.max(threshold, spendingFactor)) {
    return { type: 'neighbours', counts: neighbours.slice(0, MAX_NAMED_KINDS) };
  }
  if (trade.spendingElasticity > 0 && spendingFactor >= threshold && residentCount > 0) {
    return { type: 'spending', residentCount };
  }
  const groups = getCustomerGroups(trade).filter((group) => catchment.weightedPeople[group] > 0);
  const group = maxBy(groups, (each) => getCustomerExcess(trade, catchment, each));
  return group === undefined || group === 'families'
    ? { type: 'residents', residentCount }
    : { type: 'places', counts: findMainPlaces(trade, catchment) };
}

function buildClause(
  factor: Factor,
  trade: Trade,
  catchment: Catchment,
  { factors, working }: Evidence,
): ReasonClause {
  const level = getLevel(factors[factor]);
  switch (factor) {
    case 'demand': {
      const findDriver = level === 'low' ? findWeakDriver : findStrongDriver;
      return { factor, level, driver: findDriver(trade, catchment, working.demand) };
    }
    case 'gap': {
      const { competitorCount, expectedCount } = working.gap;
      return { factor, level, competitorCount, expectedCount };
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
