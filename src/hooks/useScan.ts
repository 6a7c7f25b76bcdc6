import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ScanResult } from '@/domain/scan/types';
import { getScanQueryKey } from '@/stores/savedLocations';
import { readStoredScan } from '@/stores/useScanIndexStore';
import { useScanStore } from '@/stores/useScanStore';

/** A decoded scan takes megabytes, so it is released soon after its last screen closes. */
const UNUSED_SCAN_LIFETIME_MS = 30_000;

export function getScanQueryOptions(scanId: string | null): UseQueryOptions<ScanResult | null> {
  return {
    queryKey: getScanQueryKey(scanId),
    queryFn: scanId === null ? skipToken : () => readStoredScan(scanId),
    initialData: () => {
      const { currentScan } = useScanStore.getState();
      return currentScan?.id === scanId ? currentScan : undefined;
    },
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    gcTime: UNUSED_SCAN_LIFETIME_MS,
    structuralSharing: false,
  };
}

/** Loads a scan from memory or storage. `data` is null for a scan that is not stored. */
export function useScan(scanId: string | null): UseQueryResult<ScanResult | null> {
  return useQuery(getScanQueryOptions(scanId));
}
