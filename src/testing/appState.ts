import { screen, waitFor } from '@testing-library/react-native';

import type { ScanResult } from '@/domain/scan/types';
import { enqueueStorageTask } from '@/services/storage/storageQueue';
import { clearAllData } from '@/stores/clearAllData';
import { resetLiveState } from '@/stores/liveState';
import { saveLocation } from '@/stores/savedLocations';
import { useEntitlementStore } from '@/stores/useEntitlementStore';
import { storeRecentScan } from '@/stores/useScanIndexStore';
import { useScanStore } from '@/stores/useScanStore';
import { dismissToast } from '@/stores/useToastStore';

const TASK_TIMEOUT_MS = 10_000;

/** Awaits `task` under real or fake timers; storage tasks yield through `setTimeout`. */
async function waitForTask(task: Promise<unknown>): Promise<void> {
  let isSettled = false;
  const settle = (): void => {
    isSettled = true;
  };
  task.then(settle, settle);
  await waitFor(
    () => {
      if (!isSettled) throw new Error('The storage task has not settled');
    },
    { interval: 1, timeout: TASK_TIMEOUT_MS },
  );
  await task;
}

/** Empties storage and every store, as on a fresh install. */
export async function resetAppState(): Promise<void> {
  await waitForTask(clearAllData());
  dismissToast();
}

/** Completes pending writes, then forgets everything that is not in storage. */
export async function simulateRestart(): Promise<void> {
  await waitForTask(enqueueStorageTask(async () => resetLiveState()));
  dismissToast();
}

/** Unmounts the rendered app, then simulates a restart. */
export async function restartApp(): Promise<void> {
  await screen.unmount();
  await simulateRestart();
}

/** Makes `scan` the fresh, current scan, without storing it. */
export function seedScan(scan: ScanResult): void {
  useScanStore.setState({ currentScan: scan, freshScanIds: [scan.id] });
}

/** Stores `scan` as a recent scan, or as a saved location when `label` is given. */
export function seedStoredScan(scan: ScanResult, label?: string): Promise<void> {
  return waitForTask(
    label === undefined ? storeRecentScan(scan) : saveLocation(scan.id, { label, note: '' }, scan),
  );
}

export function seedSubscription(expiresAt: string | null = null): void {
  useEntitlementStore.setState({ active: true, productId: 'premium_yearly', expiresAt });
}
