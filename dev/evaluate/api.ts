import { globSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import chunk from 'lodash/chunk';

import type { LatLng } from '@/domain/geo/distance';
import type { RadiusM, ScanResult } from '@/domain/scan/types';

import type { Site } from './sites';
import { exitWithError, loadEnvironment } from '../scripts/lib/environment';
import { getFreePort } from '../scripts/lib/preflight';
import { startTemporaryApi } from '../scripts/lib/server';

const DEFAULT_PORT = 8030;
const API_WORKER_COUNT = 3;
const CONCURRENT_REQUEST_COUNT = 12;
const USAGE = 'Arguments: DATA_DIRECTORY [--api-url URL]';

export interface Evaluation {
  dataDirectory: string;
  apiUrl: string;
}

function readArguments(): { dataDirectory: string; apiUrl?: string } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'api-url': { type: 'string' } },
  });
  if (positionals.length !== 1) exitWithError(USAGE);
  return { dataDirectory: path.resolve(positionals[0]), apiUrl: values['api-url'] };
}

/** Starts the server on the extracts in DATA_DIRECTORY/osm, unless `--api-url` names one. */
async function startEvaluation(): Promise<Evaluation> {
  const { dataDirectory, apiUrl } = readArguments();
  loadEnvironment();
  if (apiUrl) return { dataDirectory, apiUrl };

  const osmDirectory = path.join(dataDirectory, 'osm');
  const osmExtracts = globSync('*.{osm,pbf}', { cwd: osmDirectory })
    .sort()
    .map((name) => path.join(osmDirectory, name));
  if (osmExtracts.length === 0) exitWithError(`${osmDirectory} holds no .osm or .osm.pbf file.`);
  // uvicorn reads its worker count from this variable.
  process.env.WEB_CONCURRENCY = String(API_WORKER_COUNT);
  const port = await getFreePort('EVALUATION_PORT', DEFAULT_PORT);
  return { dataDirectory, apiUrl: await startTemporaryApi(port, { osmExtracts }) };
}

/** Calls `run` with a running server, then exits, which stops the server. */
export function runWithApi(run: (evaluation: Evaluation) => Promise<void>): void {
  startEvaluation()
    .then(run)
    .then(
      () => process.exit(0),
      (error: Error) => exitWithError(error.message),
    );
}

export async function fetchScan(
  apiUrl: string,
  { lat, lng }: LatLng,
  radiusM: RadiusM,
): Promise<ScanResult> {
  const response = await fetch(`${apiUrl}/scan`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Accept-Encoding': 'identity' },
    body: JSON.stringify({ lat, lng, radiusM }),
  });
  if (!response.ok) throw new Error(`POST /scan at ${lat}, ${lng} returned ${response.status}.`);
  return response.json();
}

/** Scans at `site` as if its own shop had not opened yet. */
export async function scanSite(apiUrl: string, site: Site, radiusM: RadiusM): Promise<ScanResult> {
  const scan = await fetchScan(apiUrl, site, radiusM);
  return { ...scan, competitors: scan.competitors.filter(({ placeId }) => placeId !== site.id) };
}

/** Maps `items` a few at a time, so that the server works while this process ranks. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  transform: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, CONCURRENT_REQUEST_COUNT)) {
    results.push(...(await Promise.all(batch.map(transform))));
  }
  return results;
}
