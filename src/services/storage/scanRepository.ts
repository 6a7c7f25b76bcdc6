import AsyncStorage from '@react-native-async-storage/async-storage';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { IDEA_IDS } from '@/domain/ideas/catalogue';
import type { ScanEntry } from '@/domain/saved/types';
import type { ScanResult } from '@/domain/scan/types';

import { getScanRecordKey, parseScanId } from './keys';
import { readRecord, type RecordFormat, writeRecord } from './records';
import { decodeScan, type EncodedScan, encodedScanSchema, encodeScan } from './scanCodec';
import { radiusSchema } from './scanSchema';

/** Android writes a row of any size but reads at most 2 MB. The margin to 1 MB covers the JSON. */
const MAX_BLOCK_BYTES_PER_SCAN = 980_000;

const BODY_FORMAT: RecordFormat<EncodedScan> = { version: 1, schema: encodedScanSchema };
const timestamp = z.iso.datetime({ offset: true });
const ENTRY_FORMAT: RecordFormat<ScanEntry> = {
  version: 1,
  schema: z.object({
    summary: z.object({
      scanId: z.string(),
      lat: z.number(),
      lng: z.number(),
      radiusM: radiusSchema,
      address: z.string(),
      scannedAt: timestamp,
      isSample: z.boolean(),
      bestIdea: z.object({ id: z.enum(IDEA_IDS), score: z.number() }).nullable(),
      heatGrid: z.string(),
    }),
    savedLocation: z
      .object({
        id: z.string(),
        scanId: z.string(),
        label: z.string(),
        note: z.string(),
        savedAt: timestamp,
      })
      .nullable(),
  }),
};

export class ScanTooLargeError extends Error {}

type StoredRow = [key: string, value: string];

export interface ScanIndex {
  entries: ScanEntry[];
  unreadableScanIds: string[];
}

const getEntryKey = (scanId: string): string => getScanRecordKey(scanId, 'entry');
const getBodyKey = (scanId: string): string => getScanRecordKey(scanId, 'body');

function getIndexedScanIds(keys: readonly string[]): string[] {
  return keys.flatMap((key) => {
    const scanId = parseScanId(key);
    return scanId !== null && key === getEntryKey(scanId) ? [scanId] : [];
  });
}

/** Reads every entry and no body. Each entry is a row, so a corrupt one hides no other. */
export async function readScanIndex(): Promise<ScanIndex> {
  const scanIds = getIndexedScanIds(await AsyncStorage.getAllKeys());
  const entries = await Promise.all(
    scanIds.map((scanId) => readRecord(getEntryKey(scanId), ENTRY_FORMAT).catch(() => null)),
  );
  return {
    entries: entries.filter((entry) => entry !== null),
    unreadableScanIds: scanIds.filter((_, index) => entries[index] === null),
  };
}

export function writeScanEntry(entry: ScanEntry): Promise<void> {
  return writeRecord(getEntryKey(entry.summary.scanId), ENTRY_FORMAT, entry);
}

/** Returns null when the scan is absent. Rejects when it is corrupt. */
export async function readScanBody(scanId: string): Promise<ScanResult | null> {
  const encodedScan = await readRecord(getBodyKey(scanId), BODY_FORMAT);
  return encodedScan && decodeScan(encodedScan);
}

export async function writeScanBody(scan: ScanResult): Promise<void> {
  const encodedScan = await encodeScan(scan);
  const byteCount = sumBy(encodedScan.blocks, ({ columns }) => columns.length);
  if (byteCount > MAX_BLOCK_BYTES_PER_SCAN) {
    throw new ScanTooLargeError(`Scan has ${byteCount} bytes; limit ${MAX_BLOCK_BYTES_PER_SCAN}`);
  }
  await writeRecord(getBodyKey(scan.id), BODY_FORMAT, encodedScan);
}

async function getScanKeys(scanId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => parseScanId(key) === scanId);
}

/** Returns the raw rows of a scan for `writeScanRows`, omitting any that the device cannot read. */
export async function readScanRows(scanId: string): Promise<StoredRow[]> {
  const keys = await getScanKeys(scanId);
  const values = await Promise.all(keys.map((key) => AsyncStorage.getItem(key).catch(() => null)));
  return keys.flatMap((key, index) => (values[index] === null ? [] : [[key, values[index]]]));
}

/** Writes the entry last, so that an interrupted write leaves only orphan rows. */
export async function writeScanRows(scanId: string, rows: StoredRow[]): Promise<void> {
  const [entryRows, otherRows] = partition(rows, ([key]) => key === getEntryKey(scanId));
  for (const [key, value] of [...otherRows, ...entryRows]) await AsyncStorage.setItem(key, value);
}

/** Removes the entry first, so that an interrupted removal leaves only orphan rows. */
export async function removeScanRows(scanId: string): Promise<void> {
  const otherKeys = (await getScanKeys(scanId)).filter((key) => key !== getEntryKey(scanId));
  await AsyncStorage.multiRemove([getEntryKey(scanId), ...otherKeys]);
}

/** Removes the rows of scans that have no entry. */
export async function removeOrphanRows(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const indexedScanIds = new Set(getIndexedScanIds(keys));
  const orphanKeys = keys.filter((key) => {
    const scanId = parseScanId(key);
    return scanId !== null && !indexedScanIds.has(scanId);
  });
  if (orphanKeys.length > 0) await AsyncStorage.multiRemove(orphanKeys);
}
