import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { TOLERANCE_M } from './geometry';
import { divideStrip, getMinThickness, type ZoneTarget } from './strips';
import type { AisleShape, Layout, Rect, ShopSize } from './types';

export const MIN_AISLE_WIDTH_M = 0.9;

/** The zones on each side of the aisle from the door, front first, and those along the back wall. */
export interface Arrangement {
  left: ZoneTarget[];
  right: ZoneTarget[];
  back: ZoneTarget[];
}

export interface Shop extends ShopSize {
  aisleWidthM: number;
}

function getShape({ left, right, back }: Arrangement): AisleShape {
  if (left.length === 0) return 'front';
  // A single back zone opens onto the end of the aisle; several need a cross aisle.
  if (back.length > 1) return right.length === 0 ? 'corner' : 'tee';
  return right.length === 0 ? 'side' : 'centre';
}

const getTargetArea = (targets: ZoneTarget[]): number => sumBy(targets, 'targetAreaM2');

/** Returns the depth of the back row: its share of `usableDepth`, or its minimum. */
function getBackDepth(shop: Shop, { left, right, back }: Arrangement, usableDepth: number): number {
  const backDepth = getTargetArea(back) / shop.widthM;
  const frontDepth = getTargetArea([...left, ...right]) / (shop.widthM - shop.aisleWidthM);
  const share = backDepth / (backDepth + frontDepth);
  return Math.max(share * usableDepth, getMinThickness(back, shop.widthM));
}

function getLeftWidth({ left, right }: Arrangement, usableWidth: number, depth: number): number {
  const share = getTargetArea(left) / getTargetArea([...left, ...right]);
  const maxWidth = usableWidth - getMinThickness(right, depth);
  return clamp(share * usableWidth, Math.min(getMinThickness(left, depth), maxWidth), maxWidth);
}

function buildFrontAisleLayout(shop: Shop, targets: ZoneTarget[]): Layout | null {
  const { widthM, depthM, aisleWidthM } = shop;
  const row = { x: 0, y: aisleWidthM, width: widthM, depth: depthM - aisleWidthM };
  const zones = divideStrip(row, 'front', targets);
  const aisles = [{ x: 0, y: 0, width: widthM, depth: aisleWidthM }];
  return zones && { shape: 'front', zones, aisles, aisleWidthM, doorX: (widthM - aisleWidthM) / 2 };
}

/** Sizes the zones of `arrangement` to fill `shop`, or returns null when they do not fit. */
export function buildLayout(shop: Shop, arrangement: Arrangement): Layout | null {
  const { widthM, depthM, aisleWidthM } = shop;
  const shape = getShape(arrangement);
  if (widthM < aisleWidthM + TOLERANCE_M) return null;
  if (shape === 'front') return buildFrontAisleLayout(shop, arrangement.back);

  const crossAisleDepth = shape === 'corner' || shape === 'tee' ? aisleWidthM : 0;
  const backDepth = getBackDepth(shop, arrangement, depthM - crossAisleDepth);
  const depth = depthM - crossAisleDepth - backDepth;
  if (depth <= 0) return null;

  const usableWidth = widthM - aisleWidthM;
  const doorX = getLeftWidth(arrangement, usableWidth, depth);
  const leftStrip = { x: 0, y: 0, width: doorX, depth };
  const rightStrip = { x: doorX + aisleWidthM, y: 0, width: usableWidth - doorX, depth };
  const backStrip = { x: 0, y: depthM - backDepth, width: widthM, depth: backDepth };
  const left = divideStrip(leftStrip, 'right', arrangement.left);
  const right = left && divideStrip(rightStrip, 'left', arrangement.right);
  const back = right && divideStrip(backStrip, 'front', arrangement.back);
  if (!left || !right || !back) return null;

  const aisles: Rect[] = [{ x: doorX, y: 0, width: aisleWidthM, depth }];
  if (crossAisleDepth > 0) aisles.push({ x: 0, y: depth, width: widthM, depth: crossAisleDepth });
  return { shape, zones: [...left, ...right, ...back], aisles, aisleWidthM, doorX };
}
