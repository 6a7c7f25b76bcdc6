import clamp from 'lodash/clamp';

import { getMiddle } from '@/domain/range';

import { getMaxWalkIns, getTypicalWalkIns, type Trade } from './catalogue';
import type { Catchment } from './catchment';
import { getGapScore, measureGap } from './competition';
import { getBuyingPeople, getCustomerGroups, getCustomerRatio } from './demand';
import { FITTED } from './parameters';
import { getWeightedCustomers } from './people';
import type { DemandWorking, GroupEstimate, Idea, WalkInWorking } from './types';

/** The walk-in range is the expected count plus or minus this share. */
export const WALK_IN_SPREAD = 0.3;

// A larger crowd has more rivals, mapped or not, so each shop captures a smaller share of it.
const DENSITY_EXPONENT = -0.5;
const MIN_DENSITY_FACTOR = 0.25;
const MAX_DENSITY_FACTOR = 2;
const MIN_COMPETITION_FACTOR = 0.5;
// Spending and neighbours attract rivals as well as customers.
const DAMPING_EXPONENT = 0.2;

type WalkInEstimate = Pick<Idea, 'customerGroups' | 'walkInsMin' | 'walkInsMax'> & {
  working: WalkInWorking;
};

function getWorking(trade: Trade, catchment: Catchment, demand: DemandWorking): WalkInWorking {
  const typical = getTypicalWalkIns(trade);
  const maxWalkIns = getMaxWalkIns(trade);
  const crowdRatio = getCustomerRatio(trade, getBuyingPeople(trade, catchment, 'people'));
  const nearbyGap = measureGap(
    trade.category,
    catchment.neighbours.get(trade.category)?.count ?? 0,
    catchment.allShops.count,
  );
  const densityFactor = clamp(
    crowdRatio ** DENSITY_EXPONENT,
    MIN_DENSITY_FACTOR,
    MAX_DENSITY_FACTOR,
  );
  const competitionFactor = MIN_COMPETITION_FACTOR + getGapScore(nearbyGap) / 100;
  const spendingFactor = demand.spendingFactor ** DAMPING_EXPONENT;
  const neighbourFactor = demand.neighbourFactor ** DAMPING_EXPONENT;

  const unlimited =
    getMiddle(getTypicalWalkIns(trade)) *
    crowdRatio *
    densityFactor *
    competitionFactor *
    spendingFactor *
    neighbourFactor;
  // The top of the range, not its middle, must stay within what one shop can serve.
  const ceilingFactor = Math.min(1, maxWalkIns / (1 + WALK_IN_SPREAD) / unlimited);
  return {
    expected: unlimited * ceilingFactor,
    typical,
    crowdRatio,
    densityFactor,
    competitionFactor,
    nearbyGap,
    spendingFactor,
    neighbourFactor,
    ceilingFactor,
    maxWalkIns,
  };
}

function splitByGroup(trade: Trade, catchment: Catchment, working: WalkInWorking): GroupEstimate[] {
  const walkInsPerCustomer =
    getMiddle(getTypicalWalkIns(trade)) / getWeightedCustomers(trade, FITTED.typicalPeople);
  const localFactor =
    working.densityFactor *
    working.competitionFactor *
    working.spendingFactor *
    working.neighbourFactor *
    working.ceilingFactor;
  const buyingPeople = getBuyingPeople(trade, catchment, 'people');
  return getCustomerGroups(trade)
    .map((group) => {
      const people = catchment.people[group];
      const hospitalAdjustment = people > 0 ? buyingPeople[group] / people : 1;
      const baseCaptureRate = trade.groupWeights[group] * hospitalAdjustment * walkInsPerCustomer;
      const captureRate = baseCaptureRate * localFactor;
      const poiIds = catchment.poiIds[group];
      return { group, poiIds, people, baseCaptureRate, captureRate, walkIns: people * captureRate };
    })
    .sort((a, b) => b.walkIns - a.walkIns);
}

export function estimateWalkIns(
  trade: Trade,
  catchment: Catchment,
  demand: DemandWorking,
): WalkInEstimate {
  const working = getWorking(trade, catchment, demand);
  return {
    customerGroups: splitByGroup(trade, catchment, working),
    walkInsMin: Math.round(working.expected * (1 - WALK_IN_SPREAD)),
    walkInsMax: Math.round(working.expected * (1 + WALK_IN_SPREAD)),
    working,
  };
}
