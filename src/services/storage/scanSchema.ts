import { z } from 'zod';

import { SCAN_RADII_M } from '@/domain/scan/defaults';
import { CATEGORIES } from '@/domain/scan/sectors';

const category = z.enum(CATEGORIES);
const position = { lat: z.number(), lng: z.number() };

export const radiusSchema = z.literal(SCAN_RADII_M);

const competitor = z.object({
  placeId: z.string(),
  name: z.string(),
  category,
  ...position,
  rating: z.number().nullable(),
  ratingCount: z.number(),
  hours: z.object({ opensAt: z.number(), closesAt: z.number() }).nullable(),
  isBranded: z.boolean(),
  isSurveyed: z.boolean(),
});

const poi = z.object({
  id: z.string(),
  kind: z.enum([
    'college',
    'school',
    'office',
    'hospital',
    'apartment',
    'transit',
    'market',
    'supplier',
  ]),
  type: z.enum([
    'university',
    'college',
    'school',
    'office',
    'office_building',
    'government_office',
    'hospital',
    'clinic',
    'apartment',
    'metro_station',
    'rail_station',
    'bus_station',
    'bus_stop',
    'marketplace',
    'mall',
    'supplier',
  ]),
  name: z.string(),
  ...position,
  headcount: z.number(),
  extentM: z.number(),
  supplies: z.array(category),
});

/** The row schema of each long array of a `ScanResult`. */
export const TABLE_SCHEMAS = {
  competitors: competitor,
  bufferCompetitors: competitor,
  closedShops: z.object({ placeId: z.string(), category, ...position }),
  pois: poi,
  bufferPois: poi,
  populationCells: z.object({ ...position, population: z.number() }),
  heatCells: z.object({ ...position, weight: z.number() }),
};

/** The remaining fields of a `ScanResult`. */
export const headerSchema = z.object({
  id: z.string(),
  ...position,
  radiusM: radiusSchema,
  address: z.string(),
  scannedAt: z.string(),
  stateCode: z.string(),
  areaTier: z.enum(['metro', 'tier2', 'tier3', 'rural']),
  costIndex: z.number(),
  spendingIndex: z.number(),
  demographics: z.object({
    population: z.number(),
    populationMin: z.number(),
    populationMax: z.number(),
    densityPerKm2: z.number(),
    ageBands: z.array(z.object({ band: z.string(), share: z.number() })),
  }),
  populationCellSizeDeg: z.number(),
  heatCellSizeM: z.number(),
  localities: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      kind: z.enum(['city', 'town', 'village', 'suburb', 'neighbourhood']),
      parentName: z.string(),
      ...position,
    }),
  ),
  dataSources: z.object({
    mapDataDate: z.string().nullable(),
    populationSource: z.string(),
    isSample: z.boolean(),
  }),
});

export type TableName = keyof typeof TABLE_SCHEMAS;

/** Assigned to and from `ScanResult`, so a change to the API fails the type check. */
export type StorableScan = z.infer<typeof headerSchema> & {
  [Name in TableName]: z.infer<(typeof TABLE_SCHEMAS)[Name]>[];
};
