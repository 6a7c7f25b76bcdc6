import type { FixtureKind } from '@/domain/floorPlan/types';

/** A rectangle in drawing points. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

function drawBox({ left, top, width, height }: Box): string {
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

/** Draws a box inside `box`; the other arguments are shares of its size. */
function drawPart(box: Box, left: number, top: number, width: number, height: number): string {
  return drawBox({
    left: box.left + left * box.width,
    top: box.top + top * box.height,
    width: width * box.width,
    height: height * box.height,
  });
}

/** Draws a circle inside `box`; `diameter` is a share of its shorter side. */
function drawCircle(box: Box, centreX: number, centreY: number, diameter: number): string {
  const radius = (diameter * Math.min(box.width, box.height)) / 2;
  const arc = `a${radius} ${radius} 0 1 0`;
  const start = `M${box.left + centreX * box.width - radius} ${box.top + centreY * box.height}`;
  return `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function drawBurners(box: Box): string {
  const isWide = box.width > box.height;
  const rings = [0.28, 0.72].map((offset) =>
    drawCircle(box, isWide ? offset : 0.5, isWide ? 0.5 : offset, 0.45),
  );
  return drawBox(box) + rings.join('');
}

function drawTable(box: Box): string {
  const stools = [
    [0.5, 0.11],
    [0.89, 0.5],
    [0.5, 0.89],
    [0.11, 0.5],
  ].map(([centreX, centreY]) => drawCircle(box, centreX, centreY, 0.22));
  return drawPart(box, 0.26, 0.26, 0.48, 0.48) + stools.join('');
}

/** The SVG path of each kind of fixture, so that a zone's fixtures share one path element. */
export const FIXTURE_DRAWERS: Record<FixtureKind, (box: Box) => string> = {
  unit: drawBox,
  shelf: (box) => drawBox(box) + `M${box.left} ${box.top}l${box.width} ${box.height}`,
  burner: drawBurners,
  basin: (box) => drawBox(box) + drawCircle(box, 0.5, 0.5, 0.65),
  table: drawTable,
  chair: (box) => drawCircle(box, 0.5, 0.5, 0.95) + drawCircle(box, 0.5, 0.5, 0.55),
  desk: (box) => drawPart(box, 0, 0, 1, 0.55) + drawCircle(box, 0.5, 0.8, 0.38),
  machine: (box) => drawBox(box) + drawPart(box, 0.18, 0.18, 0.64, 0.64),
};
