import type { Range } from '@/domain/range';

/** The figures that the user can edit. Amounts are rupees. */
export interface MoneyInputs {
  /** Per month. */
  rent: number;
  /** Excludes the owner. */
  staff: number;
  /** Per person per month. */
  salary: number;
  avgTicket: number;
  /** Per month. */
  daysOpen: number;
  /** The share of revenue left after variable costs, between 0 and 1. */
  margin: number;
}

/** The estimates for the location that a projection rests on. */
export interface SiteEstimates {
  /** Per day. */
  walkIns: Range;
  conversionRate: number;
  setup: Range;
}

export interface CashFlowMonth {
  /** From 1. */
  month: number;
  /** The share of full revenue reached, between 0 and 1. */
  salesShare: number;
  revenue: number;
  costs: number;
  /** Cumulative, after the setup cost. */
  cash: number;
}

/** A month at full sales, for one walk-in count. */
export interface Scenario {
  walkIns: number;
  payingCustomers: number;
  revenue: number;
  variableCost: number;
  /** Before the owner's pay and loan repayments. */
  profit: number;
  /** The first month with cumulative cash of 0 or more, however late; null if there is none. */
  paybackMonth: number | null;
}

/** Every amount is in whole rupees, so the printed steps add up exactly. */
export interface Projection {
  fixedCosts: number;
  /** The middle of the setup range. */
  setupCost: number;
  /** The paying customers a day that cover `fixedCosts`; null when a sale earns nothing. */
  requiredCustomers: number | null;
  low: Scenario;
  middle: Scenario;
  high: Scenario;
  /** The first year of the `middle` scenario. */
  monthly: CashFlowMonth[];
  /** `middle.paybackMonth` when it is within the first year. */
  breakEvenMonth: number | null;
}

/** A projection with everything that it was computed from. */
export interface MoneyPlan {
  site: SiteEstimates;
  inputs: MoneyInputs;
  projection: Projection;
}
