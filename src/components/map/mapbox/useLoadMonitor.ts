import { useEffect, useRef, useState } from 'react';

export const LOAD_TIMEOUT_MS = 10_000;
/** A loaded map survives a lost tile, but not this many errors within `ERROR_WINDOW_MS`. */
export const MAX_ERROR_COUNT = 6;
const ERROR_WINDOW_MS = 5000;

interface LoadHandlers {
  onDidFinishLoadingMap: () => void;
  onMapLoadingError: () => void;
}

/** Returns the MapView handlers that call `onLoadError` when the map fails or is slow to load. */
export function useLoadMonitor(onLoadError: () => void): LoadHandlers {
  const [isLoaded, setIsLoaded] = useState(false);
  const errorTimes = useRef<number[]>([]);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(onLoadError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onLoadError]);

  function handleError(): void {
    const now = Date.now();
    errorTimes.current = [
      ...errorTimes.current.filter((time) => now - time < ERROR_WINDOW_MS),
      now,
    ];
    if (!isLoaded || errorTimes.current.length >= MAX_ERROR_COUNT) onLoadError();
  }

  return { onDidFinishLoadingMap: () => setIsLoaded(true), onMapLoadingError: handleError };
}
