/** Web Mercator camera arithmetic. The functions marked as worklets also run on the UI thread. */
import { type LatLng, METRES_PER_DEGREE } from '@/domain/geo/distance';

import type { Circle, MapPadding } from './types';

export interface Size {
  width: number;
  height: number;
}

/**
 * `x` grows eastwards and `y` southwards. A world point is in Mercator metres; a screen point is
 * in density-independent points from the centre of the map view.
 */
export type Point = { x: number; y: number };

/** The world point at the centre of the map view, and the Mercator metres in one screen point. */
export type Camera = Point & { resolution: number };

export const MIN_RESOLUTION = 0.3;
export const MAX_RESOLUTION = 300;
export const CAMERA_ANIMATION_MS = 300;
export const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_M = METRES_PER_DEGREE / RADIANS_PER_DEGREE;
/** The top margin leaves room for a marker that stands on the rim. */
const FIT_MARGIN = { side: 32, top: 34, bottom: 18 };
const MIN_FIT_DIAMETER = 112;

export function toWorldPoint({ lat, lng }: LatLng): Point {
  return {
    x: lng * METRES_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function toLatLng({ x, y }: Point): LatLng {
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lng: x / METRES_PER_DEGREE,
  };
}

/** Converts metres on the ground at `lat` to Mercator metres. */
export function toWorldLength(lengthM: number, lat: number): number {
  return lengthM / Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getMetresPerPoint(camera: Camera): number {
  return camera.resolution / toWorldLength(1, toLatLng(camera).lat);
}

export function toScreenPoint(camera: Camera, worldPoint: Point): Point {
  'worklet';
  return {
    x: (worldPoint.x - camera.x) / camera.resolution,
    y: (worldPoint.y - camera.y) / camera.resolution,
  };
}

export function fromScreenPoint(camera: Camera, screenPoint: Point): Point {
  'worklet';
  return {
    x: camera.x + screenPoint.x * camera.resolution,
    y: camera.y + screenPoint.y * camera.resolution,
  };
}

/** Moves the map by `offset` screen points. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  const { x, y } = fromScreenPoint(camera, { x: -offset.x, y: -offset.y });
  return { x, y, resolution: camera.resolution };
}

/** Magnifies the map by `factor`, keeping the screen point `anchor` in place. */
export function zoomCamera(camera: Camera, factor: number, anchor: Point): Camera {
  'worklet';
  const { x, y } = fromScreenPoint(camera, anchor);
  const resolution = Math.min(MAX_RESOLUTION, Math.max(MIN_RESOLUTION, camera.resolution / factor));
  return panCamera({ x, y, resolution }, anchor);
}

/** Returns the screen point at the centre of the area that `padding` leaves uncovered. */
export function getPaddedCentre(padding: MapPadding): Point {
  return { x: 0, y: (padding.top - padding.bottom) / 2 };
}

export function fitCamera(focus: Circle, size: Size, padding: MapPadding): Camera {
  const top = padding.top + FIT_MARGIN.top;
  const bottom = padding.bottom + FIT_MARGIN.bottom;
  const diameter = Math.min(size.width - 2 * FIT_MARGIN.side, size.height - top - bottom);
  const resolution =
    toWorldLength(2 * focus.radiusM, focus.lat) / Math.max(MIN_FIT_DIAMETER, diameter);
  return panCamera({ ...toWorldPoint(focus), resolution }, getPaddedCentre({ top, bottom }));
}

/** True when `to` is several screens from `from`, where an animation would show only a blur. */
export function isDistantCamera(from: Camera, to: Camera, size: Size): boolean {
  const { x, y } = toScreenPoint(from, to);
  return Math.hypot(x, y) > 2 * size.height;
}
