import type { Category } from '@/domain/scan/types';

import type { Catchment, Tally } from './catchment';
import { FITTED } from './parameters';
import type { NeighbourCount, NeighbourKind } from './types';

const PRIOR_WEIGHT = 2;
const MIN_LISTED_CONTRIBUTION = 0.03;

export interface NeighbourEffect {
  factor: number;
  /** The kinds that raise `factor`, strongest first. */
  neighbours: NeighbourCount[];
}

export function getNeighbourEffect(category: Category, catchment: Catchment): NeighbourEffect {
  const tallies = new Map<NeighbourKind, Tally>([...catchment.shops, ...catchment.places]);
  const total = catchment.allShops.weight - (catchment.shops.get(category)?.weight ?? 0);
  let sum = 0;
  const listed: (NeighbourCount & { contribution: number })[] = [];
  for (const [key, exponent] of Object.entries(FITTED.neighbourWeights[category] ?? {})) {
    const kind = key as NeighbourKind;
    const tally = tallies.get(kind);
    const signal = Math.log(
      ((tally?.weight ?? 0) + PRIOR_WEIGHT) /
        (total * (FITTED.usualShares[kind] ?? 0) + PRIOR_WEIGHT),
    );
    const contribution = exponent * signal;
    sum += contribution;
    if (tally && exponent > 0 && contribution >= MIN_LISTED_CONTRIBUTION) {
      listed.push({ kind, count: tally.count, contribution });
    }
  }
  return {
    factor: Math.exp(sum),
    neighbours: listed
      .sort((a, b) => b.contribution - a.contribution)
      .map(({ kind, count }) => ({ kind, count })),
  };
}
