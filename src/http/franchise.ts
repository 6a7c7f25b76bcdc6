import type { FranchiseBrand, OutletSweep } from '@/domain/franchise/types';
import type { LatLng } from '@/domain/geo/distance';

import { apiClient } from './client';

/** Returns the brand catalogue, with the protected radii that apply at the position. */
export async function getBrands(
  { lat, lng }: LatLng,
  signal: AbortSignal,
): Promise<FranchiseBrand[]> {
  const response = await apiClient.get<FranchiseBrand[]>('/franchise/brands', {
    params: { lat, lng },
    signal,
  });
  return response.data;
}

/** Returns every brand's outlets around the position, and how far the map data covers them. */
export async function getOutlets({ lat, lng }: LatLng, signal: AbortSignal): Promise<OutletSweep> {
  const response = await apiClient.get<OutletSweep>('/franchise/outlets', {
    params: { lat, lng },
    signal,
  });
  return response.data;
}
