import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import round from 'lodash/round';

import type { LatLng } from '@/domain/geo/distance';
import { type AddressedLocality, getLocalities } from '@/http/localities';

import { useIsOffline } from './useIsOffline';

// Query strings reach proxy logs, so they carry a position to about 100 m and no closer.
const COORDINATE_DECIMALS = 3;

/**
 * Lists the localities around `position`, or those that match `query`. The previous list stays
 * as placeholder data while the next one loads.
 */
export function useLocalities(
  position: LatLng,
  query?: string,
): UseQueryResult<AddressedLocality[]> {
  const isOffline = useIsOffline();
  const params = {
    lat: round(position.lat, COORDINATE_DECIMALS),
    lng: round(position.lng, COORDINATE_DECIMALS),
    query,
  };
  return useQuery({
    queryKey: ['localities', params],
    queryFn: ({ signal }) => getLocalities(params, signal),
    enabled: !isOffline,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
