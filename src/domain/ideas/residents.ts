import { createProjection, type Offset } from '@/domain/geo/distance';
import type { ScanResult } from '@/domain/scan/types';

type PopulationGrid = Pick<ScanResult, 'lat' | 'lng' | 'populationCells' | 'populationCellSizeDeg'>;

/** Integrates the unit circle's height, sqrt(1 − x²), from 0 to `x`. */
function integrateArc(x: number): number {
  return (x * Math.sqrt(1 - x * x) + Math.asin(x)) / 2;
}

/** Returns the signed area of the unit disc within the rectangle from (0, 0) to (`x`, `y`). */
function getCornerArea(x: number, y: number): number {
  const width = Math.min(1, Math.abs(x));
  const height = Math.min(1, Math.abs(y));
  const arcStart = Math.sqrt(1 - height * height);
  const area =
    width <= arcStart
      ? width * height
      : arcStart * height + integrateArc(width) - integrateArc(arcStart);
  return x * y < 0 ? -area : area;
}

/**
 * Creates a function that counts the residents of a circle, weighting each population cell by its
 * exact overlap. `centre` is an offset from the scan's pin.
 */
export function createResidentCounter(
  grid: PopulationGrid,
): (centre: Offset, radiusM: number) => number {
  const { toOffset } = createProjection(grid);
  const sizeDeg = grid.populationCellSizeDeg;
  const { x: widthM, y: heightM } = toOffset({ lat: grid.lat + sizeDeg, lng: grid.lng + sizeDeg });
  const cells = grid.populationCells.map((cell) => {
    const { x, y } = toOffset(cell);
    const densityPerM2 = cell.population / (widthM * heightM);
    return { west: x - widthM / 2, south: y - heightM / 2, densityPerM2 };
  });

  return ({ x, y }, radiusM) => {
    let residentCount = 0;
    for (const cell of cells) {
      const left = (cell.west - x) / radiusM;
      const right = left + widthM / radiusM;
      if (left >= 1 || right <= -1) continue;
      const bottom = (cell.south - y) / radiusM;
      const top = bottom + heightM / radiusM;
      if (bottom >= 1 || top <= -1) continue;
      const unitArea =
        getCornerArea(right, top) -
        getCornerArea(left, top) -
        getCornerArea(right, bottom) +
        getCornerArea(left, bottom);
      residentCount += Math.max(0, unitArea) * radiusM * radiusM * cell.densityPerM2;
    }
    return residentCount;
  };
}
