import { createProjection, type LatLng } from '@/domain/geo/distance';
import type {
  Category,
  ClosedShop,
  Competitor,
  Poi,
  PoiKind,
  PoiType,
  PopulationCell,
  ScanResult,
} from '@/domain/scan/types';

/** The pin of every built scan. */
export const PIN: LatLng = { lat: 12.974, lng: 77.64 };

const projection = createProjection(PIN);
const CELL_SIZE_DEG = 1 / 120;
const CELL_AREA_KM2 = 0.8367;
const CELLS_PER_SIDE = 9;
const DEFAULT_DENSITY_PER_KM2 = 15_000;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const POI_DEFAULTS: Record<PoiType, { kind: PoiKind; headcount: number }> = {
  university: { kind: 'college', headcount: 8000 },
  college: { kind: 'college', headcount: 1500 },
  school: { kind: 'school', headcount: 500 },
  office: { kind: 'office', headcount: 30 },
  office_building: { kind: 'office', headcount: 300 },
  government_office: { kind: 'office', headcount: 150 },
  hospital: { kind: 'hospital', headcount: 400 },
  clinic: { kind: 'hospital', headcount: 40 },
  apartment: { kind: 'apartment', headcount: 0 },
  metro_station: { kind: 'transit', headcount: 6000 },
  rail_station: { kind: 'transit', headcount: 6000 },
  bus_station: { kind: 'transit', headcount: 4000 },
  bus_stop: { kind: 'transit', headcount: 250 },
  marketplace: { kind: 'market', headcount: 2000 },
  mall: { kind: 'market', headcount: 3000 },
  supplier: { kind: 'supplier', headcount: 0 },
};

let nextId = 1;

/** Returns the position `eastM` and `northM` metres from `PIN`. */
export function getPosition(eastM: number, northM = 0): LatLng {
  return projection.toLatLng({ x: eastM, y: northM });
}

/** Returns point `index` of `count` on a spiral that fills a circle around `PIN` evenly. */
function getSpiralPosition(index: number, count: number, radiusM: number, phase: number): LatLng {
  const distanceM = radiusM * Math.sqrt((index + 0.5) / count);
  const angle = phase + index * GOLDEN_ANGLE;
  return getPosition(distanceM * Math.cos(angle), distanceM * Math.sin(angle));
}

export function buildCompetitor(overrides: Partial<Competitor> = {}): Competitor {
  return {
    placeId: `n${nextId++}`,
    name: 'Sagar Stores',
    category: 'grocery',
    ...getPosition(100),
    rating: null,
    ratingCount: 0,
    hours: null,
    isBranded: false,
    isSurveyed: false,
    ...overrides,
  };
}

/** Builds `count` competitors, spread evenly within `radiusM` of `PIN`. */
export function buildCompetitors(
  count: number,
  overrides: Partial<Competitor> = {},
  radiusM = 450,
): Competitor[] {
  const phase = count + (overrides.category?.length ?? 0);
  return Array.from({ length: count }, (_, index) =>
    buildCompetitor({ ...getSpiralPosition(index, count, radiusM, phase), ...overrides }),
  );
}

export function buildClosedShop(overrides: Partial<ClosedShop> = {}): ClosedShop {
  return { placeId: `n${nextId++}`, category: 'other', ...getPosition(100), ...overrides };
}

/** Builds a POI whose `kind` and `headcount` follow from its `type`. */
export function buildPoi(overrides: Partial<Poi> = {}): Poi {
  const type = overrides.type ?? 'college';
  return {
    id: `n${nextId++}`,
    type,
    ...POI_DEFAULTS[type],
    name: '',
    ...getPosition(0, 200),
    extentM: 0,
    supplies: [],
    ...overrides,
  };
}

/** Builds `count` POIs, spread evenly within `radiusM` of `PIN`. */
export function buildPois(count: number, overrides: Partial<Poi> = {}, radiusM = 450): Poi[] {
  const phase = count + (overrides.type?.length ?? 0);
  return Array.from({ length: count }, (_, index) =>
    buildPoi({ ...getSpiralPosition(index, count, radiusM, phase), ...overrides }),
  );
}

/** Builds the `demographics` and `populationCells` of an evenly populated scan. */
export function buildPopulation(
  densityPerKm2: number,
  radiusM = 1000,
): Pick<ScanResult, 'demographics' | 'populationCells'> {
  const population = Math.round(densityPerKm2 * Math.PI * (radiusM / 1000) ** 2);
  const getOffsetDeg = (index: number): number =>
    (index - (CELLS_PER_SIDE - 1) / 2) * CELL_SIZE_DEG;
  const populationCells = Array.from(
    { length: CELLS_PER_SIDE ** 2 },
    (_, index): PopulationCell => ({
      lat: PIN.lat + getOffsetDeg(Math.floor(index / CELLS_PER_SIDE)),
      lng: PIN.lng + getOffsetDeg(index % CELLS_PER_SIDE),
      population: Math.round(densityPerKm2 * CELL_AREA_KM2),
    }),
  );
  return {
    populationCells,
    demographics: {
      population,
      populationMin: Math.round(population * 0.6),
      populationMax: Math.round(population * 1.7),
      densityPerKm2,
      ageBands: [
        { band: '0-14', share: 0.21 },
        { band: '15-24', share: 0.16 },
        { band: '25-44', share: 0.33 },
        { band: '45-59', share: 0.18 },
        { band: '60+', share: 0.12 },
      ],
    },
  };
}

