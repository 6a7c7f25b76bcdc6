import clamp from 'lodash/clamp';

import type { Competitor } from '@/domain/scan/types';

import type { PriceLevel, Trade } from './catalogue';
import type { PriceWorking } from './types';

export const MIN_SHOPS_FOR_PRICE = 5;

const PRICE_LEVELS: readonly PriceLevel[] = [1, 2, 3, 4];
const LEVELS_PER_COST_INDEX = 1.2;
const LEVELS_PER_BRANDED_SHARE = 1;
// Richer areas pay more per bill, though less than in proportion.
const BILL_SPENDING_EXPONENT = 0.5;
const BILL_SIGNIFICANT_DIGITS = 2;

export function measurePrice(
  trade: Trade,
  competitors: readonly Competitor[],
  spendingIndex: number,
): PriceWorking {
  const bill = trade.ticket * spendingIndex ** BILL_SPENDING_EXPONENT;
  return {
    basis: competitors.length >= MIN_SHOPS_FOR_PRICE ? 'local' : 'typical',
    baseLevel: trade.priceLevel,
    shopCount: competitors.length,
    brandedCount: competitors.filter(({ isBranded }) => isBranded).length,
    typicalBill: Number(bill.toPrecision(BILL_SIGNIFICANT_DIGITS)),
  };
}

export function getPriceLevel(price: PriceWorking, costIndex: number): PriceLevel {
  const brandedShare = price.basis === 'local' ? price.brandedCount / price.shopCount : 0;
  const shift = LEVELS_PER_COST_INDEX * (costIndex - 1) + LEVELS_PER_BRANDED_SHARE * brandedShare;
  return PRICE_LEVELS[clamp(Math.round(price.baseLevel + shift), 1, PRICE_LEVELS.length) - 1];
}
