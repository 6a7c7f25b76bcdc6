import sumBy from 'lodash/sumBy';

import { hasFewBusinesses } from '@/domain/scan/mappingLevel';
import type { ScanResult } from '@/domain/scan/types';

import type { Confidence, ConfidenceWorking, GroupEstimate } from './types';

export const MEDIUM_CONFIDENCE_PLACES = 5;
export const HIGH_CONFIDENCE_PLACES = 20;

export function measureConfidence(
  scan: ScanResult,
  customerGroups: readonly GroupEstimate[],
): ConfidenceWorking {
  return {
    sourcePlaceCount: sumBy(customerGroups, ({ poiIds }) => poiIds.length),
    businessCount: scan.competitors.length,
    cause: hasFewBusinesses(scan) ? 'fewBusinesses' : 'sourcePlaces',
  };
}

export function getConfidence({ cause, sourcePlaceCount }: ConfidenceWorking): Confidence {
  if (cause === 'fewBusinesses' || sourcePlaceCount < MEDIUM_CONFIDENCE_PLACES) return 'low';
  return sourcePlaceCount < HIGH_CONFIDENCE_PLACES ? 'medium' : 'high';
}
