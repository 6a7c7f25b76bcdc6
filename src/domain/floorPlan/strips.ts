import sumBy from 'lodash/sumBy';

import { TOLERANCE_M } from './geometry';
import type { Rect, Zone, ZoneKind } from './types';

/** A zone's limits, and the area that it would ideally get in one shop. */
export interface ZoneTarget {
  kind: ZoneKind;
  minAreaM2: number;
  minSideM: number;
  targetAreaM2: number;
}

/** Returns the least thickness of a strip of `length` that can hold `targets`; 0 for none. */
export function getMinThickness(targets: ZoneTarget[], length: number): number {
  const minSide = Math.max(0, ...targets.map(({ minSideM }) => minSideM));
  return Math.max(minSide, sumBy(targets, 'minAreaM2') / length);
}

export function getMinLength(
  { minAreaM2, minSideM }: Pick<ZoneTarget, 'minAreaM2' | 'minSideM'>,
  thickness: number,
): number {
  return Math.max(minSideM, minAreaM2 / thickness);
}

/**
 * Cuts `strip`, which lies beside an aisle, into one zone for each of `targets`, so that every zone
 * opens onto the aisle. Returns null when their minimum sizes do not fit.
 */
export function divideStrip(
  strip: Rect,
  access: Zone['access'],
  targets: ZoneTarget[],
): Zone[] | null {
  const isRow = access === 'front';
  const length = isRow ? strip.width : strip.depth;
  const thickness = isRow ? strip.depth : strip.width;
  if (targets.some(({ minSideM }) => thickness < minSideM - TOLERANCE_M)) return null;

  const demands = targets.map((target) => {
    const minLength = getMinLength(target, thickness);
    const shortfall = Math.max(TOLERANCE_M, target.targetAreaM2 / thickness - minLength);
    return { kind: target.kind, minLength, shortfall };
  });
  const spareLength = length - sumBy(demands, 'minLength');
  if (spareLength < -TOLERANCE_M) return null;

  const totalShortfall = sumBy(demands, 'shortfall');
  let offset = 0;
  return demands.map(({ kind, minLength, shortfall }) => {
    const start = offset;
    const zoneLength = minLength + (spareLength * shortfall) / totalShortfall;
    offset += zoneLength;
    return isRow
      ? { kind, access, x: strip.x + start, y: strip.y, width: zoneLength, depth: thickness }
      : { kind, access, x: strip.x, y: strip.y + start, width: thickness, depth: zoneLength };
  });
}
