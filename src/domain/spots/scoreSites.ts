import type { Trade } from '@/domain/ideas/catalogue';
import { NEUTRAL_SCORE } from '@/domain/ideas/competition';
import { FITTED } from '@/domain/ideas/parameters';
import { getWeightedCustomers } from '@/domain/ideas/people';
import { hasFewBusinesses } from '@/domain/scan/mappingLevel';
import type { ScanResult } from '@/domain/scan/types';

import type { Site } from './sites';

export const SPOT_FACTORS = ['activity', 'competitorDistance', 'customers'] as const;

export type SpotFactor = (typeof SPOT_FACTORS)[number];

export const SPOT_FACTOR_WEIGHTS: Record<SpotFactor, number> = {
  activity: 0.4,
  competitorDistance: 0.2,
  customers: 0.4,
};
/** A competitor this far away takes no more customers than a farther one. */
export const FULL_SCORE_COMPETITOR_DISTANCE_M = 500;

/** The activity that scores 100 at the least, so that three village shops are not a market. */
const MIN_FULL_SCORE_ACTIVITY = 10;

export interface ScoredSite {
  site: Site;
  /** Each from 0 to 100. */
  factors: Record<SpotFactor, number>;
  score: number;
}

/**
 * Scores activity and customers against the scan's best site, so that they separate the sites of
 * a dense area as well as those of a sparse one.
 */
export function scoreSites(scan: ScanResult, trade: Trade, sites: readonly Site[]): ScoredSite[] {
  let fullActivity = MIN_FULL_SCORE_ACTIVITY;
  let fullCustomers = getWeightedCustomers(trade, FITTED.typicalPeople);
  for (const site of sites) {
    fullActivity = Math.max(fullActivity, site.activity);
    fullCustomers = Math.max(fullCustomers, site.weightedCustomers);
  }
  // Where few businesses are mapped, a missing competitor is probably an unmapped one.
  const maxCompetitorScore = hasFewBusinesses(scan) ? NEUTRAL_SCORE : 100;

  return sites.map((site) => {
    // The square root keeps one mall or market from flattening every other shopping street.
    const activity = 100 * Math.sqrt(site.activity / fullActivity);
    const competitorDistance = Math.min(
      maxCompetitorScore,
      (100 * site.competitorDistM) / FULL_SCORE_COMPETITOR_DISTANCE_M,
    );
    const customers = 100 * (site.weightedCustomers / fullCustomers);
    const score =
      SPOT_FACTOR_WEIGHTS.activity * activity +
      SPOT_FACTOR_WEIGHTS.competitorDistance * competitorDistance +
      SPOT_FACTOR_WEIGHTS.customers * customers;
    return { site, factors: { activity, competitorDistance, customers }, score };
  });
}
