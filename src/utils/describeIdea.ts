import { getSourcePlaces } from '@/domain/ideas/evidence';
import type { GroupEstimate, Idea } from '@/domain/ideas/types';
import { splitAddress } from '@/domain/scan/address';
import type { ScanResult } from '@/domain/scan/types';
import { t } from '@/services/i18n';

import { formatInteger } from './numbers';

/** Returns the subtitle of an idea's screens: "Pharmacy · Indiranagar". */
export function describeIdeaInArea(idea: Idea, scan: ScanResult): string {
  return `${t(`ideaNames.${idea.id}`)} · ${splitAddress(scan.address).area}`;
}

/** Names a group's nearest named source place. `remainder` counts the others, if there are any. */
export function describeSourcePlaces(
  scan: ScanResult,
  estimate: GroupEstimate,
): { example: string; remainder: string | null } {
  const places = getSourcePlaces(scan, estimate);
  const place = places.find(({ name }) => name !== '') ?? places.at(0);
  if (!place) {
    const key = estimate.people > 0 ? 'residentsOnly' : 'noPlaces';
    return { example: t(`ideaDetail.walkIns.${key}`), remainder: null };
  }
  const count = places.length - 1;
  return {
    example: place.name || t(`poiTypes.${place.type}`),
    remainder: count > 0 ? t('ideaDetail.walkIns.morePlaces', { count }) : null,
  };
}

/** Distinguishes a count that rounds to zero from zero itself. */
export function formatWalkIns(walkIns: number): string {
  return walkIns > 0 && walkIns < 0.5 ? t('ideaDetail.walkIns.underOne') : formatInteger(walkIns);
}
