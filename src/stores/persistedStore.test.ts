import { z } from 'zod';

import { androidStorageState, getUsedBytes } from '@/testing/androidStorage';
import { flushStorage, resetStores, restartStores } from '@/testing/storageScenario';

import { clearAllData } from './clearAllData';
import { createPersistedStore } from './persistedStore';
import { useToastStore } from './useToastStore';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('@/testing/androidStorage').androidStorage,
);

const KEY = 'mauka:example';
const DEFAULTS = { rent: 0, note: '' };
const store = createPersistedStore({
  name: 'example',
  version: 1,
  schema: z.object({ rent: z.number(), note: z.string() }),
  defaults: DEFAULTS,
});

async function readAfterRestart() {
  await restartStores();
  await store.load();
  return store.getState();
}

beforeEach(resetStores);

test('the last of many quick changes survives a restart', async () => {
  for (const rent of [1, 15, 150, 1500]) store.setState({ rent });

  expect(await readAfterRestart()).toEqual({ rent: 1500, note: '' });
});

test('a change made before loading keeps the other stored fields', async () => {
  store.setState({ note: 'Corner shop' });
  await restartStores();

  store.setState({ rent: 9000 });

  expect(await readAfterRestart()).toEqual({ rent: 9000, note: 'Corner shop' });
});

test('loading writes nothing', async () => {
  await store.load();
  await flushStorage();

  expect(androidStorageState.rows.size).toBe(0);
});

test.each([
  ['truncated', '{"version":1,"da'],
  ['of the wrong shape', '{"version":1,"data":{"rent":"high"}}'],
  ['of an unknown version', '{"version":2,"data":{"rent":5,"note":""}}'],
])('a record that is %s is reported and left in place', async (_, row) => {
  androidStorageState.rows.set(KEY, row);

  await store.load();
  await flushStorage();

  expect(store.getState()).toEqual(DEFAULTS);
  expect(useToastStore.getState().toast?.message).toMatch(/could not be read/);
  expect(androidStorageState.rows.get(KEY)).toBe(row);
});

test('a full disk is reported, and keeps the live state and the earlier record', async () => {
  store.setState({ rent: 9000 });
  await flushStorage();
  androidStorageState.databaseLimitBytes = getUsedBytes();

  store.setState({ note: 'Corner shop' });
  await flushStorage();

  expect(useToastStore.getState().toast?.message).toMatch(/Free some space/);
  expect(store.getState().note).toBe('Corner shop');
  expect(await readAfterRestart()).toEqual({ rent: 9000, note: '' });
});

test('no change made around clear-all survives it', async () => {
  store.setState({ rent: 1 });
  const clearing = clearAllData();
  store.setState({ rent: 2 });
  await clearing;
  await flushStorage();

  expect(androidStorageState.rows.size).toBe(0);
  expect(store.getState()).toEqual(DEFAULTS);
});
