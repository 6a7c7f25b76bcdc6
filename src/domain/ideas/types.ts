import type { Range } from '@/domain/range';
import type { Category, OpeningHours } from '@/domain/scan/types';

import type { BudgetBand } from './budget';
import type { CustomerGroup, IdeaId, PriceLevel } from './catalogue';

export type Confidence = 'low' | 'medium' | 'high';

/** Whether a figure comes from this scan's shops or from the catalogue. */
type Basis = 'local' | 'typical';

export type Factor = 'demand' | 'gap' | 'weakness' | 'budgetFit';

export const PLACE_CLASSES = [
  'college',
  'school',
  'office',
  'hospital',
  'clinic',
  'apartment',
  'station',
  'busStop',
  'market',
  'mall',
] as const;

/** A type of point of interest that attracts or indicates customers. */
export type PlaceClass = (typeof PLACE_CLASSES)[number];

export type NeighbourKind = Category | PlaceClass;

export interface NeighbourCount {
  kind: NeighbourKind;
  /** Mapped within 500 m. */
  count: number;
}

export interface GroupEstimate {
  group: CustomerGroup;
  /** The group's source places within 500 m, nearest first. */
  poiIds: readonly string[];
  /** People of the group within 500 m. */
  people: number;
  /** The share of the group that walks in each day at a typical site. */
  baseCaptureRate: number;
  /** `baseCaptureRate` times every factor of `WalkInWorking`. */
  captureRate: number;
  /** `people` × `captureRate`, unrounded. */
  walkIns: number;
}

export interface DemandWorking {
  /** This idea's customers, nearer places counting for more, over those of a typical site. */
  populationLift: number;
  spendingFactor: number;
  neighbourFactor: number;
  /** The product of the three values above. */
  lift: number;
  /** Below 1 where too few people live or pass to support one such shop. */
  viabilityFactor: number;
  /** The complementary neighbours that raise `neighbourFactor`, strongest first. */
  neighbours: NeighbourCount[];
}

export interface GapWorking {
  competitorCount: number;
  /** What `otherBusinessCount` implies by the category's usual share; unrounded. */
  expectedCount: number;
  otherBusinessCount: number;
}

export interface WeaknessWorking {
  averageRating: number | null;
  ratedCount: number;
}

export interface WalkInWorking {
  /** The sum over the customer groups, unrounded; the range is this ±30%. */
  expected: number;
  /** The catalogue's range for a typical site. */
  typical: Range;
  /** This idea's customers within 500 m over those of a typical site. */
  crowdRatio: number;
  densityFactor: number;
  competitionFactor: number;
  /** The counts within 500 m behind `competitionFactor`. */
  nearbyGap: GapWorking;
  /** The damped form of the demand factor of the same name. */
  spendingFactor: number;
  /** The damped form of the demand factor of the same name. */
  neighbourFactor: number;
  /** Below 1 where `maxWalkIns` limits the estimate. */
  ceilingFactor: number;
  maxWalkIns: number;
}

export interface ConfidenceWorking {
  /** The source places of the idea's customer groups within 500 m. */
  sourcePlaceCount: number;
  /** The mapped businesses in the scan radius. */
  businessCount: number;
  /** The rule that set the level. */
  cause: 'sourcePlaces' | 'fewBusinesses';
}

export interface TradingHours extends OpeningHours {
  basis: Basis;
  /** The category's shops in the scan that give their hours. */
  shopCount: number;
}

export interface PriceWorking {
  /** `local` when enough of the category's shops are mapped for their branded share to count. */
  basis: Basis;
  baseLevel: PriceLevel;
  shopCount: number;
  brandedCount: number;
  /** The catalogue's ticket at local spending, in rupees per visit. */
  typicalBill: number;
}

export interface ClosureWorking {
  basis: Basis;
  baselineRate: number;
  /** 1 when the basis is `typical`. */
  localRatio: number;
  /** Shops of any category in the scan that are marked closed. */
  closedCount: number;
  /** Shops of any category in the scan that are surveyed or closed. */
  shopCount: number;
}

export type Level = 'low' | 'usual' | 'high';

/** What best explains an idea's demand at a location. */
export type DemandDriver =
  | { type: 'residents' | 'spending'; residentCount: number }
  | { type: 'places' | 'neighbours'; counts: NeighbourCount[] }
  | { type: 'crowd'; source: NeighbourCount; people: number }
  | { type: 'landmark'; name: string; people: number }
  | { type: 'poorNeighbours'; shopCount: number }
  | { type: 'shortfall'; group: CustomerGroup; people: number; isSevere: boolean };

export type ReasonClause =
  | { factor: 'demand'; level: Level; driver: DemandDriver }
  | { factor: 'gap'; level: Level; competitorCount: number; expectedCount: number }
  | { factor: 'weakness'; level: Level; averageRating: number; ratedCount: number }
  | { factor: 'budgetFit'; level: 'low' | 'high' };

/** The factors with evidence that add most to the score: at most two, the larger first. */
export type Reason = ReasonClause[];

export interface Idea {
  id: IdeaId;
  category: Category;
  /** The position after the budget filter, from 1. */
  rank: number;
  /** An integer from 0 to 100. */
  score: number;
  reason: Reason;
  setupMin: number;
  setupMax: number;
  /** The groups that buy from this trade, most walk-ins first. */
  customerGroups: GroupEstimate[];
  walkInsMin: number;
  walkInsMax: number;
  confidence: Confidence;
  hours: TradingHours;
  priceLevel: PriceLevel;
  /** The share of such shops that close in a year. */
  closureRate: number;
  premium: boolean;
  /** Each from 0 to 100, unrounded. */
  factors: Record<Factor, number>;
  hasEvidence: Record<Factor, boolean>;
  working: {
    demand: DemandWorking;
    gap: GapWorking;
    weakness: WeaknessWorking;
    budgetBand: BudgetBand | null;
    walkIns: WalkInWorking;
    confidence: ConfidenceWorking;
    price: PriceWorking;
    closure: ClosureWorking;
  };
}
