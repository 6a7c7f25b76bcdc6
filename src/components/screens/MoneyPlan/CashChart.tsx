import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { layoutCashChart } from '@/domain/money/cashChart';
import { PROJECTION_MONTH_COUNT } from '@/domain/money/projection';
import type { CashFlowMonth } from '@/domain/money/types';
import { useColors } from '@/hooks/useTheme';
import { formatMoney } from '@/utils/format';

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 3;
const NEGATIVE_BAR_OPACITY = 0.6;

const MonthAxis = memo(function MonthAxis(): ReactElement {
  return (
    <View aria-hidden className="-mt-1.5 flex-row gap-1">
      {range(1, PROJECTION_MONTH_COUNT + 1).map((month) => (
        <Text
          key={month}
          variant="caption"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="flex-1 text-center text-[11px] leading-[14px]"
        >
          {month}
        </Text>
      ))}
    </View>
  );
});

function Bars({ monthly }: { monthly: CashFlowMonth[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { baseline, bars } = layoutCashChart(monthly);
  const label = t('money.chart.label', {
    first: formatMoney(monthly[0].cash),
    last: formatMoney(monthly[monthly.length - 1].cash),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-row gap-1"
      style={{ height: CHART_HEIGHT }}
    >
      {bars.map(({ month, isNegative, top, height }) => (
        <View
          key={month}
          style={{
            flex: 1,
            marginTop: top * CHART_HEIGHT,
            height: Math.max(MIN_BAR_HEIGHT, height * CHART_HEIGHT),
            borderRadius: BAR_RADIUS,
            backgroundColor: isNegative ? colors.danger : colors.success,
            opacity: isNegative ? NEGATIVE_BAR_OPACITY : 1,
          }}
        />
      ))}
      <View className="absolute inset-x-0 h-px bg-muted" style={{ top: baseline * CHART_HEIGHT }} />
    </View>
  );
}

/** Without `monthly` the chart is empty and keeps its height. */
export function CashChart({ monthly }: { monthly?: CashFlowMonth[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 pb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="cardTitle" role="heading">
          {t('money.chart.title')}
        </Text>
        {monthly && (
          <Text variant="caption">
            {t('money.chart.end', { amount: formatMoney(monthly[monthly.length - 1].cash) })}
          </Text>
        )}
      </View>
      {monthly ? (
        <Bars monthly={monthly} />
      ) : (
        <View
          className="items-center justify-center rounded-xl bg-soft"
          style={{ height: CHART_HEIGHT }}
        >
          <Text variant="caption">{t('money.invalidShort')}</Text>
        </View>
      )}
      <MonthAxis />
    </Card>
  );
}
