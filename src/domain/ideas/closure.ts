import clamp from 'lodash/clamp';

import type { ScanResult } from '@/domain/scan/types';

import { FITTED } from './parameters';
import type { ClosureWorking } from './types';

export const MIN_SHOPS_FOR_CLOSURE = 30;

/** The local share is averaged with this many shops at the usual share. */
const PRIOR_SHOP_COUNT = 100;
const MIN_LOCAL_RATIO = 0.7;
const MAX_LOCAL_RATIO = 1.5;

export type LocalClosure = Omit<ClosureWorking, 'baselineRate'>;

/** Counts surveyed shops only, since a shop that nobody checked cannot have been marked closed. */
export function measureClosure(
  scan: Pick<ScanResult, 'competitors' | 'closedShops'>,
): LocalClosure {
  const closedCount = scan.closedShops.length;
  const shopCount = closedCount + scan.competitors.filter(({ isSurveyed }) => isSurveyed).length;
  if (shopCount < MIN_SHOPS_FOR_CLOSURE) {
    return { basis: 'typical', localRatio: 1, closedCount, shopCount };
  }
  const ratio =
    (closedCount / FITTED.usualClosedShare + PRIOR_SHOP_COUNT) / (shopCount + PRIOR_SHOP_COUNT);
  const localRatio = clamp(ratio, MIN_LOCAL_RATIO, MAX_LOCAL_RATIO);
  return { basis: 'local', localRatio, closedCount, shopCount };
}
