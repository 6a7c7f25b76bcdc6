import { enqueueStorageTask } from '@/services/storage/storageQueue';
import { resetLiveState } from '@/stores/liveState';
import { loadScanIndex } from '@/stores/useScanIndexStore';
import { dismissToast } from '@/stores/useToastStore';

import { androidStorageState, resetAndroidStorage } from './androidStorage';

/** Resolves once every queued storage task, and its failure handler, has run. */
export async function flushStorage(): Promise<void> {
  await enqueueStorageTask(() => new Promise((resolve) => setImmediate(resolve)));
}

/** Forgets the live state and loads the index again from the mocked Android storage. */
export async function restartStores(): Promise<void> {
  await flushStorage();
  androidStorageState.remainingChangeCount = Infinity;
  resetLiveState();
  dismissToast();
  await loadScanIndex();
  await flushStorage();
}

export async function resetStores(): Promise<void> {
  await flushStorage();
  resetAndroidStorage();
  await restartStores();
}
