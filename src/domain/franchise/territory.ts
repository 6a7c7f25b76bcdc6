import sortBy from 'lodash/sortBy';

import { getDistanceM, type LatLng } from '@/domain/geo/distance';

import type { FranchiseBrand, Outlet, OutletSweep } from './types';

export const SWEEP_RADIUS_M = 10_000;

/** `noMapData` replaces `free` where no outlet could have been found. */
export type Verdict = 'free' | 'overlaps' | 'unknownRadius' | 'noMapData';

export interface Territory {
  verdict: Verdict;
  /** The quoted radius if there is one, else the published one. */
  radiusM: number | null;
  isRadiusQuoted: boolean;
  /** The brand's outlets in the sweep, nearest first. */
  outlets: Outlet[];
  /** The outlets whose protected circle holds the pin. */
  overlapCount: number;
}

function getVerdict(radiusM: number | null, overlapCount: number, sweep: OutletSweep): Verdict {
  if (radiusM === null) return 'unknownRadius';
  if (overlapCount > 0) return 'overlaps';
  return sweep.mapDataDate === null ? 'noMapData' : 'free';
}

export function isProtectedBy(outlet: Outlet, radiusM: number | null): boolean {
  return radiusM !== null && outlet.distanceM <= radiusM;
}

export function checkTerritory(
  brand: FranchiseBrand,
  sweep: OutletSweep,
  quotedRadiusM?: number,
): Territory {
  const radiusM = quotedRadiusM ?? brand.protectedRadiusM;
  const outlets = sortBy(
    sweep.outlets.filter(({ brandId }) => brandId === brand.id),
    'distanceM',
  );
  const overlapCount = outlets.filter((outlet) => isProtectedBy(outlet, radiusM)).length;
  return {
    verdict: getVerdict(radiusM, overlapCount, sweep),
    radiusM,
    isRadiusQuoted: quotedRadiusM !== undefined,
    outlets,
    overlapCount,
  };
}

/**
 * True when `position` is outside every protected circle. A position that an outlet beyond the
 * sweep around `pin` could protect is not clear.
 */
export function isClearOfOutlets(
  { radiusM, outlets }: Pick<Territory, 'radiusM' | 'outlets'>,
  pin: LatLng,
  position: LatLng,
): boolean {
  if (radiusM === null) return true;
  return (
    getDistanceM(pin, position) + radiusM <= SWEEP_RADIUS_M &&
    outlets.every((outlet) => getDistanceM(position, outlet) > radiusM)
  );
}
