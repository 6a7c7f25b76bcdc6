import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import type { CustomerGroup, Trade } from './catalogue';
import type { Catchment } from './catchment';
import { getBuyingPeople, getCustomerGroups } from './demand';
import { FITTED } from './parameters';
import { getHospitalFactor } from './people';
import type { DemandDriver, DemandWorking, Level, NeighbourCount } from './types';

const MAX_NAMED_KINDS = 2;
/** A multiplier must differ from 1 by this ratio to be named as the driver of demand. */
const MIN_DRIVER_RATIO = 1.15;
/** A second kind of place is named when it brings this share of the first kind's customers. */
const MIN_SECOND_PLACE_SHARE = 0.25;
/** A weaker association helps the fit but would read as arbitrary in a reason. */
const MIN_NAMED_EXPONENT = 0.15;
const SEVERE_SHORTFALL_LIFT = 0.4;

/** Returns the trade's customers in `group`, less `typicalShare` of those at a typical site. */
function getCustomerExcess(
  trade: Trade,
  catchment: Catchment,
  group: CustomerGroup,
  typicalShare: number,
): number {
  const people = getBuyingPeople(trade, catchment, 'weightedPeople')[group];
  return trade.groupWeights[group] * (people - typicalShare * FITTED.typicalPeople[group]);
}

/** Names the kinds of source place that bring the trade the most customers. */
function findPlacesDriver(trade: Trade, catchment: Catchment): DemandDriver {
  const [first, second] = [...catchment.places]
    .map(([kind, { group, isHospital, count, people, weightedPeople }]) => {
      const weight = trade.groupWeights[group] * (isHospital ? getHospitalFactor(trade) : 1);
      return { source: { kind, count }, people, customers: weight * weightedPeople };
    })
    .sort((a, b) => b.customers - a.customers);
  return second && second.customers >= MIN_SECOND_PLACE_SHARE * first.customers
    ? { type: 'places', counts: [first.source, second.source] }
    : { type: 'crowd', source: first.source, people: first.people };
}

function findNamedNeighbours({ category }: Trade, { neighbours }: DemandWorking): NeighbourCount[] {
  return neighbours
    .slice(0, MAX_NAMED_KINDS)
    .filter(({ kind }) => (FITTED.neighbourExponents[category]?.[kind] ?? 0) >= MIN_NAMED_EXPONENT);
}

function findWeakDriver(trade: Trade, catchment: Catchment, demand: DemandWorking): DemandDriver {
  const { populationLift } = demand;
  const group = minBy(getCustomerGroups(trade), (each) =>
    getCustomerExcess(trade, catchment, each, 1),
  );
  if (group === undefined || populationLift * MIN_DRIVER_RATIO >= 1) {
    return { type: 'residents', residentCount: catchment.people.families };
  }
  const isSevere = populationLift < SEVERE_SHORTFALL_LIFT;
  return { type: 'shortfall', group, people: catchment.people[group], isSevere };
}

/** Returns what best explains the trade's demand, which is at `level`. */
export function findDemandDriver(
  trade: Trade,
  catchment: Catchment,
  demand: DemandWorking,
  level: Level,
): DemandDriver {
  if (level === 'low') return findWeakDriver(trade, catchment, demand);

  const { populationLift, spendingFactor, neighbourFactor } = demand;
  const residentCount = catchment.people.families;
  const threshold = Math.max(populationLift, MIN_DRIVER_RATIO);
  const counts = findNamedNeighbours(trade, demand);
  if (counts.length > 0 && neighbourFactor >= Math.max(threshold, spendingFactor)) {
    return { type: 'neighbours', counts };
  }
  if (trade.spendingElasticity > 0 && spendingFactor >= threshold && residentCount > 0) {
    return { type: 'spending', residentCount };
  }
  // A large crowd is explained by the group that exceeds a typical site's, any other by the largest.
  const typicalShare = populationLift >= MIN_DRIVER_RATIO ? 1 : 0;
  const group = maxBy(getCustomerGroups(trade), (each) =>
    getCustomerExcess(trade, catchment, each, typicalShare),
  );
  return group === 'families'
    ? { type: 'residents', residentCount }
    : findPlacesDriver(trade, catchment);
}
