/** Metres. `x` runs along the shop front and `y` from the front wall to the back. */
export interface Rect {
  x: number;
  y: number;
  width: number;
  depth: number;
}

export interface ShopSize {
  widthM: number;
  depthM: number;
}

export type ZoneKind =
  | 'counter'
  | 'reception'
  | 'kitchen'
  | 'stove'
  | 'seating'
  | 'bench'
  | 'display'
  | 'racks'
  | 'fridges'
  | 'stock'
  | 'wash'
  | 'toilet'
  | 'trialRoom'
  | 'chairs'
  | 'treatment'
  | 'worktop'
  | 'machines'
  | 'repairBay'
  | 'classroom'
  | 'play'
  | 'cardio'
  | 'weights'
  | 'changing'
  | 'sampling'
  | 'eyeTest';

export type FixtureKind =
  'unit' | 'shelf' | 'burner' | 'basin' | 'table' | 'chair' | 'desk' | 'machine';

/** What a trade needs of one zone. */
export interface ZoneRule {
  kind: ZoneKind;
  minAreaM2: number;
  /** The zone's share of the floor beyond the minimum areas, relative to the other zones. */
  growthWeight: number;
  /** An optional zone is left out of a shop that is too small for it. */
  isOptional: boolean;
}

export interface ZoneRequirements {
  /** The first zone is the main one. Optional zones come last, the least needed last of all. */
  zones: ZoneRule[];
  /** Pairs that share a boundary, or face each other across an aisle. */
  adjacentPairs: [ZoneKind, ZoneKind][];
}

export interface Zone extends Rect {
  kind: ZoneKind;
  /** The side of the zone that opens onto an aisle. */
  access: 'left' | 'right' | 'front';
}

export interface Fixture extends Rect {
  kind: FixtureKind;
}

export type AisleShape = 'side' | 'centre' | 'corner' | 'tee' | 'front';

export interface Layout {
  shape: AisleShape;
  zones: Zone[];
  /** The first aisle starts at the door. */
  aisles: Rect[];
  aisleWidthM: number;
  /** The door's left edge, on the front wall. It is as wide as an aisle. */
  doorX: number;
}

export type FloorPlan =
  | { fits: true; layouts: Layout[]; omittedZones: ZoneKind[] }
  | { fits: false; requiredSize: ShopSize };
