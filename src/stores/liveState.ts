import type { StoreApi } from 'zustand';

const resetFunctions: (() => void)[] = [];

export function registerReset(reset: () => void): void {
  resetFunctions.push(reset);
}

/** Makes clear-all return `store` to its initial state. Persisted stores register themselves. */
export function resetOnClear<State>(store: StoreApi<State>): void {
  registerReset(() => store.setState(store.getInitialState(), true));
}

/** Returns every registered store to its state before start-up, without touching storage. */
export function resetLiveState(): void {
  for (const reset of resetFunctions) reset();
}
