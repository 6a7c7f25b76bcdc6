import { useMemo } from 'react';

import { hasRealDemand, rankIdeas } from '@/domain/ideas/rankIdeas';
import type { Idea } from '@/domain/ideas/types';
import type { ScanResult } from '@/domain/scan/types';
import { useScanStore } from '@/stores/useScanStore';

/** Returns the scan's ideas in the chosen budget band, best first. */
export function useRankedIdeas(scan: ScanResult): Idea[] {
  const budgetBand = useScanStore((state) => state.budgetBand);
  return useMemo(() => rankIdeas(scan, { budgetBand }), [scan, budgetBand]);
}

/**
 * False where no idea of any budget has real demand, so that no score or rank is shown. Demand does
 * not depend on the budget, so the scan is ranked again only when none of `rankedIdeas` has any.
 */
export function useHasRealDemand(scan: ScanResult, rankedIdeas: Idea[]): boolean {
  const hasKnownDemand = hasRealDemand(rankedIdeas);
  return useMemo(() => hasKnownDemand || hasRealDemand(rankIdeas(scan)), [scan, hasKnownDemand]);
}
