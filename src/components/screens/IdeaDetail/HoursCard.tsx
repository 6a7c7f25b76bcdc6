import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MIN_SHOPS_WITH_HOURS } from '@/domain/ideas/tradingHours';
import type { Idea } from '@/domain/ideas/types';
import { formatHours } from '@/utils/format';

import { getDaySegments } from './dayBar';

// The end labels take half a slot, so that each inner label is centred on its hour.
const TICKS = [
  { name: 'midnight', className: 'flex-1 text-left' },
  { name: 'morning', className: 'flex-[2] text-center' },
  { name: 'noon', className: 'flex-[2] text-center' },
  { name: 'evening', className: 'flex-[2] text-center' },
  { name: 'midnight', className: 'flex-1 text-right' },
] as const;

export function HoursCard({ idea }: { idea: Idea }): ReactElement {
  const { t } = useTranslation();
  const { hours, category } = idea;
  const count = hours.shopCount;
  return (
    <Card accessible className="gap-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="cardTitle">{t('ideaDetail.hours.label')}</Text>
        <Text variant="cardTitle">{formatHours(hours)}</Text>
      </View>
      <View aria-hidden className="gap-1.5">
        <View className="h-2.5 rounded-full bg-line">
          {getDaySegments(hours).map(({ start, end }) => (
            <View
              key={start}
              className="absolute h-full rounded-full bg-ink"
              style={{ left: `${start * 100}%`, width: `${(end - start) * 100}%` }}
            />
          ))}
        </View>
        <View className="flex-row">
          {TICKS.map(({ name, className }, index) => (
            <Text
              key={index}
              variant="caption"
              allowFontScaling={false}
              className={`text-[11.5px] ${className}`}
            >
              {t(`ideaDetail.hours.ticks.${name}`)}
            </Text>
          ))}
        </View>
      </View>
      <Text variant="caption">
        {hours.basis === 'local'
          ? t('ideaDetail.hours.local', {
              count,
              noun: t(`categories.${category}.noun`, { count }),
            })
          : t('ideaDetail.hours.typical', { count, minimum: MIN_SHOPS_WITH_HOURS })}
      </Text>
    </Card>
  );
}
