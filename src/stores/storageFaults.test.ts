import { MAX_RECENT_SCANS, MAX_SAVED_LOCATIONS } from '@/domain/saved/entries';
import type { ScanResult } from '@/domain/scan/types';
import { androidStorage, androidStorageState, getUsedBytes } from '@/testing/androidStorage';
import { buildDenseScan } from '@/testing/denseScan';
import { buildBusyScan } from '@/testing/scanBuilders';
import { flushStorage, resetStores, restartStores } from '@/testing/storageScenario';

import { deleteScan, saveLocation } from './savedLocations';
import { getEntry, readStoredScan, storeRecentScan, useScanIndexStore } from './useScanIndexStore';
import { recordScan } from './useScanStore';
import { useToastStore } from './useToastStore';
import { DATABASE_LIMIT_MB } from '../../plugins/withAsyncStorageLimit';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('@/testing/androidStorage').androidStorage,
);

const saveScan = (scan: ScanResult) => saveLocation(scan.id, { label: 'Shop', note: '' }, scan);
const getRowKey = (scan: ScanResult, name: string) => `mauka:scan:${scan.id}:${name}`;

let earlierScan: ScanResult;
let earlierRows: Map<string, string>;

beforeEach(async () => {
  await resetStores();
  earlierScan = buildBusyScan();
  await saveScan(earlierScan);
  earlierRows = new Map(androidStorageState.rows);
});

test('50 saved and 10 recent dense scans fit, with no row over 1 MB', async () => {
  androidStorageState.databaseLimitBytes = DATABASE_LIMIT_MB * 1024 * 1024;
  await deleteScan(earlierScan.id);
  const scan = buildDenseScan();

  for (let index = 0; index < MAX_SAVED_LOCATIONS; index++)
    await saveScan({ ...scan, id: `saved-${index}` });
  for (let index = 0; index < MAX_RECENT_SCANS; index++)
    await storeRecentScan({ ...scan, id: `recent-${index}` });
  await restartStores();

  const rowSizes = [...androidStorageState.rows.values()].map((row) => Buffer.byteLength(row));
  expect(JSON.stringify(scan).length).toBeGreaterThan(2_000_000);
  expect(useScanIndexStore.getState().entries).toHaveLength(60);
  expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
  expect(await readStoredScan('saved-0')).toEqual({ ...scan, id: 'saved-0' });
}, 300_000);

test('a scan that would exceed the row limit is refused with a message', async () => {
  recordScan(buildDenseScan(2));
  await flushStorage();

  expect(useToastStore.getState().toast?.message).toMatch(/too large to store/);
  expect(androidStorageState.rows).toEqual(earlierRows);
});

test('start-up reads no scan body', async () => {
  androidStorageState.readKeys = [];

  await restartStores();

  expect(androidStorageState.readKeys).toEqual([getRowKey(earlierScan, 'entry')]);
});

test('a full disk is reported and changes nothing', async () => {
  androidStorageState.databaseLimitBytes = getUsedBytes();

  recordScan(buildBusyScan());
  await flushStorage();

  expect(useToastStore.getState().toast?.message).toMatch(/Free some space/);
  expect(androidStorageState.rows).toEqual(earlierRows);
  expect(useScanIndexStore.getState().entries).toHaveLength(1);
});

test('a scan that a full disk refused can be saved once there is space', async () => {
  const scan = buildBusyScan();
  androidStorageState.databaseLimitBytes = getUsedBytes();
  await expect(storeRecentScan(scan)).rejects.toThrow(/full/);
  androidStorageState.databaseLimitBytes = Infinity;

  await saveScan(scan);

  expect(await readStoredScan(scan.id)).toEqual(scan);
});

test.each([0, 1])('a save interrupted after %i rows leaves only earlier rows', async (rowCount) => {
  androidStorageState.remainingChangeCount = rowCount;

  await expect(saveScan(buildBusyScan())).rejects.toThrow(/interrupted/);
  await restartStores();

  expect(androidStorageState.rows).toEqual(earlierRows);
});

test('an interrupted deletion is completed at the next start-up', async () => {
  const scan = buildBusyScan();
  await saveScan(scan);
  androidStorageState.remainingChangeCount = 1;

  await expect(deleteScan(scan.id)).rejects.toThrow(/interrupted/);
  await restartStores();

  expect(androidStorageState.rows).toEqual(earlierRows);
});

test('a truncated body is rejected, and other scans still open', async () => {
  const scan = buildBusyScan();
  await saveScan(scan);
  const key = getRowKey(scan, 'body');
  androidStorageState.rows.set(key, androidStorageState.rows.get(key)!.slice(0, -500));

  await expect(readStoredScan(scan.id)).rejects.toThrow();
  expect(await readStoredScan(earlierScan.id)).toEqual(earlierScan);
});

test('a row that Android cannot read can still be deleted', async () => {
  androidStorageState.rows.set(getRowKey(earlierScan, 'body'), 'x'.repeat(3_000_000));

  await deleteScan(earlierScan.id);

  expect(androidStorageState.rows.size).toBe(0);
});

test('a corrupt entry hides no other, and later scans neither overwrite nor evict it', async () => {
  const scan = buildBusyScan();
  await saveScan(scan);
  androidStorageState.rows.set(getRowKey(scan, 'entry'), '{"version":1');
  await restartStores();

  for (let index = 0; index <= MAX_RECENT_SCANS; index++) await storeRecentScan(buildBusyScan());

  expect(getEntry(earlierScan.id)).toBeDefined();
  expect(useScanIndexStore.getState().unreadableScanIds).toEqual([scan.id]);
  expect(androidStorageState.rows.get(getRowKey(scan, 'entry'))).toBe('{"version":1');
  expect(await readStoredScan(scan.id)).toEqual(scan);
});

test('an index that failed to load is read again before the next write', async () => {
  jest.spyOn(androidStorage, 'getAllKeys').mockRejectedValueOnce(new Error('Database locked'));
  await restartStores();
  expect(useScanIndexStore.getState().hasLoadFailed).toBe(true);

  await saveScan(buildBusyScan());

  expect(useScanIndexStore.getState().entries).toHaveLength(2);
});
