import { z } from 'zod';

import { getSavedEntries, MAX_SAVED_LOCATIONS } from '@/domain/saved/entries';
import { androidStorageState } from '@/testing/androidStorage';
import { buildBusyScan, buildScan } from '@/testing/scanBuilders';
import { flushStorage, resetStores, restartStores } from '@/testing/storageScenario';

import { clearAllData } from './clearAllData';
import { createPersistedScanStore } from './persistedStore';
import { deleteScan, SavedLimitError, saveLocation } from './savedLocations';
import { getEntry, readStoredScan, storeRecentScan, useScanIndexStore } from './useScanIndexStore';
import { recordScan, restoreLastPin, useScanStore } from './useScanStore';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('@/testing/androidStorage').androidStorage,
);

const DETAILS = { label: 'Corner shop', note: 'Busy after six' };
const getRentStore = createPersistedScanStore({
  name: 'rent',
  version: 1,
  schema: z.object({ rent: z.number() }),
  defaults: { rent: 0 },
});

const getSavedCount = () => getSavedEntries(useScanIndexStore.getState().entries).length;
const getScanKeys = (scanId: string) =>
  [...androidStorageState.rows.keys()].filter((key) => key.includes(`:${scanId}:`));

async function saveNewScan(scan = buildScan()) {
  await saveLocation(scan.id, DETAILS, scan);
  return scan;
}

function buildScanAtMinute(minute: number) {
  return buildScan({ scannedAt: new Date(Date.UTC(2027, 0, 10, 9, minute)).toISOString() });
}

beforeEach(resetStores);

test('a fresh scan is current before it is stored', async () => {
  const scan = buildBusyScan();

  recordScan(scan);

  expect(useScanStore.getState().currentScan).toBe(scan);
  expect(androidStorageState.rows.size).toBe(0);
  await restartStores();
  expect(await readStoredScan(scan.id)).toEqual(scan);
});

test('a scan saved while it is still being stored stays saved', async () => {
  const scan = buildBusyScan();

  recordScan(scan);
  await saveLocation(scan.id, DETAILS, scan);
  await restartStores();

  expect(getEntry(scan.id)?.savedLocation).toMatchObject(DETAILS);
});

test('a double tap on Save makes one location', async () => {
  const scan = buildScan();

  await Promise.all([saveNewScan(scan), saveNewScan(scan)]);

  expect(getSavedCount()).toBe(1);
});

test('renaming keeps the date of saving', async () => {
  const scan = await saveNewScan();
  const savedLocation = getEntry(scan.id)?.savedLocation;

  await saveLocation(scan.id, { label: 'Main road', note: '' });
  await restartStores();

  expect(getEntry(scan.id)?.savedLocation).toEqual({
    ...savedLocation,
    label: 'Main road',
    note: '',
  });
});

test('concurrent saves stop at the limit', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: MAX_SAVED_LOCATIONS + 1 }, () => saveNewScan()),
  );

  expect(results.at(-1)).toEqual({ status: 'rejected', reason: expect.any(SavedLimitError) });
  expect(getSavedCount()).toBe(MAX_SAVED_LOCATIONS);
});

test('a location can be renamed at the limit', async () => {
  const [scan] = await Promise.all(
    Array.from({ length: MAX_SAVED_LOCATIONS }, () => saveNewScan()),
  );

  await saveLocation(scan.id, { label: 'Main road', note: '' });

  expect(getEntry(scan.id)?.savedLocation?.label).toBe('Main road');
});

test('the eleventh recent scan removes the oldest with its records, and no saved scan', async () => {
  const savedScan = await saveNewScan(buildScanAtMinute(0));
  const oldestScan = buildScanAtMinute(1);
  await storeRecentScan(oldestScan);
  getRentStore(oldestScan.id).setState({ rent: 9000 });

  for (let minute = 2; minute <= 11; minute++) await storeRecentScan(buildScanAtMinute(minute));

  expect(useScanIndexStore.getState().entries).toHaveLength(11);
  expect(getScanKeys(oldestScan.id)).toEqual([]);
  expect(await readStoredScan(savedScan.id)).toEqual(savedScan);
});

test('deleting removes every row of the scan', async () => {
  const scan = await saveNewScan();
  getRentStore(scan.id).setState({ rent: 9000 });

  await deleteScan(scan.id);
  await flushStorage();

  expect(androidStorageState.rows.size).toBe(0);
  expect(getRentStore(scan.id).getState()).toEqual({ rent: 0 });
});

test('undo restores the location, its scan and its records', async () => {
  const scan = await saveNewScan(buildBusyScan());
  getRentStore(scan.id).setState({ rent: 9000 });
  const entry = getEntry(scan.id);

  const restoreScan = await deleteScan(scan.id);
  await restoreScan!();
  await getRentStore(scan.id).load();

  expect(getEntry(scan.id)).toEqual(entry);
  expect(await readStoredScan(scan.id)).toEqual(scan);
  expect(getRentStore(scan.id).getState()).toEqual({ rent: 9000 });
});

test('a double tap on Delete offers no second, empty undo', async () => {
  const scan = await saveNewScan();

  const results = await Promise.all([deleteScan(scan.id), deleteScan(scan.id)]);

  expect(results).toEqual([expect.any(Function), null]);
});

test('opening a scan corrects a summary that an older ranking wrote', async () => {
  const scan = await saveNewScan(buildBusyScan());
  const { summary } = getEntry(scan.id)!;
  const key = `mauka:scan:${scan.id}:entry`;
  androidStorageState.rows.set(
    key,
    androidStorageState.rows.get(key)!.replace(/"score":\d+/, '"score":1'),
  );
  await restartStores();

  await readStoredScan(scan.id);
  await flushStorage();

  expect(getEntry(scan.id)?.summary).toEqual(summary);
});

test('after a restart the pin is where the user last scanned', async () => {
  await storeRecentScan(buildScanAtMinute(0));
  await storeRecentScan({ ...buildScanAtMinute(1), lat: 25.44, lng: 78.57, radiusM: 500 });
  await restartStores();

  restoreLastPin();

  expect(useScanStore.getState()).toMatchObject({ pin: { lat: 25.44, lng: 78.57 }, radiusM: 500 });
});

test('clear-all removes a scan that is still being stored, and the live state', async () => {
  recordScan(buildBusyScan());
  useScanStore.setState({ budgetBand: 'under1Lakh' });

  await clearAllData();
  await flushStorage();

  expect(androidStorageState.rows.size).toBe(0);
  expect(useScanIndexStore.getState().entries).toEqual([]);
  expect(useScanStore.getState()).toEqual(useScanStore.getInitialState());
});
