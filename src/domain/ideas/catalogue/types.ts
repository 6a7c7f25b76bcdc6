import type { Range } from '@/domain/range';
import type { Category, OpeningHours } from '@/domain/scan/types';

export const CUSTOMER_GROUPS = ['students', 'officeWorkers', 'families', 'commuters'] as const;

export type CustomerGroup = (typeof CUSTOMER_GROUPS)[number];

export type GroupValues = Record<CustomerGroup, number>;

/** `upperFloor` also covers a house on a side street, which rents at a similar rate. */
export type Premises = 'cart' | 'home' | 'shop' | 'upperFloor';

export type Licence = 'fssai' | 'drug' | 'trade' | 'vending' | 'weights' | 'clinical' | 'fire';

/** How lenders class a business: plain resale, a service, or making and processing. */
export type LoanKind = 'trade' | 'service' | 'manufacturing';

export type PriceLevel = 1 | 2 | 3 | 4;

/** Unverified planning estimates for an established shop in a tier 2 city, in 2026 rupees. */
export interface Trade {
  /** The map category of this trade's competitors. */
  category: Category;
  premises: Premises;
  /** Fit-out, equipment, opening stock and a three-month rent deposit. */
  setup: Range;
  areaSqFt: Range;
  /** Revenue per paying visit. */
  ticket: number;
  /** Set for a fee-based trade, whose `ticket` is this fee divided by the visits in a month. */
  monthlyFee?: number;
  /** Between 0 and 1, before power and sundries. */
  grossMargin: number;
  billsPerDay: Range;
  /** The most paying customers that one such shop can serve in a day. */
  maxBillsPerDay: number;
  /** The share of walk-ins who pay. */
  conversionRate: number;
  /** Excludes the owner. */
  staffCount: number;
  /** Trading days in a month. */
  daysOpen: number;
  hours: OpeningHours;
  /** Licences beyond those that every shop needs. */
  licences: Licence[];
  loanKind: LoanKind;
  priceLevel: PriceLevel;
  /** The share of such shops that close in a year. */
  closureRate: number;
  /** The fewest people who support one such shop. */
  minCatchmentPeople: number;
  /** The exponent of local spending in demand; negative where richer areas buy less. */
  spendingElasticity: number;
  /** How often one person of each group buys, relative to the most frequent group. */
  groupWeights: GroupValues;
  /** How often a person at a hospital buys, relative to an office worker; see `getPlaceFactor`. */
  hospitalFactor?: number;
}
