import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { getPythonPath, PROJECT_DIRECTORY, runPython, SERVER_DIRECTORY } from './environment';
import { startProcess, waitUntilListening } from './processes';
import { writeSampleMap } from '../../sampleData';

const SAMPLE_MAP_PATH = path.join(PROJECT_DIRECTORY, '.cache', 'sample.osm');
const UNLIMITED_REQUEST_RATE = '10000000';

/** Makes a relative path absolute, because the server's commands run in `server/`. */
function resolveSource(source: string): string {
  return /^https?:\/\//.test(source) ? source : path.resolve(source);
}

export interface DataSources {
  /** OSM files or URLs. Without any, a database with no real import gets the sample map. */
  osmExtracts?: string[];
  populationGrid?: string;
}

/** Creates, migrates and loads the `DATABASE_URL` database, skipping what is already loaded. */
export function prepareDatabase({ osmExtracts = [], populationGrid }: DataSources): void {
  runPython('-m', 'mauka', 'migrate');
  runPython('-m', 'mauka', 'seed-reference-data');
  if (populationGrid) {
    runPython(
      '-m',
      'mauka',
      'import-population',
      '--skip-unchanged',
      resolveSource(populationGrid),
    );
  }
  if (osmExtracts.length > 0) {
    runPython('-m', 'mauka', 'import-osm', '--skip-unchanged', ...osmExtracts.map(resolveSource));
  } else {
    mkdirSync(path.dirname(SAMPLE_MAP_PATH), { recursive: true });
    writeSampleMap(SAMPLE_MAP_PATH);
    runPython('-m', 'mauka', 'import-osm', '--skip-unchanged', '--sample', SAMPLE_MAP_PATH);
  }
}

export async function startApi(port: number, uvicornArgs: string[] = []): Promise<ChildProcess> {
  const api = startProcess(
    getPythonPath(),
    ['-m', 'uvicorn', 'mauka.main:app', `--port=${port}`, '--log-level=warning', ...uvicornArgs],
    { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  await waitUntilListening(api, `http://127.0.0.1:${port}/health`);
  return api;
}

/** Returns the URL of a new database, which is dropped when this script exits. */
async function createTemporaryDatabase(): Promise<string> {
  const holder = spawn(getPythonPath(), ['-m', 'scripts.hold_temporary_database'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
    // Its own process group keeps it alive through Ctrl-C, long enough to drop the database.
    detached: true,
  });
  holder.once('exit', () => process.exit(1));
  const [output] = await once(holder.stdout, 'data');
  return String(output).trim();
}

/**
 * Starts the API on a temporary database loaded from `sources`, and returns its URL. The script
 * must end with `process.exit`, which stops the API and drops the database.
 */
export async function startTemporaryApi(port: number, sources: DataSources): Promise<string> {
  process.env.DATABASE_URL = await createTemporaryDatabase();
  process.env.RATE_LIMIT_PER_MINUTE = UNLIMITED_REQUEST_RATE;
  prepareDatabase(sources);
  await startApi(port);
  return `http://127.0.0.1:${port}`;
}
