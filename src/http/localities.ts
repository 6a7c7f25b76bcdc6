import type { LatLng } from '@/domain/geo/distance';
import type { Locality } from '@/domain/scan/types';

import { apiClient } from './client';

export const MAX_LOCALITY_QUERY_LENGTH = 200;

/**
 * With `query`, returns its matches, favouring those near `lat` and `lng`. Without it, returns
 * the localities around that position, starting with the one that names it.
 */
export async function getLocalities(
  params: LatLng & { query?: string },
  signal: AbortSignal,
): Promise<Locality[]> {
  const response = await apiClient.get<Locality[]>('/localities', { params, signal });
  return response.data;
}
