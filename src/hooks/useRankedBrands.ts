import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { MS_PER_HOUR } from '@/constants/time';
import { rankBrands, type RankedBrand } from '@/domain/franchise/rankBrands';
import type { FranchiseData, OutletSweep } from '@/domain/franchise/types';
import type { LatLng } from '@/domain/geo/distance';
import type { ScanResult } from '@/domain/scan/types';
import { classifyFailure, type RequestFailure } from '@/http/client';
import { getBrands, getOutlets } from '@/http/franchise';
import { useQuotedRadiusStore } from '@/stores/useQuotedRadiusStore';

import { useIsOffline } from './useIsOffline';
import { usePersistedState } from './usePersistedState';

const STALE_TIME_MS = MS_PER_HOUR;

export type PendingRanking =
  | { status: 'loading' | 'offline' }
  | { status: 'failed'; failure: RequestFailure; retry: () => void };

type BrandRanking = { status: 'ready'; brands: RankedBrand[]; sweep: OutletSweep } | PendingRanking;

async function fetchFranchiseData(pin: LatLng, signal: AbortSignal): Promise<FranchiseData> {
  const [brands, sweep] = await Promise.all([getBrands(pin, signal), getOutlets(pin, signal)]);
  return { brands, sweep };
}

/** Ranks the brands for the scan's pin. A ranking that has loaded stays available offline. */
export function useRankedBrands(scan: ScanResult): BrandRanking {
  const isOffline = useIsOffline();
  const quotedRadii = usePersistedState(useQuotedRadiusStore)?.quotedRadii;
  const { lat, lng } = scan;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['franchise', lat, lng],
    queryFn: ({ signal }) => fetchFranchiseData({ lat, lng }, signal),
    enabled: !isOffline,
    staleTime: STALE_TIME_MS,
  });
  const brands = useMemo(
    () => data && quotedRadii && rankBrands(scan, data, quotedRadii),
    [scan, data, quotedRadii],
  );

  if (data && brands) return { status: 'ready', brands, sweep: data.sweep };
  if (isOffline && !data) return { status: 'offline' };
  if (!error || isFetching) return { status: 'loading' };
  return { status: 'failed', failure: classifyFailure(error), retry: () => void refetch() };
}
