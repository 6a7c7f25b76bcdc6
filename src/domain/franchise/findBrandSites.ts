import { CATALOGUE } from '@/domain/ideas/catalogue';
import type { ScanResult } from '@/domain/scan/types';
import { findBestSpots, type SpotCandidate } from '@/domain/spots/findBestSpots';

import type { RankedBrand } from './rankBrands';
import { isClearOfOutlets } from './territory';

/** Returns the best spots for the brand's trade that lie outside every protected circle. */
export function findBrandSites(
  scan: ScanResult,
  { idea, territory }: RankedBrand,
): SpotCandidate[] {
  if (!idea) return [];
  return findBestSpots(scan, CATALOGUE[idea.id], (position) =>
    isClearOfOutlets(territory, scan, position),
  );
}