/** Builds a 1 km scan with residents, no mapped places, and cost and spending indices of 1. */
export function buildScan(overrides: Partial<ScanResult> = {}): ScanResult {
  return {
    id: `scan-${nextId++}`,
    ...PIN,
    radiusM: 1000,
    address: 'Indiranagar, Bengaluru',
    scannedAt: '2027-01-10T09:30:00Z',
    stateCode: 'IN-KA',
    areaTier: 'tier2',
    costIndex: 1,
    spendingIndex: 1,
    competitors: [],
    bufferCompetitors: [],
    closedShops: [],
    pois: [],
    bufferPois: [],
    ...buildPopulation(DEFAULT_DENSITY_PER_KM2, overrides.radiusM),
    populationCellSizeDeg: CELL_SIZE_DEG,
    heatCells: [],
    heatCellSizeM: 100,
    localities: [
      { id: 'n0', name: 'Indiranagar', kind: 'suburb', parentName: 'Bengaluru', ...PIN },
    ],
    dataSources: {
      mapDataDate: '2026-11-01',
      populationSource: 'Modelled estimate',
      isSample: false,
    },
    ...overrides,
  };
}

const BUSY_SHOP_COUNTS: [Category, number][] = [
  ['restaurant', 70],
  ['other', 60],
  ['clothes', 45],
  ['fast_food', 26],
  ['grocery', 24],
  ['cafe', 22],
  ['pharmacy', 15],
  ['hairdresser', 14],
  ['bakery', 12],
  ['electronics', 11],
  ['supermarket', 10],
  ['beauty', 9],
  ['mobile_phone', 8],
  ['hardware', 7],
  ['footwear', 6],
  ['gym', 5],
  ['greengrocer', 4],
  ['stationery', 3],
  ['copyshop', 2],
  ['juice', 1],
];
const BUSY_RADIUS_M = 950;

function buildBusyCompetitors(): Competitor[] {
  return BUSY_SHOP_COUNTS.flatMap(([category, count]) =>
    buildCompetitors(count, { category }, BUSY_RADIUS_M).map((competitor, index) => ({
      ...competitor,
      name: `Sagar ${category.replace('_', ' ')} ${index + 1}`,
      hours: index % 5 === 0 ? { opensAt: 10 * 60, closesAt: 22 * 60 } : null,
      isBranded: index % 6 === 5,
      isSurveyed: index % 4 === 0,
    })),
  );
}

function buildBusyPois(): Poi[] {
  return [
    buildPoi({ type: 'college', name: 'National College', ...getPosition(-180, 120), extentM: 60 }),
    buildPoi({ type: 'metro_station', name: 'Indiranagar Metro', ...getPosition(40, 360) }),
    buildPoi({ type: 'hospital', name: 'City Hospital', ...getPosition(310, -220) }),
    buildPoi({ type: 'marketplace', name: 'Old Market', ...getPosition(-620, -340) }),
    buildPoi({
      type: 'supplier',
      name: 'Ganesh Wholesale',
      ...getPosition(700, 150),
      supplies: ['grocery', 'tea_stall', 'stationery', 'copyshop'],
    }),
    ...buildPois(10, { type: 'school', name: 'Public School' }, BUSY_RADIUS_M),
    ...buildPois(60, { type: 'office', name: 'Lotus Software' }, BUSY_RADIUS_M),
    ...buildPois(70, { type: 'apartment', name: 'Trinity Court' }, BUSY_RADIUS_M),
    ...buildPois(18, { type: 'bus_stop', name: '12th Main stop' }, BUSY_RADIUS_M),
  ];
}

/** Builds a well-mapped 1 km metro scan: 354 businesses, 163 POIs and 47,124 residents. */
export function buildBusyScan(overrides: Partial<ScanResult> = {}): ScanResult {
  const heatCellCount = 120;
  return buildScan({
    areaTier: 'metro',
    costIndex: 1.3,
    spendingIndex: 1.3,
    competitors: buildBusyCompetitors(),
    closedShops: [buildClosedShop(), buildClosedShop({ category: 'restaurant' })],
    pois: buildBusyPois(),
    heatCells: Array.from({ length: heatCellCount }, (_, index) => ({
      ...getSpiralPosition(index, heatCellCount, BUSY_RADIUS_M, 0),
      weight: 1 - index / heatCellCount,
    })),
    ...overrides,
  });
}
