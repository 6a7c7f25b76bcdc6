import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { createProjection } from '@/domain/geo/distance';
import type { ScanResult } from '@/domain/scan/types';

import { fetchScan } from './api';
import type { Site } from './sites';
import { printTable } from './table';
import { runJitless } from '../bench/measurement';
import { PROJECT_DIRECTORY } from '../scripts/lib/environment';

const RADIUS_M = 3000;
const CANDIDATE_COUNT = 500;
const SCAN_PATH = path.join(PROJECT_DIRECTORY, '.cache', 'evaluation-scan.json');
const BENCHMARK_PATH = path.join(PROJECT_DIRECTORY, 'dev', 'bench', 'rankIdeas.ts');

function countSitesAround(centre: Site, sites: Site[]): number {
  const { getDistanceM } = createProjection(centre);
  return sumBy(sites, (site) => Number(getDistanceM(site) <= RADIUS_M));
}

/** Returns the 3 km scan with the most shops among a random sample of sites. */
export function fetchDensestScan(apiUrl: string, sites: Site[]): Promise<ScanResult> {
  const densestSite = maxBy(sites.slice(0, CANDIDATE_COUNT), (site) =>
    countSitesAround(site, sites),
  );
  return fetchScan(apiUrl, densestSite ?? sites[0], RADIUS_M);
}

export function printSpeedReport(scan: ScanResult): void {
  mkdirSync(path.dirname(SCAN_PATH), { recursive: true });
  writeFileSync(SCAN_PATH, JSON.stringify(scan));
  const [{ work, result }] = runJitless(BENCHMARK_PATH, 'measureRankIdeas', SCAN_PATH);
  printTable(
    'Speed',
    ['Work', 'Scan', 'Shops', 'POIs', 'Median time'],
    [[work, scan.address, scan.competitors.length, scan.pois.length, result]],
  );
}
