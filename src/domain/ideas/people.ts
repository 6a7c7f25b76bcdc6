import type { Projection } from '@/domain/geo/distance';
import type { Poi, PoiKind } from '@/domain/scan/types';

import type { CustomerGroup, GroupValues, Trade } from './catalogue';

export const CATCHMENT_RADIUS_M = 500;

/** Apartments have no headcount: they are the source places of residents. */
export const GROUP_BY_POI_KIND: Record<PoiKind, CustomerGroup | null> = {
  college: 'students',
  school: 'students',
  office: 'officeWorkers',
  hospital: 'officeWorkers',
  apartment: 'families',
  transit: 'commuters',
  market: 'commuters',
  supplier: null,
};

const DEFAULT_HOSPITAL_FACTOR = 0.3;

/**
 * Returns how often the POI's people buy, relative to their group. Hospitals count under office
 * workers, but patients and visitors buy from few trades.
 */
export function getPlaceFactor(trade: Trade, { kind }: Poi): number {
  return kind === 'hospital' ? (trade.hospitalFactor ?? DEFAULT_HOSPITAL_FACTOR) : 1;
}

/** Returns the metres from the projection's origin to the edge of the POI's site; 0 inside it. */
export function getPoiDistanceM(projection: Projection, poi: Poi): number {
  return Math.max(0, projection.getDistanceM(poi) - poi.extentM);
}

/** Sums `people` over the groups, each weighted by how often it buys from the trade. */
export function getWeightedCustomers({ groupWeights }: Trade, people: GroupValues): number {
  return (
    groupWeights.students * people.students +
    groupWeights.officeWorkers * people.officeWorkers +
    groupWeights.families * people.families +
    groupWeights.commuters * people.commuters
  );
}
