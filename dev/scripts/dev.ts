/** `npm run dev`: prepares the database, then runs the API and Expo until either stops. */
import { loadEnvironment } from './lib/environment';
import { startExpo } from './lib/expo';
import { checkNodeVersion, getFreePort } from './lib/preflight';
import { prepareDatabase, startApi } from './lib/server';

async function startDevelopment(): Promise<void> {
  checkNodeVersion();
  loadEnvironment();
  const apiPort = await getFreePort('API_PORT', 8000);
  const appPort = await getFreePort('APP_PORT', 8081);

  const osmExtract = process.env.OSM_EXTRACT;
  prepareDatabase({
    osmExtracts: osmExtract ? [osmExtract] : [],
    populationGrid: process.env.POPULATION_GRID,
  });

  // A phone on the same network connects to this machine's address, so listen on all interfaces.
  const api = await startApi(apiPort, ['--host=0.0.0.0', '--reload', '--reload-dir=mauka']);
  console.log(`API: http://localhost:${apiPort}/docs  Preview: http://localhost:${appPort}`);
  const expo = startExpo(['start', `--port=${appPort}`, ...process.argv.slice(2)], apiPort);
  for (const child of [api, expo]) child.once('exit', (status) => process.exit(status ?? 0));
}

void startDevelopment();
