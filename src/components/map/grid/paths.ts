/** Builds SVG paths. Thousands of shapes stay cheap because those of one colour share a path. */
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { ColorName } from '@/constants/colors';
import type { LatLng } from '@/domain/geo/distance';

import { type Point, toWorldLength, toWorldPoint } from '../camera';
import { getDotRadius, getHeatOpacity, HEAT_CELL_FILL_SHARE } from '../layers';
import type { Circle, MapCircle, MapDot, MapHeat } from '../types';
import type { Canvas } from './canvas';

const HEAT_CORNER_SHARE = 0.22;

interface ColoredPath {
  color: ColorName;
  path: string;
}

const roundCoordinate = (value: number): number => Math.round(value * 10) / 10;

function toCanvasPoint(canvas: Canvas, position: LatLng): Point {
  const { x, y } = toWorldPoint(position);
  return {
    x: roundCoordinate((x - canvas.left) / canvas.resolution),
    y: roundCoordinate((y - canvas.top) / canvas.resolution),
  };
}

function toCanvasLength(canvas: Canvas, lengthM: number, lat: number): number {
  return roundCoordinate(toWorldLength(lengthM, lat) / canvas.resolution);
}

function isOnCanvas(canvas: Canvas, { x, y }: Point, margin = 0): boolean {
  return x >= -margin && y >= -margin && x <= canvas.width + margin && y <= canvas.height + margin;
}

/** Joins `paths` by colour, the commonest colour first so that it cannot bury the others. */
function mergeByColor(paths: ColoredPath[]): ColoredPath[] {
  const groups = sortBy(Object.values(groupBy(paths, 'color')), (group) => -group.length);
  return groups.map((group) => ({
    color: group[0].color,
    path: group.map(({ path }) => path).join(''),
  }));
}

export function buildCirclePath(canvas: Canvas, circle: Circle): string {
  const { x, y } = toCanvasPoint(canvas, circle);
  const radius = toCanvasLength(canvas, circle.radiusM, circle.lat);
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x} ${y}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function buildCirclePaths(canvas: Canvas, circles: readonly MapCircle[]): ColoredPath[] {
  return mergeByColor(
    circles.map((circle) => ({ color: circle.color, path: buildCirclePath(canvas, circle) })),
  );
}

/** Each dot is a segment of almost no length, which a round line cap draws as a disc. */
export function buildDotPaths(
  canvas: Canvas,
  dots: readonly MapDot[],
): { radius: number; paths: ColoredPath[] } {
  const segments: ColoredPath[] = [];
  for (const dot of dots) {
    const point = toCanvasPoint(canvas, dot);
    if (isOnCanvas(canvas, point))
      segments.push({ color: dot.color, path: `M${point.x} ${point.y}h0.01` });
  }
  return {
    radius: getDotRadius(segments.length, canvas.width * canvas.height),
    paths: mergeByColor(segments),
  };
}

/** Returns a rounded square, relative to its centre. */
function buildRoundedSquare(width: number): string {
  const corner = roundCoordinate(width * HEAT_CORNER_SHARE);
  const side = roundCoordinate(width - 2 * corner);
  return (
    `m${-side / 2} ${-width / 2}h${side}q${corner} 0 ${corner} ${corner}` +
    `v${side}q0 ${corner} ${-corner} ${corner}h${-side}q${-corner} 0 ${-corner} ${-corner}` +
    `v${-side}q0 ${-corner} ${corner} ${-corner}z`
  );
}

export function buildHeatPaths(
  canvas: Canvas,
  { cells, cellSizeM, isDimmed }: MapHeat,
): { opacity: number; path: string }[] {
  if (cells.length === 0) return [];
  const width = toCanvasLength(canvas, cellSizeM * HEAT_CELL_FILL_SHARE, cells[0].lat);
  const square = buildRoundedSquare(width);
  const pathByOpacity = new Map<number, string>();
  for (const cell of cells) {
    const point = toCanvasPoint(canvas, cell);
    if (!isOnCanvas(canvas, point, width)) continue;
    const opacity = getHeatOpacity(cell.weight, isDimmed);
    pathByOpacity.set(
      opacity,
      `${pathByOpacity.get(opacity) ?? ''}M${point.x} ${point.y}${square}`,
    );
  }
  return Array.from(pathByOpacity, ([opacity, path]) => ({ opacity, path }));
}
