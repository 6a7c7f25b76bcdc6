import { hasRealDemand, rankIdeas } from '@/domain/ideas/rankIdeas';
import type { Idea } from '@/domain/ideas/types';
import { getMappingLevel, type MappingLevel } from '@/domain/scan/mappingLevel';
import type { ScanResult } from '@/domain/scan/types';

export const MIN_COMPARED_LOCATIONS = 2;
export const MAX_COMPARED_LOCATIONS = 3;
export const TOP_IDEA_COUNT = 3;

export interface ComparedLocation {
  scan: ScanResult;
  /** Empty where the location has no real demand. */
  topIdeas: Idea[];
  bestScore: number | null;
  mappingLevel: MappingLevel;
}

export function measureLocation(scan: ScanResult): ComparedLocation {
  const ideas = rankIdeas(scan);
  const topIdeas = hasRealDemand(ideas) ? ideas.slice(0, TOP_IDEA_COUNT) : [];
  return {
    scan,
    topIdeas,
    bestScore: topIdeas.at(0)?.score ?? null,
    mappingLevel: getMappingLevel(scan),
  };
}

/** Flags the highest of `values`, ignoring nulls. Flags none when all are equal. */
export function flagHighest(values: readonly (number | null)[]): boolean[] {
  const highest = Math.max(...values.filter((value) => value !== null));
  const areAllEqual = values.every((value) => value === values[0]);
  return values.map((value) => !areAllEqual && value === highest);
}

export function haveDifferentRadii(locations: readonly ComparedLocation[]): boolean {
  return new Set(locations.map(({ scan }) => scan.radiusM)).size > 1;
}

/** Flags the most people or, across different radii, the highest density. */
export function flagMostPeople(locations: readonly ComparedLocation[]): boolean[] {
  const measure = haveDifferentRadii(locations) ? 'densityPerKm2' : 'population';
  // Estimates that print alike, with two significant digits, are a tie.
  return flagHighest(
    locations.map(({ scan }) => Number(scan.demographics[measure].toPrecision(2))),
  );
}

/** True when the radii are equal and the map is about as complete at every location. */
function areShopCountsComparable(locations: readonly ComparedLocation[]): boolean {
  return (
    !haveDifferentRadii(locations) &&
    locations.every(({ mappingLevel }) => mappingLevel === locations[0].mappingLevel) &&
    ['good', 'partial'].includes(locations[0].mappingLevel)
  );
}

export function flagFewestCompetitors(locations: readonly ComparedLocation[]): boolean[] {
  if (!areShopCountsComparable(locations)) return locations.map(() => false);
  return flagHighest(locations.map(({ scan }) => -scan.competitors.length));
}
