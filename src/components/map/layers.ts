/** The appearance and behaviour that both renderers share. */
import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';

import { createProjection, type LatLng } from '@/domain/geo/distance';

import type { AreaMapProps, Circle, MapDot } from './types';

export const RADIUS_LINE_WIDTH = 1.5;
export const WALKING_RING_DASHES = [3, 4];
export const CIRCLE_FILL_OPACITY = 0.14;
export const DOT_HALO_WIDTH = 0.8;
export const SELECTED_DOT = { radius: 8, ringWidth: 3 };
const SELECTED_DOT_DIAMETER = 2 * (SELECTED_DOT.radius + SELECTED_DOT.ringWidth);
export const SELECTED_DOT_SIZE = { width: SELECTED_DOT_DIAMETER, height: SELECTED_DOT_DIAMETER };
/** The share of a heat cell's width that is painted; the rest separates it from its neighbours. */
export const HEAT_CELL_FILL_SHARE = 0.9;

/** From quiet to busy. There are few levels, so that cells of one opacity share a path. */
export const HEAT_OPACITIES = [0.06, 0.16, 0.32, 0.5, 0.66, 0.8, 0.91, 1];

const DIMMED_HEAT_FACTOR = 0.45;
const DOT_TOUCH_RADIUS = 22;
const MIN_DOT_RADIUS = 1.6;
export const MAX_DOT_RADIUS = 5;
/** A dot's radius as a share of the distance between evenly spread dots. */
const DOT_RADIUS_SHARE = 0.26;
const TYPICAL_MAP_AREA = 340 ** 2;
/** Shops cluster along streets, so a larger canvas gives them no more room than this. */
const MAX_DOT_AREA = 2 * TYPICAL_MAP_AREA;
/** A marker nearer to the radius label than this share of the radius would cover it. */
const LABEL_CLEARANCE_SHARE = 0.4;

/** `weight` is between 0 and 1. */
export function getHeatOpacity(weight: number, isDimmed = false): number {
  const opacity = HEAT_OPACITIES[Math.round(weight * (HEAT_OPACITIES.length - 1))];
  return isDimmed ? opacity * DIMMED_HEAT_FACTOR : opacity;
}

/** Dots shrink as they crowd `area`, in square points, so that streets stay distinct. */
export function getDotRadius(dotCount: number, area = TYPICAL_MAP_AREA): number {
  const spacing = Math.sqrt(Math.min(area, MAX_DOT_AREA) / dotCount);
  return clamp(DOT_RADIUS_SHARE * spacing, MIN_DOT_RADIUS, MAX_DOT_RADIUS);
}

export function getDistinctWalkingRing({
  walkingRing,
  radiusCircle,
}: Pick<AreaMapProps, 'walkingRing' | 'radiusCircle'>): Circle | undefined {
  const isCoincident =
    walkingRing?.lat === radiusCircle?.lat &&
    walkingRing?.lng === radiusCircle?.lng &&
    walkingRing?.radiusM === radiusCircle?.radiusM;
  return isCoincident ? undefined : walkingRing;
}

export function getSelectedDot({ dots, selectedDotId }: AreaMapProps): MapDot | undefined {
  return selectedDotId ? dots?.find(({ id }) => id === selectedDotId) : undefined;
}

/** Returns the top of `circle`, or its bottom when one of `markers` stands near the top. */
export function getRadiusLabelPosition(circle: Circle, markers: readonly LatLng[] = []): LatLng {
  const { toLatLng } = createProjection(circle);
  const top = toLatLng({ x: 0, y: circle.radiusM });
  const { getDistanceM } = createProjection(top);
  const isCovered = markers.some(
    (marker) => getDistanceM(marker) < LABEL_CLEARANCE_SHARE * circle.radiusM,
  );
  return isCovered ? toLatLng({ x: 0, y: -circle.radiusM }) : top;
}

/** Handles a tap at `position`: it places a movable pin, and selects the nearest dot in reach. */
export function handleMapPress(
  { onPinMove, onDotPress, dots }: AreaMapProps,
  position: LatLng,
  metresPerPoint: number,
): void {
  onPinMove?.(position);
  if (!onDotPress) return;
  const { getDistanceM } = createProjection(position);
  const nearestDot = minBy(dots, getDistanceM);
  const isInReach = nearestDot && getDistanceM(nearestDot) <= DOT_TOUCH_RADIUS * metresPerPoint;
  onDotPress(isInReach ? nearestDot.id : null);
}
