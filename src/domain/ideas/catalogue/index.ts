import type { Range } from '@/domain/range';

import { DAILY_NEEDS_IDEAS } from './dailyNeeds';
import { EATERIES_IDEAS } from './eateries';
import { GOODS_AND_SERVICES_IDEAS } from './goodsAndServices';
import { HEALTH_AND_LEARNING_IDEAS } from './healthAndLearning';
import { PERSONAL_IDEAS } from './personal';
import { STREET_FOOD_IDEAS } from './streetFood';
import type { Trade } from './types';

export * from './types';

const TRADES = {
  ...STREET_FOOD_IDEAS,
  ...EATERIES_IDEAS,
  ...DAILY_NEEDS_IDEAS,
  ...PERSONAL_IDEAS,
  ...HEALTH_AND_LEARNING_IDEAS,
  ...GOODS_AND_SERVICES_IDEAS,
};

export type IdeaId = keyof typeof TRADES;

export const CATALOGUE: Record<IdeaId, Trade> = TRADES;

export function isIdeaId(value: string): value is IdeaId {
  return Object.hasOwn(CATALOGUE, value);
}

export const IDEA_IDS: readonly IdeaId[] = Object.keys(CATALOGUE).filter(isIdeaId);

export function getTypicalWalkIns({ billsPerDay, conversionRate }: Trade): Range {
  return { min: billsPerDay.min / conversionRate, max: billsPerDay.max / conversionRate };
}

/** Returns the most walk-ins that one such shop can serve in a day. */
export function getMaxWalkIns({ maxBillsPerDay, conversionRate }: Trade): number {
  return Math.floor(maxBillsPerDay / conversionRate);
}
