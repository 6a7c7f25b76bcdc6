/** Wording that the Money Plan screen and the PDF share. */
import type { Projection } from '@/domain/money/types';
import { t } from '@/services/i18n';

import { formatMoney, formatMoneyRange } from './format';

export function describeBreakEven(month: number | null): string {
  return month === null ? t('money.noBreakEven') : t('money.breakEvenMonth', { month });
}

/** Like `describeBreakEven`, for a month that may lie beyond the first year. */
export function describePayback(month: number | null): string {
  return month === null ? t('money.never') : t('money.breakEvenMonth', { month });
}

/** Formats the profit range and splits it after its negative part, which is shown in red. */
export function splitProfitRange({ low, high }: Projection): { loss: string; rest: string } {
  const text = formatMoneyRange(low.profit, high.profit);
  if (high.profit < 0) return { loss: text, rest: '' };
  const loss = low.profit < 0 ? formatMoney(low.profit) : '';
  return { loss, rest: text.slice(loss.length) };
}
