import upperFirst from 'lodash/upperFirst';

import type { CategorySummary } from '@/domain/scan/competitorSummary';
import type { Competitor } from '@/domain/scan/types';
import { t } from '@/services/i18n';
import { formatInteger } from '@/utils/numbers';

function getShopNoun({ category }: Competitor): string {
  return t(`categories.${category}.noun`, { count: 1 });
}

export function getShopName(shop: Competitor): string {
  if (shop.name) return shop.name;
  return t('report.competitors.unnamed', {
    noun: shop.category === 'other' ? t('report.competitors.shop') : getShopNoun(shop),
  });
}

export function getShopKind(shop: Competitor): string {
  return upperFirst(getShopNoun(shop));
}

export function describeRating(rating: number | null, key: 'rating' | 'averageRating'): string {
  if (rating === null) return t('report.competitors.noRatings');
  return t(`report.competitors.${key}`, { rating: rating.toFixed(1) });
}

export function describeCategory({ category, competitors }: CategorySummary): string {
  return `${t(`categories.${category}.label`)} ${formatInteger(competitors.length)}`;
}
