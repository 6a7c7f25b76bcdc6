import xor from 'lodash/xor';
import { useState } from 'react';

import type { ScanEntry } from '@/domain/saved/types';

export interface Selection {
  /** Null outside selection mode. */
  scanIds: string[] | null;
  start: () => void;
  cancel: () => void;
  toggle: (scanId: string) => void;
}

/** The places picked for Compare. */
export function useSelection(savedEntries: ScanEntry[]): Selection {
  const [scanIds, setScanIds] = useState<string[] | null>(null);
  const isSelecting = scanIds !== null;

  // Clear-all empties the list while this tab stays mounted.
  if (isSelecting && savedEntries.length === 0) setScanIds(null);

  return {
    scanIds,
    start: () => setScanIds([]),
    cancel: () => setScanIds(null),
    toggle: (scanId) => setScanIds((selectedIds) => xor(selectedIds, [scanId])),
  };
}
