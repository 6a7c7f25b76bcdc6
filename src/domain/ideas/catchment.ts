import { createProjection, type Projection } from '@/domain/geo/distance';
import { getPoisWithBuffer, getShopsWithBuffer } from '@/domain/scan/buffer';
import type { Competitor, Poi, PoiType, ScanResult } from '@/domain/scan/types';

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

const NEIGHBOUR_DECAY_EXPONENT = 4;
/** Makes the neighbour weight average 1 over the catchment. */
const NEIGHBOUR_WEIGHT_SCALE = 15;

interface Tally {
  count: number;
  /** The sum of the members' neighbour weights. */
  weight: number;
}

interface PlaceTally {
  group: CustomerGroup;
  /** The place with the highest headcount. */
  largest: Poi;
  count: number;
  people: number;
  weightedPeople: number;
}

/** What lies within `CATCHMENT_RADIUS_M` of a pin. It is the same at every scan radius. */
export interface Catchment {
  people: GroupValues;
  /** As `people`, with the headcounts of nearer places counting for more. */
  weightedPeople: GroupValues;
  /** Nearest first. */
  poiIds: Record<CustomerGroup, string[]>;
  places: Map<PlaceClass, PlaceTally>;
  neighbours: Map<NeighbourKind, Tally>;
  allShops: Tally;
}

/**
 * Falls to 0 at the catchment's edge, so that a small move of the pin changes demand smoothly.
 * It averages 1 over the catchment, so weighted and plain totals have the same scale.
 */
function getPeopleWeight(distanceM: number): number {
  return 2 * (1 - (distanceM / CATCHMENT_RADIUS_M) ** 2);
}

/** Halves by 80 m: the same street says more about a site than the next block does. */
function getNeighbourWeight(distanceM: number): number {
  return NEIGHBOUR_WEIGHT_SCALE * (1 - distanceM / CATCHMENT_RADIUS_M) ** NEIGHBOUR_DECAY_EXPONENT;
}

function addNeighbour({ neighbours }: Catchment, kind: NeighbourKind, weight: number): void {
  const tally = neighbours.get(kind) ?? { count: 0, weight: 0 };
  tally.count += 1;
  tally.weight += weight;
  neighbours.set(kind, tally);
}

function addPoi(catchment: Catchment, poi: Poi, distanceM: number): void {
  const group = GROUP_BY_POI_KIND[poi.kind];
  const placeClass = CLASS_BY_POI_TYPE[poi.type];
  if (group === null || placeClass === null) return;

  const weightedPeople = poi.headcount * getPeopleWeight(distanceM);
  catchment.poiIds[group].push(poi.id);
  catchment.people[group] += poi.headcount;
  catchment.weightedPeople[group] += weightedPeople;

  const tally = catchment.places.get(placeClass) ?? {
    group,
    largest: poi,
    count: 0,
    people: 0,
    weightedPeople: 0,
  };
  if (poi.headcount > tally.largest.headcount) tally.largest = poi;
  tally.count += 1;
  tally.people += poi.headcount;
  tally.weightedPeople += weightedPeople;
  catchment.places.set(placeClass, tally);

  addNeighbour(catchment, placeClass, getNeighbourWeight(distanceM));
}

function addShop(catchment: Catchment, shop: Competitor, distanceM: number): void {
  const weight = getNeighbourWeight(distanceM);
  addNeighbour(catchment, shop.category, weight);
  catchment.allShops.count += 1;
  catchment.allShops.weight += weight;
}

function findNearbyPois(
  scan: ScanResult,
  projection: Projection,
): { poi: Poi; distanceM: number }[] {
  const nearby: { poi: Poi; distanceM: number }[] = [];
  // A campus whose centre is beyond the scan radius can still have its edge in the catchment.
  for (const poi of getPoisWithBuffer(scan)) {
    const distanceM = getPoiDistanceM(projection, poi);
    if (distanceM <= CATCHMENT_RADIUS_M) nearby.push({ poi, distanceM });
  }
  return nearby.sort((a, b) => a.distanceM - b.distanceM || (a.poi.id < b.poi.id ? -1 : 1));
}

export function measureCatchment(scan: ScanResult): Catchment {
  const projection = createProjection(scan);
  const families = Math.round(createResidentCounter(scan)({ x: 0, y: 0 }, CATCHMENT_RADIUS_M));
  const people: GroupValues = { students: 0, officeWorkers: 0, families, commuters: 0 };
  const catchment: Catchment = {
    people,
    weightedPeople: { ...people },
    poiIds: { students: [], officeWorkers: [], families: [], commuters: [] },
    places: new Map(),
    neighbours: new Map(),
    allShops: { count: 0, weight: 0 },
  };
  for (const { poi, distanceM } of findNearbyPois(scan, projection)) {
    addPoi(catchment, poi, distanceM);
  }
  for (const shop of getShopsWithBuffer(scan)) {
    const distanceM = projection.getDistanceM(shop);
    if (distanceM <= CATCHMENT_RADIUS_M) addShop(catchment, shop, distanceM);
  }
  return catchment;
}
