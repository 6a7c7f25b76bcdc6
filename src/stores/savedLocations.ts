import { isAtSavedLimit } from '@/domain/saved/entries';
import type { LocationDetails } from '@/domain/saved/types';
import type { ScanResult } from '@/domain/scan/types';
import { queryClient } from '@/http/queryClient';
import { readScanRows, writeScanRows } from '@/services/storage/scanRepository';

import { unloadScanStores } from './persistedStore';
import {
  enqueueIndexTask,
  getEntry,
  reloadIndex,
  removeScan,
  useScanIndexStore,
  writeEntry,
  writeScan,
} from './useScanIndexStore';
import { useScanStore } from './useScanStore';

export class SavedLimitError extends Error {}

export function getScanQueryKey(scanId: string | null): unknown[] {
  return ['storedScan', scanId];
}

function assertBelowSavedLimit(): void {
  if (isAtSavedLimit(useScanIndexStore.getState().entries)) {
    throw new SavedLimitError('The number of saved locations is at MAX_SAVED_LOCATIONS');
  }
}

/**
 * Saves a scan, or changes the label and note of a saved one. `scan` is written when `scanId` has
 * no entry, as after a failed background write.
 */
export function saveLocation(
  scanId: string,
  details: LocationDetails,
  scan?: ScanResult,
): Promise<void> {
  return enqueueIndexTask(async () => {
    const entry = getEntry(scanId);
    if (!entry?.savedLocation) assertBelowSavedLimit();
    const savedAt = entry?.savedLocation?.savedAt ?? new Date().toISOString();
    const savedLocation = { id: scanId, scanId, savedAt, ...details };
    if (entry) await writeEntry({ ...entry, savedLocation });
    else if (scan) await writeScan(scan, savedLocation);
    else throw new Error(`Scan ${scanId} is not stored`);
  });
}

/**
 * Deletes a scan with all its records, and returns a function that restores them. Returns null
 * when nothing was stored, as on a double tap.
 */
export function deleteScan(scanId: string): Promise<(() => Promise<void>) | null> {
  return enqueueIndexTask(async () => {
    const wasSaved = Boolean(getEntry(scanId)?.savedLocation);
    const rows = await readScanRows(scanId);
    await removeScan(scanId);
    queryClient.removeQueries({ queryKey: getScanQueryKey(scanId) });
    if (useScanStore.getState().currentScan?.id === scanId) {
      useScanStore.setState({ currentScan: null });
    }
    if (rows.length === 0) return null;
    return () =>
      enqueueIndexTask(async () => {
        if (wasSaved) assertBelowSavedLimit();
        await writeScanRows(scanId, rows);
        unloadScanStores(scanId);
        await reloadIndex();
      });
  });
}
