import { androidStorageState } from '@/testing/androidStorage';
import { resetStores, restartStores } from '@/testing/storageScenario';

import format1 from './fixtures/format1.json';
import { useEntitlementStore } from './useEntitlementStore';
import { getEntry, readStoredScan } from './useScanIndexStore';
import { useSettingsStore } from './useSettingsStore';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('@/testing/androidStorage').androidStorage,
);

// The fixture's rows are what installed apps hold. A new format adds a fixture and keeps this one.
beforeEach(async () => {
  await resetStores();
  androidStorageState.rows = new Map(Object.entries(format1.rows));
  await restartStores();
});

test('format 1: a saved location is listed', () => {
  expect(getEntry('fixture')).toMatchObject({
    summary: { address: 'Indiranagar, Bengaluru', radiusM: 500 },
    savedLocation: { label: 'Corner shop', note: 'Rent is ₹18,000' },
  });
});

test('format 1: a scan opens', async () => {
  expect(await readStoredScan('fixture')).toEqual(format1.expectedScan);
});

test('format 1: the settings load', async () => {
  await useSettingsStore.load();

  expect(useSettingsStore.getState()).toEqual({ unitSystem: 'feet', theme: 'dark' });
});

test('format 1: the entitlement loads', async () => {
  await useEntitlementStore.load();

  expect(useEntitlementStore.getState()).toEqual({
    active: true,
    productId: 'premium_yearly',
    expiresAt: '2028-01-10T09:30:00Z',
  });
});
