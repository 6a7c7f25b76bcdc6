import KDBush from 'kdbush';
import maxBy from 'lodash/maxBy';

import { createProjection, type LatLng, type Offset } from '@/domain/geo/distance';
import type { Trade } from '@/domain/ideas/catalogue';
import { getPlaceFactor, GROUP_BY_POI_KIND } from '@/domain/ideas/people';
import { createResidentCounter } from '@/domain/ideas/residents';
import { getPoisWithBuffer, getShopsWithBuffer } from '@/domain/scan/buffer';
import type { Poi, ScanResult } from '@/domain/scan/types';

export const GRID_STEP_M = 100;
/** A grid point farther than this from every mapped place may be a lake or a field. */
export const MAX_PLACE_DISTANCE_M = 100;
export const ACTIVITY_RADIUS_M = 150;
/** The width of the scan's buffer, so every site's search is complete. */
export const COMPETITOR_SEARCH_RADIUS_M = 600;
export const WALKING_DISTANCE_M = 800;
/** Metres on foot per straight-line metre. */
const DETOUR_FACTOR = 1.4;
export const WALKING_RADIUS_M = WALKING_DISTANCE_M / DETOUR_FACTOR;

const HEADCOUNT_PER_BUSINESS = 300;
const MAX_POI_ACTIVITY = 3;
/** About five shops within the activity radius. */
const STREET_ACTIVITY = 2.5;
const STREET_SHARE_OF_BUSIEST = 0.25;
// Queries return few points, so leaves smaller than the default of 64 are faster.
const INDEX_NODE_SIZE = 8;

/** A grid point, as an offset from the pin, with what surrounds it. */
export interface Site extends Offset {
  isNearPlace: boolean;
  /** Businesses and POIs within `ACTIVITY_RADIUS_M`, by proximity; one business is at most 1. */
  activity: number;
  /** `Infinity` when no competitor is within `COMPETITOR_SEARCH_RADIUS_M`. */
  competitorDistM: number;
  /** People within walking distance, weighted by proximity and by how often they buy. */
  weightedCustomers: number;
}

type SiteSearch = (
  centre: LatLng,
  radiusM: number,
  visit: (site: Site, distanceM: number) => void,
) => void;

/** Falls from 1 at the centre to 0 at `radiusM`, and averages a half over the circle. */
export function getKernelWeight(distanceM: number, radiusM: number): number {
  const ratio = distanceM / radiusM;
  return 1 - ratio * ratio;
}

/**
 * Only stops and markets put their people on the street. Counting a campus or an office too would
 * draw spots inside its walls, and its people are scored as customers already.
 */
export function getPoiActivity({ kind, headcount }: Poi): number {
  if (GROUP_BY_POI_KIND[kind] !== 'commuters') return 0;
  return Math.min(headcount / HEADCOUNT_PER_BUSINESS, MAX_POI_ACTIVITY);
}

/** Returns the POI's headcount, weighted by how often its group buys from the trade. */
export function getPoiCustomers(poi: Poi, trade: Trade): number {
  const group = GROUP_BY_POI_KIND[poi.kind];
  return group === null
    ? 0
    : poi.headcount * trade.groupWeights[group] * getPlaceFactor(trade, poi);
}

/** Returns the unmeasured grid points within `radiusM` of the pin. */
export function createGrid(radiusM: number): Site[] {
  const sites: Site[] = [];
  for (let y = -radiusM; y <= radiusM; y += GRID_STEP_M) {
    for (let x = -radiusM; x <= radiusM; x += GRID_STEP_M) {
      if (x * x + y * y > radiusM * radiusM) continue;
      sites.push({
        x,
        y,
        isNearPlace: false,
        activity: 0,
        competitorDistM: Infinity,
        weightedCustomers: 0,
      });
    }
  }
  return sites;
}

/**
 * Keeps the sites on a shopping street or, in a thinly mapped scan, the nearest thing to one. A
 * lane without shops would otherwise score well just for having no competitor.
 */
export function selectStreetSites(grid: readonly Site[]): Site[] {
  const sites = grid.filter((site) => site.isNearPlace);
  const maxActivity = maxBy(sites, (site) => site.activity)?.activity ?? 0;
  const minActivity = Math.min(STREET_ACTIVITY, STREET_SHARE_OF_BUSIEST * maxActivity);
  return sites.filter((site) => site.activity >= minActivity);
}

// The sites are indexed, not the places, because each POI has a search radius of its own.
function createSiteSearch(pin: LatLng, sites: Site[]): SiteSearch {
  const { toOffset } = createProjection(pin);
  const index = new KDBush(sites.length, INDEX_NODE_SIZE);
  for (const { x, y } of sites) index.add(x, y);
  index.finish();
  const matches = new Uint32Array(sites.length);

  return (centre, radiusM, visit) => {
    const { x, y } = toOffset(centre);
    const matchCount = index.withinInto(x, y, radiusM, matches);
    for (let i = 0; i < matchCount; i++) {
      const site = sites[matches[i]];
      const eastM = site.x - x;
      const northM = site.y - y;
      visit(site, Math.sqrt(eastM * eastM + northM * northM));
    }
  };
}

function addActivity(search: SiteSearch, place: LatLng, activity: number): void {
  search(place, ACTIVITY_RADIUS_M, (site, distanceM) => {
    site.activity += activity * getKernelWeight(distanceM, ACTIVITY_RADIUS_M);
    if (distanceM <= MAX_PLACE_DISTANCE_M) site.isNearPlace = true;
  });
}

function addCompetitor(search: SiteSearch, competitor: LatLng): void {
  search(competitor, COMPETITOR_SEARCH_RADIUS_M, (site, distanceM) => {
    if (distanceM < site.competitorDistM) site.competitorDistM = distanceM;
  });
}

function addCustomers(search: SiteSearch, poi: Poi, customers: number): void {
  if (customers === 0) return;
  const { extentM } = poi;
  search(poi, WALKING_RADIUS_M + extentM, (site, distanceM) => {
    const edgeDistanceM = distanceM > extentM ? distanceM - extentM : 0;
    site.weightedCustomers += 2 * customers * getKernelWeight(edgeDistanceM, WALKING_RADIUS_M);
  });
}

/** Measures every grid point in the scan radius that could hold a shop. */
export function measureSites(scan: ScanResult, trade: Trade): Site[] {
  const shops = getShopsWithBuffer(scan);
  const pois = getPoisWithBuffer(scan);

  const grid = createGrid(scan.radiusM);
  const searchGrid = createSiteSearch(scan, grid);
  for (const shop of shops) addActivity(searchGrid, shop, 1);
  for (const poi of pois) addActivity(searchGrid, poi, getPoiActivity(poi));

  const sites = selectStreetSites(grid);
  const searchSites = createSiteSearch(scan, sites);
  const countResidents = createResidentCounter(scan);
  for (const site of sites) {
    site.weightedCustomers = trade.groupWeights.families * countResidents(site, WALKING_RADIUS_M);
  }
  for (const poi of pois) addCustomers(searchSites, poi, getPoiCustomers(poi, trade));
  for (const shop of shops) if (shop.category === trade.category) addCompetitor(searchSites, shop);
  return sites;
}
