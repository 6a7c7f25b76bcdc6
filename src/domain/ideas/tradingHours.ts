import type { Competitor } from '@/domain/scan/types';

import type { Trade } from './catalogue';
import { getMedian } from './median';
import type { TradingHours } from './types';

export const MIN_SHOPS_WITH_HOURS = 3;

export function estimateTradingHours(
  trade: Trade,
  competitors: readonly Competitor[],
): TradingHours {
  const known = competitors.map(({ hours }) => hours).filter((hours) => hours !== null);
  const shopCount = known.length;
  if (shopCount < MIN_SHOPS_WITH_HOURS) return { ...trade.hours, basis: 'typical', shopCount };
  return {
    opensAt: Math.round(getMedian(known.map(({ opensAt }) => opensAt))),
    // A time after midnight is above 1440, so it sorts after the evening's.
    closesAt: Math.round(getMedian(known.map(({ closesAt }) => closesAt))),
    basis: 'local',
    shopCount,
  };
}
