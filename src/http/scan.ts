import type { ScanRequest, ScanResult } from '@/domain/scan/types';

import { apiClient } from './client';

export async function postScan(
  { lat, lng, radiusM }: ScanRequest,
  signal: AbortSignal,
): Promise<ScanResult> {
  const response = await apiClient.post<ScanResult>('/scan', { lat, lng, radiusM }, { signal });
  return response.data;
}
