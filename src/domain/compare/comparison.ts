import { hasRealDemand, rankIdeas } from '@/domain/ideas/rankIdeas';
import type { Idea } from '@/domain/ideas/types';
import { getMappingLevel } from '@/domain/scan/mappingLevel';
import type { ScanResult } from '@/domain/scan/types';

export const MIN_COMPARED_LOCATIONS = 2;
export const MAX_COMPARED_LOCATIONS = 3;
const TOP_IDEA_COUNT = 3;

export interface ComparedLocation {
  scan: ScanResult;
  /** Empty where the location has no real demand. */
  topIdeas: Idea[];
  bestScore: number | null;
  isThinlyMapped: boolean;
}

export function measureLocation(scan: ScanResult): ComparedLocation {
  const ideas = rankIdeas(scan);
  const topIdeas = hasRealDemand(ideas) ? ideas.slice(0, TOP_IDEA_COUNT) : [];
  return {
    scan,
    topIdeas,
    bestScore: topIdeas.at(0)?.score ?? null,
    isThinlyMapped: ['few', 'thin'].includes(getMappingLevel(scan)),
  };
}

/** Flags the highest of `values`, ignoring nulls. Flags none when all are equal. */
export function flagHighest(values: readonly (number | null)[]): boolean[] {
  const highest = Math.max(...values.filter((value) => value !== null));
  const areAllEqual = values.every((value) => value === values[0]);
  return values.map((value) => !areAllEqual && value === highest);
}

/** Flags the fewest competitors, or none when a thin map makes the counts incomparable. */
export function flagFewestCompetitors(locations: readonly ComparedLocation[]): boolean[] {
  if (locations.some(({ isThinlyMapped }) => isThinlyMapped)) return locations.map(() => false);
  return flagHighest(locations.map(({ scan }) => -scan.competitors.length));
}

export function haveDifferentRadii(locations: readonly ComparedLocation[]): boolean {
  return new Set(locations.map(({ scan }) => scan.radiusM)).size > 1;
}
