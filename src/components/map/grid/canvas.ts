/** Decides which part of the world the grid map draws, and when it draws it again. */
import { type Camera, type Size, toScreenPoint, toWorldLength, toWorldPoint } from '../camera';
import type { AreaMapProps, Circle } from '../types';

/** A rectangle in Mercator metres. */
interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The drawn rectangle: its world `left` and `top`, and its size in screen points. */
export interface Canvas extends Size {
  left: number;
  top: number;
  resolution: number;
}

export type CanvasLayers = Pick<
  AreaMapProps,
  'radiusCircle' | 'walkingRing' | 'circles' | 'heat' | 'dots'
>;

/** Points drawn beyond each edge of the view. Android holds the canvas as one bitmap. */
const OVERSCAN = 200;
const REDRAW_DISTANCE = OVERSCAN / 2;
const REDRAW_ZOOM_FACTOR = 1.5;
/** Room for strokes and dots at the edge of the content, in points. */
const CONTENT_MARGIN = 12;

/** True when `camera` has moved far enough from `drawnCamera` to approach the canvas's edge. */
export function isRedrawDue(drawnCamera: Camera, camera: Camera): boolean {
  'worklet';
  const { x, y } = toScreenPoint(drawnCamera, camera);
  const zoomFactor = camera.resolution / drawnCamera.resolution;
  return (
    Math.max(Math.abs(x), Math.abs(y)) > REDRAW_DISTANCE ||
    Math.max(zoomFactor, 1 / zoomFactor) > REDRAW_ZOOM_FACTOR
  );
}

/** Returns the bounds of everything in `layers`, or null when they are empty. */
export function getContentBounds(layers: CanvasLayers): Bounds | null {
  const { radiusCircle, walkingRing, circles = [], heat, dots = [] } = layers;
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  const include = (centre: Omit<Circle, 'radiusM'>, radiusM: number): void => {
    const { x, y } = toWorldPoint(centre);
    const radius = toWorldLength(radiusM, centre.lat);
    bounds.left = Math.min(bounds.left, x - radius);
    bounds.top = Math.min(bounds.top, y - radius);
    bounds.right = Math.max(bounds.right, x + radius);
    bounds.bottom = Math.max(bounds.bottom, y + radius);
  };
  for (const circle of [radiusCircle, walkingRing, ...circles]) {
    if (circle) include(circle, circle.radiusM);
  }
  heat?.cells.forEach((cell) => include(cell, heat.cellSizeM / 2));
  dots.forEach((dot) => include(dot, 0));
  return Number.isFinite(bounds.left) ? bounds : null;
}

/**
 * Returns the part of `content` in or near the view, or null when none is. While all of `content`
 * is near, a pan leaves the result unchanged and nothing is drawn again.
 */
export function getCanvas(content: Bounds, camera: Camera, size: Size): Canvas | null {
  const { resolution } = camera;
  const margin = CONTENT_MARGIN * resolution;
  const reachX = (size.width / 2 + OVERSCAN) * resolution;
  const reachY = (size.height / 2 + OVERSCAN) * resolution;
  const left = Math.max(content.left - margin, camera.x - reachX);
  const top = Math.max(content.top - margin, camera.y - reachY);
  const width = Math.ceil(
    (Math.min(content.right + margin, camera.x + reachX) - left) / resolution,
  );
  const height = Math.ceil(
    (Math.min(content.bottom + margin, camera.y + reachY) - top) / resolution,
  );
  return width > 0 && height > 0 ? { left, top, width, height, resolution } : null;
}
