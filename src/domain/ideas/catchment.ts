import { createProjection, type Projection } from '@/domain/geo/distance';
import type { Poi, PoiType, ScanResult } from '@/domain/scan/types';

import type { CustomerGroup, GroupValues } from './catalogue';
import { CATCHMENT_RADIUS_M, getPoiDistanceM, GROUP_BY_POI_KIND } from './people';
import { createResidentCounter } from './residents';
import type { NeighbourKind, PlaceClass } from './types';

const CLASS_BY_POI_TYPE: Record<PoiType, PlaceClass | null> = {
  university: 'college',
  college: 'college',
  school: 'school',
  office: 'office',
  office_building: 'office',
  government_office: 'office',
  hospital: 'hospital',
  clinic: 'clinic',
  apartment: 'apartment',
  metro_station: 'station',
  rail_station: 'station',
  bus_station: 'station',
  bus_stop: 'busStop',
  marketplace: 'market',
  mall: 'mall',
  supplier: null,
};

export interface Tally {
  count: number;
  /** The sum of the members' proximity weights. */
  weight: number;
}

export interface PlaceTally extends Tally {
  group: CustomerGroup;
  /** The sum of the members' headcounts, each times its proximity weight. */
  weightedPeople: number;
}

/** What lies within `CATCHMENT_RADIUS_M` of a pin. It is the same at every scan radius. */
export interface Catchment {
  people: GroupValues;
  /** As `people`, with each source place's headcount times its proximity weight. */
  weightedPeople: GroupValues;
  /** Nearest first. */
  poiIds: Record<CustomerGroup, string[]>;
  places: Map<PlaceClass, PlaceTally>;
  shops: Map<NeighbourKind, Tally>;
  allShops: Tally;
}

/**
 * Falls to 0 at the catchment's edge, so that a small move of the pin changes demand smoothly.
 * It averages 1 over the catchment, so weighted and plain totals have the same scale.
 */
function getProximityWeight(distanceM: number): number {
  return 2 * (1 - (distanceM / CATCHMENT_RADIUS_M) ** 2);
}

function findNearbyPois(
  scan: ScanResult,
  projection: Projection,
): { poi: Poi; distanceM: number }[] {
  const nearby: { poi: Poi; distanceM: number }[] = [];
  // A campus whose centre is beyond the scan radius can still have its edge in the catchment.
  for (const poi of scan.pois.concat(scan.bufferPois)) {
    const distanceM = getPoiDistanceM(projection, poi);
    if (distanceM <= CATCHMENT_RADIUS_M) nearby.push({ poi, distanceM });
  }
  return nearby.sort((a, b) => a.distanceM - b.distanceM || (a.poi.id < b.poi.id ? -1 : 1));
}

function tallyPeople(
  scan: ScanResult,
  projection: Projection,
): Omit<Catchment, 'shops' | 'allShops'> {
  const families = Math.round(createResidentCounter(scan)({ x: 0, y: 0 }, CATCHMENT_RADIUS_M));
  const people: GroupValues = { students: 0, officeWorkers: 0, families, commuters: 0 };
  const weightedPeople = { ...people };
  const poiIds: Catchment['poiIds'] = {
    students: [],
    officeWorkers: [],
    families: [],
    commuters: [],
  };
  const places = new Map<PlaceClass, PlaceTally>();

  for (const { poi, distanceM } of findNearbyPois(scan, projection)) {
    const group = GROUP_BY_POI_KIND[poi.kind];
    const placeClass = CLASS_BY_POI_TYPE[poi.type];
    if (group === null || placeClass === null) continue;
    const weight = getProximityWeight(distanceM);
    poiIds[group].push(poi.id);
    people[group] += poi.headcount;
    weightedPeople[group] += poi.headcount * weight;

    const tally = places.get(placeClass) ?? { group, count: 0, weight: 0, weightedPeople: 0 };
    tally.count += 1;
    tally.weight += weight;
    tally.weightedPeople += poi.headcount * weight;
    places.set(placeClass, tally);
  }
  return { people, weightedPeople, poiIds, places };
}

function tallyShops(
  scan: ScanResult,
  projection: Projection,
): Pick<Catchment, 'shops' | 'allShops'> {
  const shops = new Map<NeighbourKind, Tally>();
  const allShops: Tally = { count: 0, weight: 0 };
  for (const shop of scan.competitors.concat(scan.bufferCompetitors)) {
    const distanceM = projection.getDistanceM(shop);
    if (distanceM > CATCHMENT_RADIUS_M) continue;
    const weight = getProximityWeight(distanceM);
    const tally = shops.get(shop.category) ?? { count: 0, weight: 0 };
    tally.count += 1;
    tally.weight += weight;
    shops.set(shop.category, tally);
    allShops.count += 1;
    allShops.weight += weight;
  }
  return { shops, allShops };
}

export function measureCatchment(scan: ScanResult): Catchment {
  const projection = createProjection(scan);
  return { ...tallyPeople(scan, projection), ...tallyShops(scan, projection) };
}
