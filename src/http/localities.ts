import type { LatLng } from '@/domain/geo/distance';

import { apiClient } from './client';
import type { components } from './schema';

export type AddressedLocality = components['schemas']['AddressedLocality'];

export const MAX_LOCALITY_QUERY_LENGTH = 200;

/**
 * With `query`, returns its matches, favouring those near `lat` and `lng`. Without it, returns
 * the localities around that position, starting with the one that names it.
 */
export async function getLocalities(
  params: LatLng & { query?: string },
  signal: AbortSignal,
): Promise<AddressedLocality[]> {
  const response = await apiClient.get<AddressedLocality[]>('/localities', { params, signal });
  return response.data;
}
