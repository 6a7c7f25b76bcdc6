import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { ConfidenceBadge } from '@/components/ideas/ConfidenceBadge';
import { Card } from '@/components/ui/Card';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import type { Confidence, Idea } from '@/domain/ideas/types';
import type { MoneyPlan, Projection } from '@/domain/money/types';
import { describeBreakEven } from '@/utils/describeMoney';
import { formatMoneyRange } from '@/utils/format';

import { CustomersNeeded } from './CustomersNeeded';
import { ProfitRange } from './ProfitRange';

// Longer figures are set smaller, so that the cards keep their height while the user types.
const MAX_LARGE_PROFIT_LENGTH = 15;
const MAX_LARGE_TILE_LENGTH = 11;

function Profit({ projection }: { projection: Projection }): ReactElement {
  const { length } = formatMoneyRange(projection.low.profit, projection.high.profit);
  const size = length <= MAX_LARGE_PROFIT_LENGTH ? 'text-[34px] tracking-[-1px]' : 'text-[25px]';
  return <ProfitRange projection={projection} className={twJoin(size, 'leading-[42px]')} />;
}

function TileValue({ text }: { text: string }): ReactElement {
  const isLong = text.length > MAX_LARGE_TILE_LENGTH;
  return (
    <Text variant="heading" className={isLong ? 'text-[17px] leading-[24px]' : undefined}>
      {text}
    </Text>
  );
}

interface ResultCardsProps {
  idea: Idea;
  confidence: Confidence;
  /** Null while a field is invalid. */
  plan: MoneyPlan | null;
}

export function ResultCards({ idea, confidence, plan }: ResultCardsProps): ReactElement {
  const { t } = useTranslation();
  const projection = plan?.projection;
  const noValue = t('money.noValue');
  return (
    <>
      <Card>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" className="shrink">
            {t('money.profit')}
          </Text>
          {/* Well-mapped walk-ins do not verify the margins and rents behind a profit. */}
          {confidence !== 'high' && <ConfidenceBadge confidence={confidence} />}
        </View>
        {projection ? (
          <Profit projection={projection} />
        ) : (
          <Text variant="hero" className="text-[34px] leading-[42px] text-muted">
            {noValue}
          </Text>
        )}
        <Text variant="caption">{t('money.profitNote')}</Text>
        <View className="my-2.5 min-h-[42px]">
          {projection ? (
            <CustomersNeeded projection={projection} />
          ) : (
            <Text>{t('money.invalid')}</Text>
          )}
        </View>
        <View
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-line pt-3"
        >
          <Text variant="label">{t('money.revenue')}</Text>
          <Text variant="cardTitle">
            {projection
              ? formatMoneyRange(projection.low.revenue, projection.high.revenue)
              : noValue}
          </Text>
        </View>
      </Card>
      <View className="flex-row gap-3">
        <StatTile
          value={<TileValue text={formatMoneyRange(idea.setupMin, idea.setupMax)} />}
          label={t('money.setup')}
          note={t('money.setupNote')}
        />
        <StatTile
          value={
            <TileValue text={projection ? describeBreakEven(projection.breakEvenMonth) : noValue} />
          }
          label={t('money.breakEven')}
          note={projection?.breakEvenMonth ? t('money.breakEvenNote') : undefined}
        />
      </View>
    </>
  );
}
