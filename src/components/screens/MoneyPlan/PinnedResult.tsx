import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Confidence } from '@/domain/ideas/types';
import type { Projection } from '@/domain/money/types';
import { describeBreakEven } from '@/utils/describeMoney';

import { ProfitRange } from './ProfitRange';

const VALUE_CLASSES = 'text-[15px] leading-[21px]';

interface PinnedResultProps {
  /** Absent while a field is invalid. */
  projection?: Projection;
  confidence: Confidence;
}

/** Keeps the result in view while the user edits a field far below it. */
export function PinnedResult({ projection, confidence }: PinnedResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      testID="pinned-result"
      className="absolute inset-x-0 top-0 flex-row justify-between gap-3 border-y border-line bg-card px-4 py-2"
    >
      <View className="shrink">
        <Text variant="caption">
          {t(confidence === 'low' ? 'money.roughProfit' : 'money.profit')}
        </Text>
        {projection ? (
          <ProfitRange projection={projection} className={VALUE_CLASSES} />
        ) : (
          <Text variant="heading" className={`${VALUE_CLASSES} text-muted`}>
            {t('money.invalidShort')}
          </Text>
        )}
      </View>
      <View className="shrink items-end">
        <Text variant="caption">{t('money.breakEven')}</Text>
        <Text variant="heading" className={`${VALUE_CLASSES} text-right`}>
          {projection ? describeBreakEven(projection.breakEvenMonth) : t('money.noValue')}
        </Text>
      </View>
    </View>
  );
}
