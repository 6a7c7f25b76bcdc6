import sortBy from 'lodash/sortBy';

import { createProjection } from '@/domain/geo/distance';
import { getPoisWithBuffer } from '@/domain/scan/buffer';
import type { Category, Poi, ScanResult } from '@/domain/scan/types';

/** Returns the suppliers of `category` in the scan and its buffer, nearest first. */
export function findSuppliers(scan: ScanResult, category: Category): Poi[] {
  const suppliers = getPoisWithBuffer(scan).filter(({ supplies }) => supplies.includes(category));
  return sortBy(suppliers, createProjection(scan).getDistanceM);
}
