import { useFocusEffect } from 'expo-router';
import xor from 'lodash/xor';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { ScanEntry } from '@/domain/saved/types';

export interface Selection {
  /** Null outside selection mode. */
  scanIds: string[] | null;
  start: () => void;
  cancel: () => void;
  toggle: (scanId: string) => void;
}

/** The places picked for Compare. Selection mode ends on Android's back button. */
export function useSelection(savedEntries: ScanEntry[]): Selection {
  const [scanIds, setScanIds] = useState<string[] | null>(null);
  const isSelecting = scanIds !== null;

  // Clear-all empties the list while this tab stays mounted.
  if (isSelecting && savedEntries.length === 0) setScanIds(null);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setScanIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    scanIds,
    start: () => setScanIds([]),
    cancel: () => setScanIds(null),
    toggle: (scanId) => setScanIds((selectedIds) => xor(selectedIds, [scanId])),
  };
}
