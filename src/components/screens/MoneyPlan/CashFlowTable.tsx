import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { WorkingDisclosure } from '@/components/ui/Working';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { CashFlowMonth, MoneyPlan } from '@/domain/money/types';
import { formatRupees } from '@/utils/format';
import { formatInteger } from '@/utils/numbers';

import { PlanWorking } from './PlanWorking';

const AMOUNT_COLUMNS = ['revenue', 'costs', 'cash'] as const;
const MONTH_CELL = 'w-12 text-[13px]';
const AMOUNT_CELL = 'flex-1 text-right text-[13px]';
const AMOUNT_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

function Row({ row, isBreakEven }: { row: CashFlowMonth; isBreakEven: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t('money.table.row', {
    month: row.month,
    revenue: formatRupees(row.revenue),
    costs: formatRupees(row.costs),
    cash: formatRupees(row.cash),
  });
  const cashClasses = row.cash < 0 ? 'font-semibold text-danger' : 'font-semibold text-success';
  return (
    <View
      accessible
      role="row"
      aria-label={label}
      className={twJoin(
        '-mx-2 flex-row gap-1 rounded-lg px-2 py-1',
        isBreakEven ? 'bg-successSoft' : 'bg-transparent',
      )}
    >
      <Text className={MONTH_CELL} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {row.month}
      </Text>
      {AMOUNT_COLUMNS.map((column) => (
        <Text
          key={column}
          className={twJoin(AMOUNT_CELL, column === 'cash' && cashClasses)}
          style={AMOUNT_STYLE}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatInteger(row[column])}
        </Text>
      ))}
    </View>
  );
}

export const CashFlowTable = memo(function CashFlowTable({
  plan,
}: {
  plan: MoneyPlan;
}): ReactElement {
  const { t } = useTranslation();
  const { monthly, breakEvenMonth, setupCost } = plan.projection;
  return (
    <>
      <SectionHeading title={t('money.table.heading')} />
      <Card className="gap-3">
        <Text variant="caption">{t('money.table.note', { cash: formatRupees(-setupCost) })}</Text>
        <View role="table">
          <View aria-hidden className="mb-1 flex-row gap-1 border-b border-line pb-2">
            <Text
              variant="label"
              className={MONTH_CELL}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t('money.table.month')}
            </Text>
            {AMOUNT_COLUMNS.map((column) => (
              <Text
                key={column}
                variant="label"
                className={AMOUNT_CELL}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {t(`money.table.${column}`)}
              </Text>
            ))}
          </View>
          {monthly.map((row) => (
            <Row key={row.month} row={row} isBreakEven={row.month === breakEvenMonth} />
          ))}
        </View>
        <WorkingDisclosure>
          <PlanWorking plan={plan} />
        </WorkingDisclosure>
      </Card>
    </>
  );
});
