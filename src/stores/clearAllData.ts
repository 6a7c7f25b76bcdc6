import { queryClient } from '@/http/queryClient';
import { removeAllRecords } from '@/services/storage/records';
import { enqueueStorageTask } from '@/services/storage/storageQueue';

import { resetLiveState } from './liveState';

/** Removes every key and resets the live state. It runs after pending writes, so none survives. */
export function clearAllData(): Promise<void> {
  return enqueueStorageTask(async () => {
    await removeAllRecords();
    resetLiveState();
    queryClient.clear();
  });
}
