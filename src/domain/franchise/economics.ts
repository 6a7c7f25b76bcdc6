import meanBy from 'lodash/meanBy';
import round from 'lodash/round';

import { CATALOGUE, type Trade } from '@/domain/ideas/catalogue';
import type { Idea } from '@/domain/ideas/types';
import { WALK_IN_SPREAD } from '@/domain/ideas/walkIns';
import { getDefaultInputs, getDefaultMargin, getDefaultRent } from '@/domain/money/defaults';
import { projectMoney } from '@/domain/money/projection';
import type { MoneyInputs, Projection } from '@/domain/money/types';
import { getMiddle, type Range } from '@/domain/range';
import type { ScanResult } from '@/domain/scan/types';

import type { FranchiseBrand } from './types';

/** A brand's investment leaves out the landlord's deposit. */
const DEPOSIT_MONTH_COUNT = 3;
/** Brands ask for a main-road frontage; the money model's rent is for a side street. */
const MAIN_ROAD_RENT_FACTOR = 2;
/** An outlet of a fixed format cannot serve much more than a typical one. */
const MAX_SITE_FACTOR = 1.5;

const ROYALTY_DECIMALS = 3;

/** One outlet of a brand at the scan's pin. */
export interface BrandEconomics {
  /** The brand's own figure, without the deposit. */
  investment: Range;
  deposit: number;
  areaSqFt: number;
  /** Paying customers a day at a typical site of the brand. */
  typicalBills: number;
  /** Before power, sundries and royalty. */
  grossMargin: number;
  /** The brand's royalty or, where that is unknown, its peers'. */
  royalty: number;
  inputs: MoneyInputs;
  projection: Projection;
  /** Profit over revenue at the middle of the walk-in range; null without revenue. */
  profitMargin: number | null;
}

type OutletFormat = Pick<BrandEconomics, 'areaSqFt' | 'typicalBills' | 'grossMargin' | 'royalty'>;

/**
 * Returns the mean known royalty of the brands in a trade, or 0 without one. Taking an unknown
 * royalty as none would rank the brands that disclose least first.
 */
export function getPeerRoyalty(brands: readonly FranchiseBrand[], ideaId: string): number {
  const peers = brands.filter((brand) => brand.ideaId === ideaId && brand.royalty !== null);
  return peers.length === 0 ? 0 : round(meanBy(peers, 'royalty'), ROYALTY_DECIMALS);
}

/** Fills the figures that the brand lacks from its trade. */
function getOutletFormat(brand: FranchiseBrand, trade: Trade, peerRoyalty: number): OutletFormat {
  return {
    areaSqFt: brand.areaSqFt ?? getMiddle(trade.areaSqFt),
    typicalBills: brand.billsPerDay ?? getMiddle(trade.billsPerDay),
    grossMargin: brand.margin ?? trade.grossMargin,
    royalty: brand.royalty ?? peerRoyalty,
  };
}

function getRent({ premises }: Trade, area: number, scan: ScanResult): number {
  const areaSqFt = { min: area, max: area };
  if (premises === 'upperFloor') return getDefaultRent({ premises, areaSqFt }, scan);
  // A brand rents a shop even in a trade that independents run from a cart.
  return MAIN_ROAD_RENT_FACTOR * getDefaultRent({ premises: 'shop', areaSqFt }, scan);
}

function getInputs(
  brand: FranchiseBrand,
  format: OutletFormat,
  idea: Idea,
  scan: ScanResult,
): MoneyInputs {
  const trade = CATALOGUE[idea.id];
  const defaults = getDefaultInputs(idea, scan);
  const spendingFactor = defaults.avgTicket / trade.ticket;
  return {
    ...defaults,
    rent: getRent(trade, format.areaSqFt, scan),
    staff: brand.staffCount ?? defaults.staff,
    avgTicket: Math.round((brand.avgTicket ?? trade.ticket) * spendingFactor),
    margin: getDefaultMargin({ ...trade, grossMargin: format.grossMargin }) - format.royalty,
  };
}

/** Returns the paying customers a day, as a range whose middle is a whole number. */
function getBills(typicalBills: number, { working: { walkIns } }: Idea): Range {
  const siteFactor = walkIns.expected / getMiddle(walkIns.typical);
  const billCount = Math.round(typicalBills * Math.min(siteFactor, MAX_SITE_FACTOR));
  const spread = Math.round(billCount * WALK_IN_SPREAD);
  return { min: billCount - spread, max: billCount + spread };
}

/**
 * Runs the money model for an outlet of the brand, whose customers rise and fall with the
 * walk-ins of `idea`. Returns null for a brand that is closed to individuals or has no price.
 */
export function estimateEconomics(
  brand: FranchiseBrand,
  idea: Idea,
  scan: ScanResult,
  peerRoyalty: number,
): BrandEconomics | null {
  const { individualsAllowed, investMin, investMax } = brand;
  if (!individualsAllowed || investMin === null || investMax === null) return null;

  const format = getOutletFormat(brand, CATALOGUE[idea.id], peerRoyalty);
  const inputs = getInputs(brand, format, idea, scan);
  const deposit = DEPOSIT_MONTH_COUNT * inputs.rent;
  const site = {
    walkIns: getBills(format.typicalBills, idea),
    conversionRate: 1,
    setup: { min: investMin + deposit, max: investMax + deposit },
  };
  const projection = projectMoney(site, inputs);
  const { profit, revenue } = projection.middle;
  return {
    ...format,
    investment: { min: investMin, max: investMax },
    deposit,
    inputs,
    projection,
    profitMargin: revenue > 0 ? profit / revenue : null,
  };
}
