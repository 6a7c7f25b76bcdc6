import clamp from 'lodash/clamp';

import { createProjection } from '@/domain/geo/distance';
import { hasRealDemand, rankIdeas } from '@/domain/ideas/rankIdeas';
import type { ScanResult } from '@/domain/scan/types';

import type { ScanSummary } from './types';

export const HEAT_GRID_SIZE = 9;
export const MAX_HEAT_LEVEL = 9;

/** Averages the scan's heat cells onto a small grid that spans its circle. */
function buildHeatGrid(scan: ScanResult): string {
  const projection = createProjection(scan);
  const gridCellSizeM = (2 * scan.radiusM) / HEAT_GRID_SIZE;
  const toGridIndex = (offsetM: number): number =>
    clamp(Math.floor((offsetM + scan.radiusM) / gridCellSizeM), 0, HEAT_GRID_SIZE - 1);
  const weightSums = new Array<number>(HEAT_GRID_SIZE ** 2).fill(0);
  for (const cell of scan.heatCells) {
    const { x, y } = projection.toOffset(cell);
    weightSums[toGridIndex(-y) * HEAT_GRID_SIZE + toGridIndex(x)] += cell.weight;
  }
  const heatCellsPerGridCell = (gridCellSizeM / scan.heatCellSizeM) ** 2;
  return weightSums
    .map((sum) => Math.round(MAX_HEAT_LEVEL * Math.min(1, sum / heatCellsPerGridCell)))
    .join('');
}

export function summariseScan(scan: ScanResult): ScanSummary {
  const { id, lat, lng, radiusM, address, scannedAt } = scan;
  const ideas = rankIdeas(scan);
  return {
    scanId: id,
    lat,
    lng,
    radiusM,
    address,
    scannedAt,
    isSample: scan.dataSources.isSample,
    bestIdea: hasRealDemand(ideas) ? { id: ideas[0].id, score: ideas[0].score } : null,
    heatGrid: buildHeatGrid(scan),
  };
}
