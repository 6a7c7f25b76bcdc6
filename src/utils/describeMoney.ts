/** Wording that the Money Plan screen and the PDF share. */
import type { Projection } from '@/domain/money/types';
import { t } from '@/services/i18n';

import { formatMoney, formatMoneyRange } from './format';
import { formatInteger } from './numbers';

const MAX_DECIMAL_COUNT = 4;

/** Formats a value of 0 or more with its decimals, so that a sum can be checked: 1,234.5. */
export function formatDecimal(value: number): string {
  const [whole, fraction] = String(Number(value.toFixed(MAX_DECIMAL_COUNT))).split('.');
  return formatInteger(Number(whole)) + (fraction ? `.${fraction}` : '');
}

export function formatExactPercent(share: number): string {
  return `${formatDecimal(share * 100)}%`;
}

export function formatExactRupees(amount: number): string {
  return `₹${formatDecimal(amount)}`;
}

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
