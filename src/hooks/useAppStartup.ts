import { useEffect, useState } from 'react';

import { useEntitlementStore } from '@/stores/useEntitlementStore';
import { loadScanIndex } from '@/stores/useScanIndexStore';
import { restoreLastPin } from '@/stores/useScanStore';
import { useSettingsStore } from '@/stores/useSettingsStore';

import { useEntitlementSync } from './useEntitlementSync';

async function loadStoredState(): Promise<void> {
  await Promise.all([useSettingsStore.load(), useEntitlementStore.load(), loadScanIndex()]);
  restoreLastPin();
}

/** Loads the stored state; returns true once the first screen can be drawn. */
export function useAppStartup(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEntitlementSync();

  useEffect(() => {
    void loadStoredState().then(() => setIsLoaded(true));
  }, []);

  return isLoaded;
}
