import { OPENING_SALES_SHARES } from '@/domain/money/projection';
import type { MoneyPlan, Projection } from '@/domain/money/types';
import { t } from '@/services/i18n';
import { describeBreakEven, describePayback, splitProfitRange } from '@/utils/describeMoney';
import { formatMoneyRange } from '@/utils/format';

import { type Html, html } from './html';

/** With longer values in all, the four figures fit the page only at a smaller size. */
const MAX_LARGE_LENGTH = 58;

interface Figure {
  label: string;
  /** The start of the value, printed in red. */
  loss?: string;
  value: string;
  note: string;
}

function describeBreakEvenNote({ low, middle, breakEvenMonth }: Projection): string {
  if (middle.paybackMonth === null) return t('pdf.figures.noBreakEven');
  const months = {
    middle: describePayback(middle.paybackMonth),
    low: describePayback(low.paybackMonth).toLowerCase(),
  };
  return breakEvenMonth === null
    ? t('pdf.figures.lateBreakEven', months)
    : t('pdf.figures.lowBreakEven', months);
}

function listFigures({ site, projection }: MoneyPlan): Figure[] {
  const { low, high, breakEvenMonth } = projection;
  const { loss, rest } = splitProfitRange(projection);
  return [
    {
      label: t('money.setup'),
      value: formatMoneyRange(site.setup.min, site.setup.max),
      note: t('pdf.figures.setup'),
    },
    {
      label: t('money.revenue'),
      value: formatMoneyRange(low.revenue, high.revenue),
      note: t('pdf.figures.revenue', { month: OPENING_SALES_SHARES.length + 1 }),
    },
    { label: t('money.profit'), loss, value: rest, note: t('pdf.figures.profit') },
    {
      label: t('money.breakEven'),
      value: describeBreakEven(breakEvenMonth),
      note: describeBreakEvenNote(projection),
    },
  ];
}

export function renderFigures(plan: MoneyPlan): Html {
  const figures = listFigures(plan);
  const { length } = figures.map(({ loss = '', value }) => loss + value).join('');
  const valueClass = length > MAX_LARGE_LENGTH ? 'value long' : 'value';
  return html`<section class="figures">
    ${figures.map(
      ({ label, loss = '', value, note }) =>
        html`<div class="figure">
          <p>${label}</p>
          <p class="${valueClass} one-line"><span class="loss">${loss}</span>${value}</p>
          <p class="note one-line">${note}</p>
        </div>`,
    )}
  </section>`;
}
