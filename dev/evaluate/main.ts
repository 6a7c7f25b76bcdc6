/** Prints the figures of docs/accuracy.md for the extracts and wards in a data directory. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import { mapConcurrently, runWithApi } from './api';
import { countKeptIdeas, evaluateSite } from './outcomes';
import { printRankingReport } from './rankingReport';
import { listSites, sampleByRegion } from './sites';
import { printSpeedReport } from './speedReport';
import { printMoneyReport, printWalkInReport } from './tradeReport';
import { runPython } from '../scripts/lib/environment';

const MAX_SITES_PER_REGION = 2000;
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
  const sample = sampleByRegion(sites, MAX_SITES_PER_REGION);
  console.error(`Scanning ${sample.length} of ${sites.length} shop sites.`);

  const outcomes = await mapConcurrently(sample, (site) => evaluateSite(apiUrl, site));
  const keptCounts = await mapConcurrently(
    sampleByRegion(outcomes, MAX_MOVED_PINS_PER_REGION),
    async (outcome) => [outcome, await countKeptIdeas(apiUrl, outcome)] as const,
  );

  printRankingReport(outcomes, new Map(keptCounts));
  printWalkInReport(outcomes);
  printMoneyReport(outcomes);
  await printSpeedReport(apiUrl, sites);
  printPopulationReport(dataDirectory);
});
