import type { ScanResult } from './types';

/** Below this many mapped businesses, a scan shows the notice and all its ideas are low. */
export const MIN_MAPPED_BUSINESSES = 10;

// Indian towns have an estimated 300 shops per 10,000 residents, so even `good` misses many.
const WELL_MAPPED_PER_10K_RESIDENTS = 90;
const PARTLY_MAPPED_PER_10K_RESIDENTS = 25;
const MIN_WELL_MAPPED_BUSINESSES = 50;

/** `few` is the low-confidence state: under `MIN_MAPPED_BUSINESSES`. */
export type MappingLevel = 'few' | 'thin' | 'partial' | 'good';

export function hasFewBusinesses(scan: Pick<ScanResult, 'competitors'>): boolean {
  return scan.competitors.length < MIN_MAPPED_BUSINESSES;
}

/** Rates the map's coverage of a scan by its mapped businesses per resident. */
export function getMappingLevel(
  scan: Pick<ScanResult, 'competitors' | 'demographics'>,
): MappingLevel {
  if (hasFewBusinesses(scan)) return 'few';
  const businessCount = scan.competitors.length;
  const per10kResidents = (10_000 * businessCount) / Math.max(1, scan.demographics.population);
  if (per10kResidents < PARTLY_MAPPED_PER_10K_RESIDENTS) return 'thin';
  return per10kResidents >= WELL_MAPPED_PER_10K_RESIDENTS &&
    businessCount >= MIN_WELL_MAPPED_BUSINESSES
    ? 'good'
    : 'partial';
}
