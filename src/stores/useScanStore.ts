import { create } from 'zustand';

import type { LatLng } from '@/domain/geo/distance';
import type { BudgetBand } from '@/domain/ideas/budget';
import { sortByLatestScan } from '@/domain/saved/entries';
import type { Sector } from '@/domain/scan/sectors';
import type { RadiusM, ScanRequest, ScanResult } from '@/domain/scan/types';

import { resetOnClear } from './liveState';
import { describeWriteFailure, storeRecentScan, useScanIndexStore } from './useScanIndexStore';
import { showToast } from './useToastStore';

/** Long enough for the report's first render, its layout pass and the screen transition. */
const STORE_DELAY_MS = 500;

interface ScanState {
  /** Null until the user or the device has chosen a position. */
  pin: LatLng | null;
  radiusM: RadiusM;
  /** The scan last made or opened since start-up. */
  currentScan: ScanResult | null;
  /** Scans made since start-up and not yet reopened from the Saved tab. */
  freshScanIds: string[];
  budgetBand: BudgetBand | null;
  sector: Sector | null;
}

export const useScanStore = create<ScanState>(() => ({
  pin: null,
  radiusM: 1000,
  currentScan: null,
  freshScanIds: [],
  budgetBand: null,
  sector: null,
}));

resetOnClear(useScanStore);

/** The budget belongs to the user and stays; the sector filter belongs to one scan. */
export function setCurrentScan(scan: ScanResult): void {
  if (useScanStore.getState().currentScan?.id === scan.id) return;
  useScanStore.setState({ currentScan: scan, sector: null });
}

/** Makes a fresh scan current at once, and stores it in the background. */
export function recordScan(scan: ScanResult): void {
  setCurrentScan(scan);
  useScanStore.setState(({ freshScanIds }) => ({ freshScanIds: [...freshScanIds, scan.id] }));
  storeRecentScan(scan, STORE_DELAY_MS).catch((error: unknown) =>
    showToast({ tone: 'error', message: describeWriteFailure(error) }),
  );
}

export function markScanAsFromStorage(scanId: string): void {
  useScanStore.setState(({ freshScanIds }) => ({
    freshScanIds: freshScanIds.filter((id) => id !== scanId),
  }));
}

export function useIsScanFromStorage(scanId: string): boolean {
  return useScanStore(({ freshScanIds }) => !freshScanIds.includes(scanId));
}

export function movePinToScan({ lat, lng, radiusM }: ScanRequest): void {
  useScanStore.setState({ pin: { lat, lng }, radiusM });
}

/** Puts the pin where the user last scanned. */
export function restoreLastPin(): void {
  const [latestEntry] = sortByLatestScan(useScanIndexStore.getState().entries);
  if (latestEntry && !useScanStore.getState().pin) movePinToScan(latestEntry.summary);
}
