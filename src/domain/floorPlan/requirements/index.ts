import type { IdeaId } from '@/domain/ideas/catalogue';

import type { ZoneRequirements } from '../types';
import { FOOD_REQUIREMENTS } from './food';
import { RETAIL_REQUIREMENTS } from './retail';
import { SERVICES_REQUIREMENTS } from './services';

/** At most five zones a trade, which keeps an exhaustive search of their arrangements fast. */
export const ZONE_REQUIREMENTS: Record<IdeaId, ZoneRequirements> = {
  ...FOOD_REQUIREMENTS,
  ...RETAIL_REQUIREMENTS,
  ...SERVICES_REQUIREMENTS,
};
