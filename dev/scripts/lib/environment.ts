import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const DEFAULT_DATABASE_URL = 'postgresql:///mauka';

/** Prints `message` as one line and exits with status 1. */
export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function readEnvFile(envPath: string): NodeJS.Dict<string> {
  // TextDecoder drops the byte order mark that Windows editors write.
  return parseEnv(new TextDecoder().decode(readFileSync(envPath)));
}

/** Loads `.env` into `process.env` without overriding it, and defaults `DATABASE_URL`. */
export function loadEnvironment(): void {
  const envPath = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(envPath)) Object.assign(process.env, { ...readEnvFile(envPath), ...process.env });
  process.env.DATABASE_URL ||= DEFAULT_DATABASE_URL;
}

/** Returns the interpreter of the server's virtual environment, or exits if there is none. */
export function getPythonPath(): string {
  const executable = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', executable);
  if (!existsSync(pythonPath)) {
    exitWithError(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
  return pythonPath;
}

/** Runs the server's Python, and exits with its status if it fails. */
export function runPython(...args: string[]): void {
  const { status } = spawnSync(getPythonPath(), args, { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
