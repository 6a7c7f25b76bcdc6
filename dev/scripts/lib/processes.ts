import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { exitWithError } from './environment';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;

const children = new Set<ChildProcess>();

process.on('exit', () => children.forEach((child) => child.kill()));
// Without a handler, a signal ends the process without the exit event.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

/** Starts a process that is stopped when this script exits. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, options);
  children.add(child);
  child.once('exit', () => children.delete(child));
  return child;
}

/** Resolves once `child` answers at `url`; exits if it stops or times out first. */
export async function waitUntilListening(child: ChildProcess, url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (children.has(child) && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  exitWithError(`${url} did not start. See the messages above.`);
}
