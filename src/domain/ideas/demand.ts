import sumBy from 'lodash/sumBy';

import { CUSTOMER_GROUPS, type CustomerGroup, type GroupValues, type Trade } from './catalogue';
import type { Catchment } from './catchment';
import { getNeighbourEffect } from './neighbours';
import { FITTED } from './parameters';
import { getPlaceFactor, getWeightedCustomers } from './people';
import type { DemandWorking } from './types';

/** Returns the groups that buy from the trade. */
export function getCustomerGroups(trade: Trade): CustomerGroup[] {
  return CUSTOMER_GROUPS.filter((group) => trade.groupWeights[group] > 0);
}

/** Returns the trade's customers among `people` over its customers at a typical site. */
export function getCustomerRatio(trade: Trade, people: GroupValues): number {
  return getWeightedCustomers(trade, people) / getWeightedCustomers(trade, FITTED.typicalPeople);
}

/** Returns the catchment's people, with those at hospitals scaled by the trade's hospital factor. */
export function getBuyingPeople(
  trade: Trade,
  catchment: Catchment,
  measure: 'people' | 'weightedPeople',
): GroupValues {
  const people = { ...catchment[measure] };
  for (const place of catchment.places.values()) {
    people[place.group] += (getPlaceFactor(trade, place.largest) - 1) * place[measure];
  }
  return people;
}

export function estimateDemand(
  trade: Trade,
  catchment: Catchment,
  spendingIndex: number,
): DemandWorking {
  const populationLift = getCustomerRatio(
    trade,
    getBuyingPeople(trade, catchment, 'weightedPeople'),
  );
  const spendingFactor = spendingIndex ** trade.spendingElasticity;
  const { factor: neighbourFactor, neighbours } = getNeighbourEffect(trade.category, catchment);
  const peopleCount = sumBy(getCustomerGroups(trade), (group) => catchment.weightedPeople[group]);
  return {
    populationLift,
    spendingFactor,
    neighbourFactor,
    lift: populationLift * spendingFactor * neighbourFactor,
    viabilityFactor: Math.min(1, peopleCount / trade.minCatchmentPeople),
    neighbours,
  };
}

export function getDemandScore({ lift, viabilityFactor }: DemandWorking): number {
  return (100 * viabilityFactor * lift) / (1 + lift);
}
