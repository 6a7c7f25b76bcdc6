import { createLandmarkFinder } from '@/domain/scan/landmarks';
import type { ScanResult } from '@/domain/scan/types';
import type { SpotCandidate } from '@/domain/spots/findBestSpots';
import { t } from '@/services/i18n';
import { describeLandmark } from '@/utils/describeLandmark';

/** Names each spot by a landmark that no better spot has taken. */
export function nameSpots(scan: ScanResult, spots: readonly SpotCandidate[]): string[] {
  const findLandmark = createLandmarkFinder(scan);
  const usedNames: string[] = [];
  return spots.map((spot) => {
    const landmark = findLandmark(spot, usedNames);
    if (!landmark) return t('spots.spot', { rank: spot.rank });
    usedNames.push(landmark.name);
    return describeLandmark(landmark);
  });
}
