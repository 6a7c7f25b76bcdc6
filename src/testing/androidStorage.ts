const MEGABYTE = 1024 * 1024;
const MAX_READABLE_ROW_BYTES = 2 * MEGABYTE;
const DEFAULT_DATABASE_BYTES = 6 * MEGABYTE;

interface AndroidStorageState {
  rows: Map<string, string>;
  readKeys: string[];
  databaseLimitBytes: number;
  /** After this many more row changes every write fails, as when the process is killed. */
  remainingChangeCount: number;
}

const createState = (): AndroidStorageState => ({
  rows: new Map(),
  readKeys: [],
  databaseLimitBytes: DEFAULT_DATABASE_BYTES,
  remainingChangeCount: Infinity,
});

export const androidStorageState = createState();

export function resetAndroidStorage(): void {
  Object.assign(androidStorageState, createState());
}

export function getUsedBytes(): number {
  return [...androidStorageState.rows].reduce(
    (sum, [key, value]) => sum + Buffer.byteLength(key) + Buffer.byteLength(value),
    0,
  );
}

function countChange(): void {
  if (androidStorageState.remainingChangeCount-- <= 0) throw new Error('Write interrupted');
}

/** The AsyncStorage methods that the app calls, with Android's size limits. */
export const androidStorage = {
  async getAllKeys(): Promise<string[]> {
    return [...androidStorageState.rows.keys()];
  },

  async getItem(key: string): Promise<string | null> {
    androidStorageState.readKeys.push(key);
    const value = androidStorageState.rows.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > MAX_READABLE_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },

  async setItem(key: string, value: string): Promise<void> {
    const { rows, databaseLimitBytes } = androidStorageState;
    const addedBytes = Buffer.byteLength(value) - Buffer.byteLength(rows.get(key) ?? '');
    if (getUsedBytes() + addedBytes > databaseLimitBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    countChange();
    rows.set(key, value);
  },

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      countChange();
      androidStorageState.rows.delete(key);
    }
  },
};
