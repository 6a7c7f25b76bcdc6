import type { FixtureKind, ZoneKind } from './types';

export interface FixtureRule {
  kind: FixtureKind;
  /** `front` lines the aisle, `wall` the far wall; `rows` and `grid` fill the zone. */
  arrangement: 'front' | 'wall' | 'rows' | 'grid';
  /** Metres along the aisle. */
  length: number;
  /** Metres away from the aisle. */
  depth: number;
  /** The clear metres between two fixtures. */
  gap: number;
}

interface ZoneTraits {
  minSideM: number;
  /** The floor beyond this goes to the main zone. */
  maxAreaM2: number;
  /** 0 at the shop front and 1 at the back wall. */
  preferredDepth: number;
  fixture: FixtureRule;
}

const COUNTER: FixtureRule = {
  kind: 'unit',
  arrangement: 'front',
  length: 1.4,
  depth: 0.55,
  gap: 0.8,
};
const WORKTOP: FixtureRule = {
  kind: 'unit',
  arrangement: 'wall',
  length: 1.1,
  depth: 0.6,
  gap: 0.1,
};
const BURNERS: FixtureRule = {
  kind: 'burner',
  arrangement: 'wall',
  length: 0.9,
  depth: 0.6,
  gap: 0.1,
};
const SHELVES: FixtureRule = {
  kind: 'shelf',
  arrangement: 'rows',
  length: 0.6,
  depth: 0.4,
  gap: 0.75,
};
const BASINS: FixtureRule = {
  kind: 'basin',
  arrangement: 'wall',
  length: 0.55,
  depth: 0.45,
  gap: 0.7,
};
const SEATS: FixtureRule = {
  kind: 'chair',
  arrangement: 'wall',
  length: 0.5,
  depth: 0.5,
  gap: 0.12,
};
const TABLES: FixtureRule = {
  kind: 'table',
  arrangement: 'grid',
  length: 1.2,
  depth: 1.2,
  gap: 0.45,
};
const STATIONS: FixtureRule = {
  kind: 'chair',
  arrangement: 'grid',
  length: 0.7,
  depth: 0.7,
  gap: 0.8,
};
const DESKS: FixtureRule = { kind: 'desk', arrangement: 'grid', length: 1, depth: 0.7, gap: 0.35 };
const MACHINES: FixtureRule = {
  kind: 'machine',
  arrangement: 'wall',
  length: 0.8,
  depth: 0.7,
  gap: 0.3,
};
const BAYS: FixtureRule = {
  kind: 'machine',
  arrangement: 'grid',
  length: 0.8,
  depth: 1.8,
  gap: 0.7,
};
const BEDS: FixtureRule = { kind: 'unit', arrangement: 'grid', length: 0.7, depth: 1.8, gap: 0.9 };
const CUBICLES: FixtureRule = {
  kind: 'unit',
  arrangement: 'wall',
  length: 0.9,
  depth: 0.35,
  gap: 0.3,
};

/** Planning rules of thumb, not a building code. */
export const ZONE_TRAITS: Record<ZoneKind, ZoneTraits> = {
  counter: { minSideM: 0.6, maxAreaM2: 16, preferredDepth: 0, fixture: COUNTER },
  reception: { minSideM: 1.2, maxAreaM2: 24, preferredDepth: 0, fixture: COUNTER },
  kitchen: { minSideM: 1.6, maxAreaM2: 200, preferredDepth: 1, fixture: BURNERS },
  stove: { minSideM: 0.6, maxAreaM2: 30, preferredDepth: 0.6, fixture: BURNERS },
  seating: { minSideM: 1.4, maxAreaM2: Infinity, preferredDepth: 0.3, fixture: TABLES },
  bench: { minSideM: 0.6, maxAreaM2: 30, preferredDepth: 0.2, fixture: SEATS },
  display: { minSideM: 0.6, maxAreaM2: 200, preferredDepth: 0.1, fixture: SHELVES },
  racks: { minSideM: 0.6, maxAreaM2: Infinity, preferredDepth: 0.5, fixture: SHELVES },
  fridges: { minSideM: 0.7, maxAreaM2: 60, preferredDepth: 0.6, fixture: MACHINES },
  stock: { minSideM: 0.8, maxAreaM2: 150, preferredDepth: 1, fixture: SHELVES },
  wash: { minSideM: 0.6, maxAreaM2: 24, preferredDepth: 1, fixture: BASINS },
  toilet: { minSideM: 1, maxAreaM2: 24, preferredDepth: 1, fixture: BASINS },
  trialRoom: { minSideM: 1, maxAreaM2: 20, preferredDepth: 0.9, fixture: CUBICLES },
  chairs: { minSideM: 1.3, maxAreaM2: Infinity, preferredDepth: 0.5, fixture: STATIONS },
  treatment: { minSideM: 1.5, maxAreaM2: 80, preferredDepth: 0.9, fixture: BEDS },
  worktop: { minSideM: 0.6, maxAreaM2: 200, preferredDepth: 0.6, fixture: WORKTOP },
  machines: { minSideM: 1.1, maxAreaM2: 200, preferredDepth: 0.7, fixture: MACHINES },
  repairBay: { minSideM: 1.2, maxAreaM2: Infinity, preferredDepth: 0.1, fixture: BAYS },
  classroom: { minSideM: 2.2, maxAreaM2: Infinity, preferredDepth: 0.7, fixture: DESKS },
  play: { minSideM: 3, maxAreaM2: 400, preferredDepth: 0.4, fixture: TABLES },
  cardio: { minSideM: 2.5, maxAreaM2: 300, preferredDepth: 0.3, fixture: BAYS },
  weights: { minSideM: 3, maxAreaM2: Infinity, preferredDepth: 0.6, fixture: BEDS },
  changing: { minSideM: 1.4, maxAreaM2: 60, preferredDepth: 1, fixture: CUBICLES },
  sampling: { minSideM: 1.4, maxAreaM2: 60, preferredDepth: 0.6, fixture: STATIONS },
  eyeTest: { minSideM: 1.5, maxAreaM2: 24, preferredDepth: 1, fixture: STATIONS },
};
