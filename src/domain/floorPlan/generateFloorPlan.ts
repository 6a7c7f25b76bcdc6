import sumBy from 'lodash/sumBy';

import type { IdeaId } from '@/domain/ideas/catalogue';

import { MIN_AISLE_WIDTH_M } from './buildLayout';
import { TOLERANCE_M } from './geometry';
import { ZONE_REQUIREMENTS } from './requirements';
import { searchLayouts } from './searchLayouts';
import { getMinLength } from './strips';
import type { FloorPlan, ShopSize } from './types';
import { ZONE_TRAITS } from './zoneKinds';

/** Indian shops are usually deeper than they are wide. */
export const TYPICAL_DEPTH_TO_WIDTH = 1.6;

function roundUpToDecimetre(lengthM: number): number {
  return Math.ceil(lengthM * 10 - TOLERANCE_M) / 10;
}

/** Returns a size that holds the trade's essential zones in one strip beside an aisle. */
export function getRequiredSize(ideaId: IdeaId): ShopSize {
  const zones = ZONE_REQUIREMENTS[ideaId].zones
    .filter(({ isOptional }) => !isOptional)
    .map(({ kind, minAreaM2 }) => ({ minAreaM2, minSideM: ZONE_TRAITS[kind].minSideM }));
  const thickness = roundUpToDecimetre(
    Math.max(
      Math.sqrt(sumBy(zones, 'minAreaM2') / TYPICAL_DEPTH_TO_WIDTH),
      ...zones.map(({ minSideM }) => minSideM),
    ),
  );
  return {
    widthM: roundUpToDecimetre(thickness + MIN_AISLE_WIDTH_M),
    depthM: roundUpToDecimetre(sumBy(zones, (zone) => getMinLength(zone, thickness))),
  };
}

/** Searches for the best layouts of the trade's zones, leaving out optional ones until they fit. */
export function generateFloorPlan(ideaId: IdeaId, size: ShopSize): FloorPlan {
  const { zones, adjacentPairs } = ZONE_REQUIREMENTS[ideaId];
  const essentialCount = zones.filter(({ isOptional }) => !isOptional).length;
  for (let zoneCount = zones.length; zoneCount >= essentialCount; zoneCount--) {
    const layouts = searchLayouts(size, { zones: zones.slice(0, zoneCount), adjacentPairs });
    if (layouts.length > 0) {
      return { fits: true, layouts, omittedZones: zones.slice(zoneCount).map(({ kind }) => kind) };
    }
  }
  return { fits: false, requiredSize: getRequiredSize(ideaId) };
}
