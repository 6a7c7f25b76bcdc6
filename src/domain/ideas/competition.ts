import { MIN_MAPPED_BUSINESSES } from '@/domain/scan/mappingLevel';
import type { Category, Competitor } from '@/domain/scan/types';

import { FITTED } from './parameters';
import type { GapWorking, WeaknessWorking } from './types';

export const NEUTRAL_SCORE = 50;
/** Added to the expected and the mapped count, so that small counts give a gap near neutral. */
const GAP_PRIOR_COUNT = 3;

/** Below this many expected and mapped competitors together, a difference is chance. */
const MIN_GAP_EVIDENCE_COUNT = 2;
const MIN_RATING = 1;
const MAX_RATING = 5;

/** `businessCount` includes the `competitorCount` shops of the category. */
export function measureGap(
  category: Category,
  competitorCount: number,
  businessCount: number,
): GapWorking {
  const share = FITTED.usualShares[category] ?? 0;
  const otherBusinessCount = businessCount - competitorCount;
  const expectedCount = (otherBusinessCount * share) / (1 - share);
  return { competitorCount, expectedCount, otherBusinessCount };
}

export function getGapScore({ competitorCount, expectedCount }: GapWorking): number {
  return (
    (100 * (expectedCount + GAP_PRIOR_COUNT)) /
    (expectedCount + competitorCount + 2 * GAP_PRIOR_COUNT)
  );
}

export function hasGapEvidence(gap: GapWorking): boolean {
  return (
    gap.competitorCount + gap.otherBusinessCount >= MIN_MAPPED_BUSINESSES &&
    gap.competitorCount + gap.expectedCount >= MIN_GAP_EVIDENCE_COUNT
  );
}

export function measureWeakness(competitors: readonly Competitor[]): WeaknessWorking {
  let ratingSum = 0;
  let ratedCount = 0;
  for (const { rating } of competitors) {
    if (rating === null) continue;
    ratingSum += rating;
    ratedCount += 1;
  }
  return { averageRating: ratedCount === 0 ? null : ratingSum / ratedCount, ratedCount };
}

export function getWeaknessScore({ averageRating }: WeaknessWorking): number {
  if (averageRating === null) return NEUTRAL_SCORE;
  const score = (100 * (MAX_RATING - averageRating)) / (MAX_RATING - MIN_RATING);
  return Math.min(100, Math.max(0, score));
}
