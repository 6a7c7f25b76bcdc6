import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { exitWithError, PROJECT_DIRECTORY } from './environment';
import { startProcess } from './processes';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

/** Runs the Expo CLI on the dev project, whose entry points call the API on `apiPort`. */
export function startExpo(args: string[], apiPort: number): ChildProcess {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    // NativeWind reads the app and Tailwind configs from the working directory.
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
  });
}

/** Builds the browser preview as a production bundle, serves it and returns its URL. */
export async function startPreview(appPort: number, apiPort: number): Promise<string> {
  const [status] = await once(startExpo(['export', '--platform=web'], apiPort), 'exit');
  if (status !== 0) exitWithError('The preview did not build. See the messages above.');

  const server = createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(appPort, 'localhost'), 'listening');
  return `http://localhost:${appPort}`;
}
