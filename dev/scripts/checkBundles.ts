/** Fails if the source maps of an `expo export` list a file from dev/ or src/testing/. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithError } from './lib/environment';

const PLATFORM_COUNT = 2;
const DEV_SOURCE_PATTERN = /(^|\/)(dev|src\/testing)\//;

const [outputDirectory] = process.argv.slice(2);
const mapNames = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter(
  (name) => name.endsWith('.map'),
);
if (mapNames.length !== PLATFORM_COUNT) {
  exitWithError(`Expected ${PLATFORM_COUNT} source maps, found ${mapNames.length}.`);
}

for (const name of mapNames) {
  const sourceMap = readFileSync(path.join(outputDirectory, name), 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  const devSources = projectSources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) exitWithError(`${name} includes ${devSources.join(', ')}.`);
  console.log(`${name}: ${projectSources.length} project files, none from dev/.`);
}
