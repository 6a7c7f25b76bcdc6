import { parseLength } from '@/domain/geo/parseLength';
import { SQUARE_METRES_PER_SQUARE_FOOT, type UnitSystem } from '@/domain/geo/units';
import { CATALOGUE, type IdeaId } from '@/domain/ideas/catalogue';
import { getMiddle } from '@/domain/range';
import type { ParseError } from '@/domain/text/parseNumber';

import { getRequiredSize, TYPICAL_DEPTH_TO_WIDTH } from './generateFloorPlan';
import type { ShopSize } from './types';

export const MIN_SIDE_M = 1;
export const MAX_SIDE_M = 50;

type SideError = ParseError | 'outOfRange';

/** Parses one side of a shop to metres. */
export function parseSide(
  text: string,
  unitSystem: UnitSystem,
): { value: number; error?: never } | { value?: never; error: SideError } {
  const result = parseLength(text, unitSystem);
  if (result.error) return result;
  return result.value < MIN_SIDE_M || result.value > MAX_SIDE_M ? { error: 'outOfRange' } : result;
}

/** Returns a size with the trade's typical floor area. */
export function getTypicalSize(ideaId: IdeaId): ShopSize {
  const areaM2 = getMiddle(CATALOGUE[ideaId].areaSqFt) * SQUARE_METRES_PER_SQUARE_FOOT;
  const required = getRequiredSize(ideaId);
  const widthM = Math.max(required.widthM, Math.sqrt(areaM2 / TYPICAL_DEPTH_TO_WIDTH));
  return { widthM, depthM: Math.max(required.depthM, areaM2 / widthM) };
}
