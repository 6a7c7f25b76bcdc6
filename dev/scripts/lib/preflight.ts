import { createServer } from 'node:net';

import { exitWithError } from './environment';

/** Mirrors `engines.node` in package.json. */
export function isNodeSupported(version: string): boolean {
  const [major, minor] = version.split('.').map(Number);
  return (major === 22 && minor >= 13) || (major === 24 && minor >= 3) || major > 24;
}

export function checkNodeVersion(): void {
  if (isNodeSupported(process.versions.node)) return;
  exitWithError(`Node ${process.versions.node} is not supported. Install Node 22.13+ or 24.3+.`);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

/** Returns the port in the environment variable `name`, or exits if it is invalid or taken. */
export async function getFreePort(name: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    exitWithError(`${name}=${process.env[name]} is not a port. Use a number from 1 to 65535.`);
  }
  if (!(await isPortFree(port))) {
    exitWithError(`Port ${port} is in use. Stop the program that uses it, or set ${name}.`);
  }
  return port;
}
