/** Chooses and positions the area names that fit on the grid without covering anything. */
import type { LatLng } from '@/domain/geo/distance';

import {
  type Camera,
  fromScreenPoint,
  getPaddedCentre,
  NO_PADDING,
  type Point,
  type Size,
  toLatLng,
  toScreenPoint,
  toWorldLength,
  toWorldPoint,
} from '../camera';
import { getRadiusLabelPosition, getSelectedDot, SELECTED_DOT_SIZE } from '../layers';
import { CONTROL_SIZES } from '../MapControls';
import { PIN_SIZE, RADIUS_LABEL_SIZE } from '../MapSymbols';
import type { AreaMapProps, Circle, MapAreaName } from '../types';

const MAX_NAME_COUNT = 12;
const MAX_NAME_WIDTH = 170;
const NAME_HEIGHT = 16;
/** A generous average for the 11-point label font. */
const CHARACTER_WIDTH = 6.6;
const NAME_GAP = 8;
const MAX_COVERED_HEAT_WEIGHT = 0.2;
/** A name marks an area, not a point, so it may shift by these shares of its own size. */
const SHIFTS: Point[] = [
  { x: 0, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: -0.35, y: 0 },
  { x: 0.35, y: 0 },
];

/** A rectangle in screen points, located by its centre. */
type Box = Point & Size;

export function getNameSize(name: string): Size {
  return {
    width: Math.min(MAX_NAME_WIDTH, Math.ceil(name.length * CHARACTER_WIDTH) + NAME_GAP),
    height: NAME_HEIGHT,
  };
}

function getBox(camera: Camera, position: LatLng, size: Size): Box {
  return { ...toScreenPoint(camera, toWorldPoint(position)), ...size };
}

function areColliding(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + NAME_GAP
  );
}

function isCrossedByCircle(box: Box, circle: Circle, camera: Camera): boolean {
  const centre = toScreenPoint(camera, toWorldPoint(circle));
  const radius = toWorldLength(circle.radiusM, circle.lat) / camera.resolution;
  const x = Math.abs(box.x - centre.x);
  const y = Math.abs(box.y - centre.y);
  const nearest = Math.hypot(Math.max(0, x - box.width / 2), Math.max(0, y - box.height / 2));
  return nearest < radius && radius < Math.hypot(x + box.width / 2, y + box.height / 2);
}

/** Compares in degrees, which spares projecting thousands of `positions` for each box. */
function isCoveringAny(box: Box, positions: readonly LatLng[], camera: Camera): boolean {
  const getCorner = (side: number): LatLng =>
    toLatLng(
      fromScreenPoint(camera, {
        x: box.x + (side * box.width) / 2,
        y: box.y + (side * box.height) / 2,
      }),
    );
  const { lat: north, lng: west } = getCorner(-1);
  const { lat: south, lng: east } = getCorner(1);
  return positions.some(({ lat, lng }) => lat < north && lat > south && lng > west && lng < east);
}

function getSymbolBoxes(props: AreaMapProps, camera: Camera): Box[] {
  const { pin, markers = [], radiusCircle } = props;
  const selectedDot = getSelectedDot(props);
  const boxes = (pin ? [pin, ...markers] : markers)
    .map((position) => getBox(camera, position, PIN_SIZE))
    .map((box) => ({ ...box, y: box.y - box.height / 2 }));
  if (selectedDot) boxes.push(getBox(camera, selectedDot, SELECTED_DOT_SIZE));
  if (radiusCircle) {
    boxes.push(getBox(camera, getRadiusLabelPosition(radiusCircle, markers), RADIUS_LABEL_SIZE));
  }
  return boxes;
}

function getControlBoxes(props: AreaMapProps, view: Box): Box[] {
  const { legend, zoom, accessory } = CONTROL_SIZES;
  const getCornerBox = (size: Size, side: -1 | 1, bottomOffset = 0): Box => ({
    ...size,
    x: (side * (view.width - size.width)) / 2,
    y: view.y + (view.height - size.height) / 2 - bottomOffset,
  });
  const boxes = [getCornerBox(legend, -1)];
  if (props.accessory) boxes.push(getCornerBox(accessory, 1));
  if (props.isInteractive !== false)
    boxes.push(getCornerBox(zoom, 1, props.accessory ? accessory.height : 0));
  return boxes;
}

/** Returns the `areaNames` in view, moved clear of symbols, controls, data and earlier names. */
export function placeAreaNames(props: AreaMapProps, camera: Camera, size: Size): MapAreaName[] {
  const {
    areaNames = [],
    padding = NO_PADDING,
    radiusCircle,
    walkingRing,
    dots = [],
    heat,
  } = props;
  const view = {
    ...getPaddedCentre(padding),
    width: size.width,
    height: size.height - padding.top - padding.bottom,
  };
  const occupied = [...getSymbolBoxes(props, camera), ...getControlBoxes(props, view)];
  const hotCells = heat?.cells.filter(({ weight }) => weight > MAX_COVERED_HEAT_WEIGHT) ?? [];
  const isFree = (box: Box): boolean =>
    Math.abs(box.x) <= (view.width - box.width) / 2 &&
    Math.abs(box.y - view.y) <= view.height / 2 - box.height &&
    !occupied.some((other) => areColliding(box, other)) &&
    ![radiusCircle, walkingRing].some(
      (circle) => circle && isCrossedByCircle(box, circle, camera),
    ) &&
    ![dots, hotCells].some((positions) => isCoveringAny(box, positions, camera));

  const placedNames: MapAreaName[] = [];
  for (const areaName of areaNames) {
    if (placedNames.length === MAX_NAME_COUNT) break;
    const box = getBox(camera, areaName, getNameSize(areaName.name));
    const freeBox = SHIFTS.map(({ x, y }) => ({
      ...box,
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    })).find(isFree);
    if (!freeBox) continue;
    occupied.push(freeBox);
    placedNames.push({ ...areaName, ...toLatLng(fromScreenPoint(camera, freeBox)) });
  }
  return placedNames;
}
