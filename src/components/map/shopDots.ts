import { getCategoryStyle } from '@/constants/sectorStyles';
import type { Competitor } from '@/domain/scan/types';

import type { MapDot } from './types';

export function toShopDot({ placeId, lat, lng, category }: Competitor): MapDot {
  return { id: placeId, lat, lng, color: getCategoryStyle(category).color };
}
