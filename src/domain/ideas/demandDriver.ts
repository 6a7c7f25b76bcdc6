import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import type { CustomerGroup, Trade } from './catalogue';
import type { Catchment } from './catchment';
import { getBuyingPeople, getCustomerGroups } from './demand';
import { FITTED } from './parameters';
import { getPlaceFactor } from './people';
import type { DemandDriver, DemandWorking, Level } from './types';

const MAX_NAMED_KINDS = 2;
/** A multiplier must differ from 1 by this ratio to be named as the driver of demand. */
const MIN_DRIVER_RATIO = 1.15;
/** A second kind of place is named when it brings this share of the first kind's customers. */
const MIN_SECOND_PLACE_SHARE = 0.25;
/** One place is named when it holds this share of the people of its kind. */
const MIN_LANDMARK_SHARE = 0.7;
const MAX_LANDMARK_NAME_LENGTH = 45;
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

/** Names the source places that bring the trade the most customers. */
function findPlacesDriver(trade: Trade, catchment: Catchment): DemandDriver {
  const [first, second] = [...catchment.places]
    .map(([kind, { group, largest, count, people, weightedPeople }]) => {
      const customers = trade.groupWeights[group] * getPlaceFactor(trade, largest) * weightedPeople;
      return { source: { kind, count }, largest, people, customers };
    })
    .sort((a, b) => b.customers - a.customers);
  if (second && second.customers >= MIN_SECOND_PLACE_SHARE * first.customers) {
    return { type: 'places', counts: [first.source, second.source] };
  }
  const { name, headcount } = first.largest;
  const isNameable = name !== '' && name.length <= MAX_LANDMARK_NAME_LENGTH;
  return isNameable && headcount >= MIN_LANDMARK_SHARE * first.people
    ? { type: 'landmark', name, people: headcount }
    : { type: 'crowd', source: first.source, people: first.people };
}

function findWeakDriver(trade: Trade, catchment: Catchment, demand: DemandWorking): DemandDriver {
  const { populationLift, neighbourFactor } = demand;
  if (neighbourFactor < Math.min(populationLift, 1 / MIN_DRIVER_RATIO)) {
    return { type: 'poorNeighbours', shopCount: catchment.allShops.count };
  }
  const group = minBy(getCustomerGroups(trade), (each) =>
    getCustomerExcess(trade, catchment, each, 1),
  );
  const residentCount = catchment.people.families;
  if (group === undefined || (residentCount > 0 && populationLift * MIN_DRIVER_RATIO >= 1)) {
    return { type: 'residents', residentCount };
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
  // A large crowd is explained by the group that exceeds a typical site's, any other by the largest.
  const typicalShare = populationLift >= MIN_DRIVER_RATIO ? 1 : 0;
  const group = maxBy(getCustomerGroups(trade), (each) =>
    getCustomerExcess(trade, catchment, each, typicalShare),
  );
  // Residents lift every trade alike, so neighbours or spending say more about this one.
  const threshold = Math.max(MIN_DRIVER_RATIO, group === 'families' ? 0 : populationLift);
  const counts = demand.neighbours.slice(0, MAX_NAMED_KINDS);
  const hasSeveralNeighbours = sumBy(counts, ({ count }) => count) > 1;
  if (hasSeveralNeighbours && neighbourFactor >= Math.max(threshold, spendingFactor)) {
    return { type: 'neighbours', counts };
  }
  if (group !== 'families') return findPlacesDriver(trade, catchment);
  const isSpendingHigh = trade.spendingElasticity > 0 && spendingFactor >= MIN_DRIVER_RATIO;
  return {
    type: isSpendingHigh ? 'spending' : 'residents',
    residentCount: catchment.people.families,
  };
}
