/** Prints the figures of docs/spots-and-franchise.md for the extracts in a data directory. */
import { runWithApi } from './api';
import { printFranchiseReport } from './franchiseReport';
import { listSites } from './sites';
import { printSpotReport } from './spotReport';

runWithApi(async ({ apiUrl }) => {
  const sites = listSites();
  await printSpotReport(apiUrl, sites);
  await printFranchiseReport(apiUrl, sites);
});
