import type { Rect } from './types';

/** Absorbs floating-point error in comparisons of lengths. */
export const TOLERANCE_M = 1e-6;

/** Two zones that share less boundary than this only meet at a corner. */
const MIN_SHARED_LENGTH_M = 0.5;

export function getArea({ width, depth }: Rect): number {
  return width * depth;
}

/** Returns the overlap of two rectangles along each axis; a negative value is a gap. */
export function getOverlap(a: Rect, b: Rect): { x: number; y: number } {
  return {
    x: Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x),
    y: Math.min(a.y + a.depth, b.y + b.depth) - Math.max(a.y, b.y),
  };
}

/** True when the rectangles face each other with at most `maxGapM` between them. */
export function areFacing(a: Rect, b: Rect, maxGapM: number): boolean {
  const { x, y } = getOverlap(a, b);
  return (
    Math.max(x, y) >= MIN_SHARED_LENGTH_M - TOLERANCE_M && Math.min(x, y) >= -maxGapM - TOLERANCE_M
  );
}
