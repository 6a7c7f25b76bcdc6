/** Prints the figures of docs/accuracy.md and docs/spots-and-franchise.md for the extracts and wards in a data directory. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import partition from 'lodash/partition';

import { mapConcurrently, runWithApi } from './api';
import { printFranchiseReport } from './franchiseReport';
import { countKeptIdeas, evaluateSite } from './outcomes';
import { printRankingReport } from './rankingReport';
import { isFitSite, listSites, sampleByRegion } from './sites';
import { fetchDensestScan, printSpeedReport } from './speedReport';
import { printSpotReport } from './spotReport';
import { printMoneyReport, printWalkInReport } from './tradeReport';
import { runPython } from '../scripts/lib/environment';

const MAX_SITES_PER_HELD_OUT_REGION = 6000;
const MAX_SITES_PER_FIT_REGION = 1500;
const MAX_MOVED_PINS_PER_REGION = 200;

function printPopulationReport(dataDirectory: string): void {
  console.log('\n## Population\n');
  if (existsSync(path.join(dataDirectory, 'wards'))) {
    runPython('-m', 'scripts.evaluate_population', dataDirectory);
  } else {
    console.log(`Not measured: ${dataDirectory} has no wards directory.`);
  }
}

runWithApi(async ({ apiUrl, dataDirectory }) => {
  const sites = listSites();
  if (sites.length === 0) throw new Error('The extracts hold no operating shop.');
  const [fitSites, heldOutSites] = partition(sites, isFitSite);
  const sample = [
    ...sampleByRegion(heldOutSites, MAX_SITES_PER_HELD_OUT_REGION),
    ...sampleByRegion(fitSites, MAX_SITES_PER_FIT_REGION),
  ];
  console.error(`Scanning ${sample.length} of ${sites.length} shop sites.`);

  const densestScan = await fetchDensestScan(apiUrl, sites);
  const outcomes = await mapConcurrently(sample, (site) => evaluateSite(apiUrl, site));
  const keptCounts = await mapConcurrently(
    sampleByRegion(outcomes, MAX_MOVED_PINS_PER_REGION),
    async (outcome) => [outcome, await countKeptIdeas(apiUrl, outcome)] as const,
  );

  // These two send requests, so they run before the long computations let the connections time out.
  await printSpotReport(apiUrl, sites);
  await printFranchiseReport(apiUrl, sites);
  printRankingReport(outcomes, new Map(keptCounts));
  printWalkInReport(outcomes);
  printMoneyReport(outcomes);
  printSpeedReport(densestScan);
  printPopulationReport(dataDirectory);
});
