import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { findEntry, sortByLatestScan } from '@/domain/saved/entries';
import type { ScanEntry } from '@/domain/saved/types';
import type { ScanResult } from '@/domain/scan/types';
import { useScan } from '@/hooks/useScan';
import { useScanIndexStore } from '@/stores/useScanIndexStore';
import { useScanStore } from '@/stores/useScanStore';

export interface FranchiseScan {
  /** Null when the user has no scan. */
  scanId: string | null;
  query: UseQueryResult<ScanResult | null>;
  /** The saved and recent scans, latest first. */
  entries: ScanEntry[];
  selectScan: (scanId: string) => void;
}

/**
 * Loads the scan to rank brands for: the current one, else the latest. The user's own choice lasts
 * until they make or open another scan.
 */
export function useFranchiseScan(): FranchiseScan {
  const isFocused = useIsFocused();
  const entries = sortByLatestScan(useScanIndexStore((state) => state.entries));
  const currentScanId = useScanStore((state) => state.currentScan?.id);
  const defaultScanId = currentScanId ?? entries.at(0)?.summary.scanId ?? null;
  const [selection, setSelection] = useState({ scanId: defaultScanId, defaultScanId });
  const { scanId } = selection;

  const isDeleted = scanId !== null && scanId !== defaultScanId && !findEntry(entries, scanId);
  // A hidden tab waits, so that a new scan's report does not compete with a ranking nobody sees.
  if (isFocused && (isDeleted || selection.defaultScanId !== defaultScanId)) {
    setSelection({ scanId: defaultScanId, defaultScanId });
  }
  return {
    scanId,
    query: useScan(scanId),
    entries,
    selectScan: (selectedId) => setSelection({ scanId: selectedId, defaultScanId }),
  };
}
