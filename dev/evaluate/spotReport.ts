import groupBy from 'lodash/groupBy';
import intersectionBy from 'lodash/intersectionBy';
import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';

import { getDistanceM } from '@/domain/geo/distance';
import { CATALOGUE, IDEA_IDS } from '@/domain/ideas/catalogue';
import type { ScanResult } from '@/domain/scan/types';
import { findBestSpots, type SpotCandidate } from '@/domain/spots/findBestSpots';
import { measureSites } from '@/domain/spots/sites';
import { formatPercent } from '@/utils/numbers';

import { fetchScan, mapConcurrently } from './api';
import { sampleByRegion, type Site } from './sites';
import { printTable } from './table';

const SCANS_PER_REGION = 20;
const SCAN_RADIUS_M = 1000;
/** Just past the grid ring at 900 m, so that the rim is the outermost 100 m. */
const RIM_START_M = 901;
const MIN_STREET_SHOP_COUNT = 5;
const SATURATED_SCORE = 95;

const getKey = ({ lat, lng }: SpotCandidate): string => `${lat},${lng}`;

/** Returns the mean number of spots that two ideas have in common. */
function getSharedSpotCount(spotsByIdea: SpotCandidate[][]): number {
  return mean(
    spotsByIdea.flatMap((spots, index) =>
      spotsByIdea.slice(0, index).map((others) => intersectionBy(spots, others, getKey).length),
    ),
  );
}

/** Returns the report's figures, in column order. */
function measureScan(scan: ScanResult): number[] {
  const spotsByIdea = IDEA_IDS.map((id) => findBestSpots(scan, CATALOGUE[id]));
  const getShare = (isCounted: (spot: SpotCandidate) => boolean): number =>
    meanBy(spotsByIdea.flat(), (spot) => Number(isCounted(spot)));
  const candidates = measureSites(scan, CATALOGUE[IDEA_IDS[0]]);
  return [
    getSharedSpotCount(spotsByIdea),
    getShare(({ activity }) => activity >= MIN_STREET_SHOP_COUNT),
    getShare((spot) => getDistanceM(scan, spot) > RIM_START_M),
    meanBy(candidates, ({ x, y }) => Number(Math.hypot(x, y) > RIM_START_M)),
    getShare(({ factors }) => Object.values(factors).every((score) => score >= SATURATED_SCORE)),
  ];
}

/** Finds every idea's spots in scans around a sample of each region's shops. */
export async function printSpotReport(apiUrl: string, sites: Site[]): Promise<void> {
  const scans = await mapConcurrently(sampleByRegion(sites, SCANS_PER_REGION), async (site) => ({
    region: site.region,
    figures: measureScan(await fetchScan(apiUrl, site, SCAN_RADIUS_M)),
  }));
  const rows = Object.entries({ ...groupBy(scans, 'region'), All: scans }).map(
    ([region, group]) => {
      const [sharedCount, ...shares] = group[0].figures.map((_, index) =>
        meanBy(group, ({ figures }) => figures[index]),
      );
      return [region, group.length, sharedCount.toFixed(1), ...shares.map(formatPercent)];
    },
  );
  printTable(
    'Best spots',
    [
      'Extract',
      'Scans',
      'Spots shared by two ideas',
      `Among ${MIN_STREET_SHOP_COUNT} shops or more`,
      'Spots at the rim',
      'Candidates at the rim',
      `All sub-scores ${SATURATED_SCORE} or more`,
    ],
    rows,
  );
}
