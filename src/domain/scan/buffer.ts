import type { Competitor, Poi, ScanResult } from './types';

/** Returns the shops inside the scan's radius, then those of the buffer around it. */
export function getShopsWithBuffer(scan: ScanResult): Competitor[] {
  return scan.competitors.concat(scan.bufferCompetitors);
}

/** Returns the POIs inside the scan's radius, then those of the buffer around it. */
export function getPoisWithBuffer(scan: ScanResult): Poi[] {
  return scan.pois.concat(scan.bufferPois);
}
