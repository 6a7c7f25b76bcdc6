import sortBy from 'lodash/sortBy';

import { createProjection } from '@/domain/geo/distance';
import { getPoisWithBuffer } from '@/domain/scan/buffer';
import type { Competitor, Poi, ScanResult } from '@/domain/scan/types';

import { getPoiDistanceM } from './people';
import type { GroupEstimate, Idea } from './types';

type WithDistance<Place> = Place & { distanceM: number };

/** Returns the group's source places, nearest first. */
export function getSourcePlaces(scan: ScanResult, { poiIds }: GroupEstimate): WithDistance<Poi>[] {
  const projection = createProjection(scan);
  const ids = new Set(poiIds);
  const places = getPoisWithBuffer(scan)
    .filter(({ id }) => ids.has(id))
    .map((poi) => ({ ...poi, distanceM: getPoiDistanceM(projection, poi) }));
  return sortBy(places, 'distanceM');
}

/** Returns the idea's competitors in the scan radius, nearest first. */
export function getIdeaCompetitors(scan: ScanResult, idea: Idea): WithDistance<Competitor>[] {
  const projection = createProjection(scan);
  const competitors = scan.competitors
    .filter(({ category }) => category === idea.category)
    .map((competitor) => ({ ...competitor, distanceM: projection.getDistanceM(competitor) }));
  return sortBy(competitors, 'distanceM');
}
