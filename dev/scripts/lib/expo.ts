import type { ChildProcess } from 'node:child_process';
import path from 'node:path';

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

  const html = await (await fetch(appUrl)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  const bundle = await fetch(new URL(bundlePath, appUrl));
  if (!bundle.ok) exitWithError(`The preview did not build: ${await bundle.text()}`);
  await bundle.arrayBuffer();
  return appUrl;
}
