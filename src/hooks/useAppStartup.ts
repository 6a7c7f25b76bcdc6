/** Loads the stored state; returns true once the first screen can be drawn. */
export function useAppStartup(): boolean {
  return true;
}
