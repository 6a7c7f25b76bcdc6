/** Serves the API, on sample data, and the browser preview for the browser tests. */
import { loadEnvironment } from './lib/environment';
import { startPreview } from './lib/expo';
import { checkNodeVersion, getFreePort } from './lib/preflight';
import { startTemporaryApi } from './lib/server';

async function servePreview(): Promise<void> {
  checkNodeVersion();
  loadEnvironment();
  const apiPort = await getFreePort('E2E_API_PORT', 8100);
  const appPort = await getFreePort('E2E_APP_PORT', 8181);
  const [appUrl] = await Promise.all([
    startPreview(appPort, apiPort),
    startTemporaryApi(apiPort, {}),
  ]);
  console.log(`Preview ready at ${appUrl}`);
}

void servePreview();
