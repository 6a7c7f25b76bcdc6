import type { Category } from '@/domain/scan/types';

import type { GroupValues } from './catalogue';
import fitted from './fitted.json';
import type { NeighbourKind } from './types';

export type NeighbourValues = Partial<Record<NeighbourKind, number>>;

export interface FittedParameters {
  /** The people of each group within 500 m of a typical Indian shop site. */
  typicalPeople: GroupValues;
  /** The share of closed shops among those that are surveyed or closed. */
  usualClosedShare: number;
  /** A category's share of mapped shops, or a place class's neighbour weight over that of shops. */
  usualShares: NeighbourValues;
  /** For each category, the exponent of each neighbour signal in its neighbour factor. */
  neighbourExponents: Partial<Record<Category, NeighbourValues>>;
}

/** Written by `dev/evaluate/fit.ts`. */
export const FITTED: FittedParameters = fitted;
