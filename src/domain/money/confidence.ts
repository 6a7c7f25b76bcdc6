import { hasRealDemand } from '@/domain/ideas/rankIdeas';
import type { Confidence, Idea } from '@/domain/ideas/types';

/** Why a projection should not be relied on. */
type PlanWarning = 'noDemand' | 'fewBusinesses';

export function getPlanWarning(idea: Idea): PlanWarning | null {
  if (!hasRealDemand([idea])) return 'noDemand';
  return idea.working.confidence.cause === 'fewBusinesses' ? 'fewBusinesses' : null;
}

/** Returns the walk-ins' confidence, or `low` under a warning. */
export function getPlanConfidence(idea: Idea): Confidence {
  return getPlanWarning(idea) ? 'low' : idea.confidence;
}
