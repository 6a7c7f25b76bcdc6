import round from 'lodash/round';

import { CATALOGUE, type LoanKind, type Trade } from '@/domain/ideas/catalogue';
import type { Idea } from '@/domain/ideas/types';
import { getMiddle } from '@/domain/range';
import type { AreaTier, ScanResult } from '@/domain/scan/types';

import type { MoneyInputs } from './types';

type Area = Pick<ScanResult, 'areaTier' | 'costIndex'>;

/** Monthly rupees, at `costIndex`. */
interface AreaRates {
  costIndex: number;
  /** For a ground-floor shop on a side street. */
  rentPerSqFt: number;
  pitchFee: number;
  /** A shop helper's pay. */
  salary: number;
}

/** Unverified planning estimates. */
const TIER_RATES: Record<AreaTier, AreaRates> = {
  metro: { costIndex: 1.3, rentPerSqFt: 75, pitchFee: 5000, salary: 14_000 },
  tier2: { costIndex: 1, rentPerSqFt: 42, pitchFee: 3000, salary: 11_000 },
  tier3: { costIndex: 0.85, rentPerSqFt: 25, pitchFee: 1500, salary: 8500 },
  rural: { costIndex: 0.7, rentPerSqFt: 12, pitchFee: 600, salary: 7000 },
};

const UPPER_FLOOR_RENT_SHARE = 0.55;

/** Power and sundries as a share of revenue. */
const OVERHEAD_SHARES: Record<LoanKind, number> = {
  trade: 0.02,
  service: 0.07,
  manufacturing: 0.07,
};

const AMOUNT_STEP = 500;

function roundAmount(amount: number): number {
  return Math.round(amount / AMOUNT_STEP) * AMOUNT_STEP;
}

/** Returns a rate of the area's tier, scaled by `area.costIndex` over the tier's. */
function getLocalRate(area: Area, rateName: Exclude<keyof AreaRates, 'costIndex'>): number {
  const rates = TIER_RATES[area.areaTier];
  return (rates[rateName] * area.costIndex) / rates.costIndex;
}

export function getDefaultRent(trade: Pick<Trade, 'premises' | 'areaSqFt'>, area: Area): number {
  if (trade.premises === 'home') return 0;
  if (trade.premises === 'cart') return roundAmount(getLocalRate(area, 'pitchFee'));
  const floorShare = trade.premises === 'upperFloor' ? UPPER_FLOOR_RENT_SHARE : 1;
  return roundAmount(getMiddle(trade.areaSqFt) * getLocalRate(area, 'rentPerSqFt') * floorShare);
}

/** Returns the gross margin less power and sundries. */
export function getDefaultMargin(trade: Pick<Trade, 'grossMargin' | 'loanKind'>): number {
  return round(trade.grossMargin - OVERHEAD_SHARES[trade.loanKind], 3);
}

export function getDefaultInputs(idea: Idea, area: Area): MoneyInputs {
  const trade = CATALOGUE[idea.id];
  return {
    rent: getDefaultRent(trade, area),
    staff: trade.staffCount,
    salary: roundAmount(getLocalRate(area, 'salary')),
    avgTicket: idea.working.price.typicalBill,
    daysOpen: trade.daysOpen,
    margin: getDefaultMargin(trade),
  };
}
