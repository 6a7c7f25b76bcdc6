/** Chooses the area names that fit on the grid without covering anything. */
import type { LatLng } from '@/domain/geo/distance';

import { type Camera, NO_PADDING, type Size, toScreenPoint, toWorldPoint } from '../camera';
import { getRadiusLabelPosition } from '../layers';
import { CONTROL_SIZES } from '../MapControls';
import { PIN_SIZE, RADIUS_LABEL_SIZE } from '../MapSymbols';
import type { AreaMapProps, MapAreaName } from '../types';

const MAX_NAME_COUNT = 14;
const MAX_NAME_WIDTH = 170;
const NAME_HEIGHT = 16;
/** A generous average for the 11-point label font. */
const CHARACTER_WIDTH = 6.8;
const NAME_GAP = 8;

/** A rectangle in screen points, located by its centre. */
interface Box extends Size {
  x: number;
  y: number;
}

export function getNameSize(name: string): Size {
  return {
    width: Math.min(MAX_NAME_WIDTH, Math.ceil(name.length * CHARACTER_WIDTH) + NAME_GAP),
    height: NAME_HEIGHT,
  };
}

function areColliding(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + NAME_GAP
  );
}

function getBox(camera: Camera, position: LatLng, size: Size): Box {
  return { ...toScreenPoint(camera, toWorldPoint(position)), ...size };
}

function getSymbolBoxes({ pin, markers = [], radiusCircle }: AreaMapProps, camera: Camera): Box[] {
  const boxes = (pin ? [pin, ...markers] : markers)
    .map((position) => getBox(camera, position, PIN_SIZE))
    .map((box) => ({ ...box, y: box.y - box.height / 2 }));
  if (radiusCircle)
    boxes.push(getBox(camera, getRadiusLabelPosition(radiusCircle), RADIUS_LABEL_SIZE));
  return boxes;
}

function getControlBoxes(props: AreaMapProps, viewWidth: number, viewBottom: number): Box[] {
  const { legend, zoom, accessory } = CONTROL_SIZES;
  const getCornerBox = (size: Size, side: -1 | 1, bottom = viewBottom): Box => ({
    ...size,
    x: (side * (viewWidth - size.width)) / 2,
    y: bottom - size.height / 2,
  });
  const boxes = [getCornerBox(legend, -1)];
  if (props.accessory) boxes.push(getCornerBox(accessory, 1));
  if (props.isInteractive !== false) {
    boxes.push(getCornerBox(zoom, 1, viewBottom - (props.accessory ? accessory.height : 0)));
  }
  return boxes;
}

/** Returns the `areaNames` wholly in view and clear of symbols, controls and earlier names. */
export function selectAreaNames(props: AreaMapProps, camera: Camera, size: Size): MapAreaName[] {
  const { areaNames = [], padding = NO_PADDING } = props;
  const top = padding.top - size.height / 2;
  const bottom = size.height / 2 - padding.bottom;
  const occupied = [
    ...getSymbolBoxes(props, camera),
    ...getControlBoxes(props, size.width, bottom),
  ];
  const selected: MapAreaName[] = [];
  for (const areaName of areaNames) {
    const box = getBox(camera, areaName, getNameSize(areaName.name));
    const isInView =
      Math.abs(box.x) + box.width / 2 <= size.width / 2 &&
      box.y - box.height >= top &&
      box.y + box.height <= bottom;
    if (!isInView || occupied.some((other) => areColliding(box, other))) continue;
    occupied.push(box);
    selected.push(areaName);
  }
  return selected.slice(0, MAX_NAME_COUNT);
}
