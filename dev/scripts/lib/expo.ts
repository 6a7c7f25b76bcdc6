import type { ChildProcess } from 'node:child_process';
import path from 'node:path';

import { create } from 'axios';

import { exitWithError, PROJECT_DIRECTORY } from './environment';
import { startProcess, waitUntilListening } from './processes';

export interface Ports {
  appPort: number;
  apiPort: number;
}

/** Starts Expo on the dev entry point. */
export function startExpo({ appPort, apiPort }: Ports, expoArgs: string[]): ChildProcess {
  return startProcess(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', `--port=${appPort}`, ...expoArgs],
    {
      // NativeWind reads the app config of the working directory, which must not be the release's.
      cwd: path.join(PROJECT_DIRECTORY, 'dev'),
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    },
  );
}

/** Serves the browser preview as a production bundle, and returns its URL once it is built. */
export async function startPreview(ports: Ports): Promise<string> {
  Object.assign(process.env, { CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' });
  const appUrl = `http://localhost:${ports.appPort}`;
  // Metro caches the inlined EXPO_PUBLIC_API_PORT of a production bundle.
  await waitUntilListening(startExpo(ports, ['--no-dev', '--minify', '--clear']), appUrl);

  // A cold build can outlast the fixed five-minute timeout of fetch; axios has none.
  const client = create({ baseURL: appUrl, proxy: false, validateStatus: null });
  const { data: html } = await client.get<string>('/');
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  const bundle = await client.get<unknown>(bundlePath);
  if (bundle.status !== 200)
    exitWithError(`The preview did not build: ${JSON.stringify(bundle.data)}`);
  return appUrl;
}
