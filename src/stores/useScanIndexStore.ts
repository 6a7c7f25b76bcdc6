import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { create } from 'zustand';

import { findEntry, getRecentEntries, MAX_RECENT_SCANS } from '@/domain/saved/entries';
import { summariseScan } from '@/domain/saved/summary';
import type { SavedLocation, ScanEntry } from '@/domain/saved/types';
import type { ScanResult } from '@/domain/scan/types';
import { t } from '@/services/i18n';
import {
  readScanBody,
  readScanIndex,
  removeOrphanRows,
  removeScanRows,
  type ScanIndex,
  ScanTooLargeError,
  writeScanBody,
  writeScanEntry,
} from '@/services/storage/scanRepository';
import { enqueueStorageTask } from '@/services/storage/storageQueue';
import { yieldToEventLoop } from '@/services/storage/timeSlices';

import { resetOnClear } from './liveState';
import { unloadScanStores } from './persistedStore';

interface ScanIndexState extends ScanIndex {
  hasLoadFailed: boolean;
}

/** The saved and recent scans. It changes only after storage has, so it never shows a lost write. */
export const useScanIndexStore = create<ScanIndexState>(() => ({
  entries: [],
  unreadableScanIds: [],
  hasLoadFailed: false,
}));

resetOnClear(useScanIndexStore);

export function describeWriteFailure(error: unknown): string {
  return t(error instanceof ScanTooLargeError ? 'storage.scanTooLarge' : 'storage.scanNotStored');
}

/** Replaces the state with what storage holds. Call it inside a storage task. */
export async function reloadIndex(): Promise<void> {
  useScanIndexStore.setState({ ...(await readScanIndex()), hasLoadFailed: false });
}

/** Runs `task` in the storage queue, and never on an index that failed to load. */
export function enqueueIndexTask<Result>(task: () => Promise<Result>): Promise<Result> {
  return enqueueStorageTask(async () => {
    if (useScanIndexStore.getState().hasLoadFailed) await reloadIndex();
    return task();
  });
}

export async function loadScanIndex(): Promise<void> {
  await enqueueStorageTask(reloadIndex).catch(() =>
    useScanIndexStore.setState({ hasLoadFailed: true }),
  );
  // Orphan rows only take space, and the next start-up tries again.
  enqueueStorageTask(removeOrphanRows).catch(noop);
}

export function getEntry(scanId: string): ScanEntry | undefined {
  return findEntry(useScanIndexStore.getState().entries, scanId);
}

function replaceEntry(scanId: string, replacements: ScanEntry[]): void {
  useScanIndexStore.setState(({ entries, unreadableScanIds }) => ({
    entries: [...replacements, ...entries.filter(({ summary }) => summary.scanId !== scanId)],
    unreadableScanIds: unreadableScanIds.filter((id) => id !== scanId),
  }));
}

export async function writeEntry(entry: ScanEntry): Promise<void> {
  await writeScanEntry(entry);
  replaceEntry(entry.summary.scanId, [entry]);
}

/** Writes the body before the entry, so that the list never names a scan that is not stored. */
export async function writeScan(
  scan: ScanResult,
  savedLocation: SavedLocation | null,
): Promise<void> {
  const summary = summariseScan(scan);
  await yieldToEventLoop();
  await writeScanBody(scan);
  await writeEntry({ summary, savedLocation });
}

export async function removeScan(scanId: string): Promise<void> {
  await removeScanRows(scanId);
  replaceEntry(scanId, []);
  unloadScanStores(scanId);
}

/** Stores `scan` as a recent scan, then removes the recent scans beyond the limit. */
export function storeRecentScan(scan: ScanResult, delayMs = 0): Promise<void> {
  return enqueueIndexTask(async () => {
    // Waiting inside the queue keeps a later save or clear-all behind this write.
    await yieldToEventLoop(delayMs);
    if (!getEntry(scan.id)) await writeScan(scan, null);
    const recentEntries = getRecentEntries(useScanIndexStore.getState().entries);
    for (const { summary } of recentEntries.slice(MAX_RECENT_SCANS)) {
      await removeScan(summary.scanId);
    }
  });
}

/** An app update can change the ranking, so opening a scan brings its summary up to date. */
async function refreshSummary(scan: ScanResult): Promise<void> {
  await yieldToEventLoop();
  const entry = getEntry(scan.id);
  const summary = summariseScan(scan);
  if (entry && !isEqual(entry.summary, summary)) await writeEntry({ ...entry, summary });
}

/** Returns null when the scan is not stored. Rejects when it is corrupt. */
export async function readStoredScan(scanId: string): Promise<ScanResult | null> {
  const scan = await enqueueStorageTask(() => readScanBody(scanId));
  // After a failure the earlier summary stays, and the next opening tries again.
  if (scan) enqueueIndexTask(() => refreshSummary(scan)).catch(noop);
  return scan;
}
