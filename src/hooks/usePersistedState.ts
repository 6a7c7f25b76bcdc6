import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { PersistedStore } from '@/stores/persistedStore';

/** Loads `store` on demand and returns its state, or null while it is loading. */
export function usePersistedState<State>(store: PersistedStore<State>): State | null {
  const state = useStore(store);
  const isLoaded = useStore(store.isLoadedStore);

  useEffect(() => {
    if (!isLoaded) void store.load();
  }, [store, isLoaded]);

  return isLoaded ? state : null;
}
