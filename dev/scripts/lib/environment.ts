import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const DEFAULT_DATABASE_URL = 'postgresql:///mauka';

/** Prints `message` as one line and exits with status 1. */
export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Loads `.env` into `process.env` without overriding it, and defaults `DATABASE_URL`. */
export function loadEnvironment(): void {
  const envPath = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(envPath)) process.loadEnvFile(envPath);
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
