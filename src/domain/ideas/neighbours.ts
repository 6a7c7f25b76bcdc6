import clamp from 'lodash/clamp';

import { CATEGORIES } from '@/domain/scan/sectors';
import type { Category } from '@/domain/scan/types';

import type { Catchment } from './catchment';
import { COMPLEMENTS } from './complements';
import { FITTED } from './parameters';
import { type NeighbourCount, type NeighbourKind, PLACE_CLASSES } from './types';

export const NEIGHBOUR_KINDS: readonly NeighbourKind[] = [...CATEGORIES, ...PLACE_CLASSES];

/** Added to the mapped and the usual weight, so that an unmapped street gives a signal of 0. */
const PRIOR_WEIGHT = 1;
const MIN_NEIGHBOUR_FACTOR = 0.15;
const MAX_NEIGHBOUR_FACTOR = 6;
/** A kind is listed when it raises the factor by about this share. */
const MIN_LISTED_CONTRIBUTION = 0.05;

interface NeighbourEffect {
  factor: number;
  /** The complements that raise `factor`, strongest first. */
  neighbours: NeighbourCount[];
}

/**
 * Returns the logarithm of the weight of `kind` near the pin over its usual weight among this many
 * shops. The shops of `category` are left out, so rivals never change the category's demand.
 */
export function getNeighbourSignal(
  { neighbours, allShops }: Catchment,
  category: Category,
  kind: NeighbourKind,
  usualShare: number,
): number {
  const otherShopsWeight = allShops.weight - (neighbours.get(category)?.weight ?? 0);
  const weight = neighbours.get(kind)?.weight ?? 0;
  return Math.log((weight + PRIOR_WEIGHT) / (otherShopsWeight * usualShare + PRIOR_WEIGHT));
}

export function getNeighbourEffect(category: Category, catchment: Catchment): NeighbourEffect {
  const exponents = FITTED.neighbourExponents[category] ?? {};
  const listed: (NeighbourCount & { contribution: number })[] = [];
  let logFactor = 0;
  for (const kind of NEIGHBOUR_KINDS) {
    const exponent = exponents[kind];
    if (exponent === undefined) continue;
    const usualShare = FITTED.usualShares[kind] ?? 0;
    const contribution = exponent * getNeighbourSignal(catchment, category, kind, usualShare);
    logFactor += contribution;
    if (contribution >= MIN_LISTED_CONTRIBUTION && COMPLEMENTS[category]?.includes(kind)) {
      listed.push({ kind, count: catchment.neighbours.get(kind)?.count ?? 0, contribution });
    }
  }
  return {
    factor: clamp(Math.exp(logFactor), MIN_NEIGHBOUR_FACTOR, MAX_NEIGHBOUR_FACTOR),
    neighbours: listed
      .sort((a, b) => b.contribution - a.contribution)
      .map(({ kind, count }) => ({ kind, count })),
  };
}
