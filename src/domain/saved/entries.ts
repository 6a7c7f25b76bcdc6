import orderBy from 'lodash/orderBy';

import { splitAddress } from '@/domain/scan/address';

import type { ScanEntry } from './types';

export const MAX_SAVED_LOCATIONS = 50;
export const MAX_RECENT_SCANS = 10;

/** Returns the saved entries, latest saved first. */
export function getSavedEntries(entries: readonly ScanEntry[]): ScanEntry[] {
  const savedEntries = entries.filter(({ savedLocation }) => savedLocation !== null);
  return orderBy(savedEntries, ({ savedLocation }) => savedLocation?.savedAt, 'desc');
}

export function sortByLatestScan(entries: readonly ScanEntry[]): ScanEntry[] {
  return orderBy(entries, ({ summary }) => Date.parse(summary.scannedAt), 'desc');
}

/** Returns the unsaved entries, latest scan first. */
export function getRecentEntries(entries: readonly ScanEntry[]): ScanEntry[] {
  return sortByLatestScan(entries.filter(({ savedLocation }) => savedLocation === null));
}

export function findEntry(entries: readonly ScanEntry[], scanId: string): ScanEntry | undefined {
  return entries.find(({ summary }) => summary.scanId === scanId);
}

export function isAtSavedLimit(entries: readonly ScanEntry[]): boolean {
  return getSavedEntries(entries).length >= MAX_SAVED_LOCATIONS;
}

/** Returns the user's label, or the area's name for an unsaved scan. */
export function getEntryLabel({ summary, savedLocation }: ScanEntry): string {
  return savedLocation?.label ?? splitAddress(summary.address).area;
}
