import sumBy from 'lodash/sumBy';

import type { Factor } from './types';

export const FACTORS: readonly Factor[] = ['demand', 'gap', 'weakness', 'budgetFit'];

export const FACTOR_WEIGHTS: Record<Factor, number> = {
  demand: 0.35,
  gap: 0.25,
  weakness: 0.2,
  budgetFit: 0.2,
};

/** Returns the unrounded score, from 0 to 100. */
export function getScore(factors: Record<Factor, number>): number {
  return sumBy(FACTORS, (factor) => FACTOR_WEIGHTS[factor] * factors[factor]);
}
