import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';
import { create, createStore, type StoreApi, type UseBoundStore } from 'zustand';

import { t } from '@/services/i18n';
import { getRecordKey, getScanRecordKey, parseScanId } from '@/services/storage/keys';
import { readRecord, type RecordFormat, writeRecord } from '@/services/storage/records';
import { enqueueStorageTask } from '@/services/storage/storageQueue';

import { registerReset } from './liveState';
import { showToast } from './useToastStore';

interface PersistOptions<State> extends RecordFormat<State> {
  name: string;
  defaults: State;
}

interface Persistence {
  /** Reads the stored state once. Never rejects: an unreadable record is reported to the user. */
  load: () => Promise<void>;
  isLoadedStore: StoreApi<boolean>;
  /** Returns to the defaults and drops any pending write; the next `load` reads again. */
  unload: () => void;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & Persistence;

const storesByKey = new Map<string, Persistence>();

registerReset(() => storesByKey.forEach((store) => store.unload()));

function createStoreForKey<State extends object>(
  key: string,
  options: PersistOptions<State>,
): PersistedStore<State> {
  const { defaults } = options;
  const useStore = create<State>(() => defaults);
  const isLoadedStore = createStore(() => false);
  let loading: Promise<void> | null = null;
  let storedState = defaults;

  const applyStoredState = (state: State): void => {
    const changesBeforeLoad = pickBy(
      useStore.getState(),
      (value, field) => value !== defaults[field as keyof State],
    );
    storedState = state;
    useStore.setState({ ...state, ...changesBeforeLoad });
    isLoadedStore.setState(true);
  };

  const load = (): Promise<void> => {
    if (loading) return loading;
    const request: Promise<void> = readRecord(key, options)
      .catch(() => showToast({ tone: 'error', message: t('storage.recordUnreadable') }))
      .then((state) => {
        if (loading === request) applyStoredState(state ?? defaults);
      });
    loading = request;
    return request;
  };

  const writeChanges = async (): Promise<void> => {
    if (isEqual(useStore.getState(), storedState)) return;
    await load();
    const state = useStore.getState();
    await writeRecord(key, options, state);
    storedState = state;
  };

  const unload = (): void => {
    loading = null;
    storedState = defaults;
    useStore.setState(defaults, true);
    isLoadedStore.setState(false);
  };

  useStore.subscribe(() => {
    enqueueStorageTask(writeChanges).catch(() =>
      showToast({ tone: 'error', message: t('storage.changeNotStored') }),
    );
  });

  const store = Object.assign(useStore, { load, isLoadedStore, unload });
  storesByKey.set(key, store);
  return store;
}

/**
 * Creates a store whose state, a plain JSON object, is written after every change. zustand's
 * `persist` middleware does not fit: it overwrites a record that it has not read or cannot read.
 */
export function createPersistedStore<State extends object>(
  options: PersistOptions<State>,
): PersistedStore<State> {
  return createStoreForKey(getRecordKey(options.name), options);
}

/** Like `createPersistedStore`, with one store per scan, which is removed with its scan. */
export function createPersistedScanStore<State extends object>(
  options: PersistOptions<State>,
): (scanId: string) => PersistedStore<State> {
  return memoize((scanId) => createStoreForKey(getScanRecordKey(scanId, options.name), options));
}

export function unloadScanStores(scanId: string): void {
  storesByKey.forEach((store, key) => {
    if (parseScanId(key) === scanId) store.unload();
  });
}
