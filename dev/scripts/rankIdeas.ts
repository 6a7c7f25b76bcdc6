/** Prints the ranked ideas of each saved `POST /scan` response as one line of JSON. */
import { readFileSync } from 'node:fs';

import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { rankIdeas } from '@/domain/ideas/rankIdeas';
import type { ScanResult } from '@/domain/scan/types';
import { t } from '@/services/i18n';
import { headerSchema, TABLE_SCHEMAS } from '@/services/storage/scanSchema';
import { describeReason } from '@/utils/describeReason';
import { formatHours } from '@/utils/format';

import { exitWithError } from './lib/environment';

const scanSchema = headerSchema.extend(mapValues(TABLE_SCHEMAS, (row) => z.array(row)));

function readScan(scanPath: string): ScanResult {
  // TextDecoder drops the byte order mark that Windows editors write.
  const scan = JSON.parse(new TextDecoder().decode(readFileSync(scanPath)));
  const { error } = scanSchema.safeParse(scan);
  if (!error) return scan;
  const [{ path, message }] = error.issues;
  throw new Error(`not a ScanResult (${path.join('.') || 'top level'}: ${message})`);
}

function formatIdeas(scan: ScanResult): string {
  const ideas = rankIdeas(scan).map((idea) => ({
    name: t(`ideaNames.${idea.id}`),
    ...idea,
    reason: describeReason(idea),
    hours: formatHours(idea.hours),
    working: { ...idea.working, hours: idea.hours },
  }));
  return JSON.stringify(ideas);
}

const scanPaths = process.argv.slice(2);
if (scanPaths.length === 0) exitWithError('Usage: npm run --silent rank-ideas -- SCAN.json...');

// Every file is read before any is printed, so that line N always belongs to file N.
const scans = scanPaths.map((scanPath) => {
  try {
    return readScan(scanPath);
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    return exitWithError(`${scanPath}: ${message.replace(/\s+/g, ' ')}`);
  }
});
for (const scan of scans) console.log(formatIdeas(scan));
