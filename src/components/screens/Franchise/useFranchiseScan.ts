import type { UseQueryResult } from '@tanstack/react-query';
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

interface Choice {
  scanId: string;
  /** The current scan when the choice was made. Making or opening another scan ends the choice. */
  currentScanId: string | undefined;
}

/** Loads the scan to rank brands for: the user's choice, else the current one, else the latest. */
export function useFranchiseScan(): FranchiseScan {
  const entries = sortByLatestScan(useScanIndexStore((state) => state.entries));
  const currentScanId = useScanStore((state) => state.currentScan?.id);
  const [choice, setChoice] = useState<Choice | null>(null);
  if (choice && (choice.currentScanId !== currentScanId || !findEntry(entries, choice.scanId))) {
    setChoice(null);
  }
  const scanId = choice?.scanId ?? currentScanId ?? entries.at(0)?.summary.scanId ?? null;
  return {
    scanId,
    query: useScan(scanId),
    entries,
    selectScan: (chosenId) => setChoice({ scanId: chosenId, currentScanId }),
  };
}
