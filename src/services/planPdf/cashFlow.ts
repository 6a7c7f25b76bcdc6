import { LIGHT_COLORS } from '@/constants/colors';
import { layoutCashChart } from '@/domain/money/cashChart';
import { PROJECTION_MONTH_COUNT } from '@/domain/money/projection';
import type { CashFlowMonth, Projection } from '@/domain/money/types';
import { t } from '@/services/i18n';
import { formatRupees } from '@/utils/format';
import { formatInteger } from '@/utils/numbers';

import { type Html, html } from './html';

const WIDTH = 708;
const LABEL_WIDTH = 48;
const COLUMN_WIDTH = (WIDTH - LABEL_WIDTH) / PROJECTION_MONTH_COUNT;
const BAR_WIDTH = 42;
const CHART_HEIGHT = 76;
/** Room above and below the bars for the label of the zero line. */
const CHART_PADDING = 5;

/** A column holds seven digits. */
const MAX_CELL_VALUE = 9_999_999;
const UNITS = [
  { name: 'rupee', size: 1 },
  { name: 'thousand', size: 1000 },
  { name: 'lakh', size: 100_000 },
] as const;

function chooseUnit(monthly: CashFlowMonth[]): (typeof UNITS)[number] {
  const largest = Math.max(
    ...monthly.flatMap(({ revenue, costs, cash }) => [revenue, costs, Math.abs(cash)]),
  );
  return UNITS.find(({ size }) => largest / size <= MAX_CELL_VALUE) ?? UNITS[UNITS.length - 1];
}

function renderChart(monthly: CashFlowMonth[]): Html {
  const { baseline, bars } = layoutCashChart(monthly);
  const { danger, success, muted } = LIGHT_COLORS;
  const baselineY = CHART_PADDING + baseline * CHART_HEIGHT;
  return html`<svg class="cash-chart" width="${WIDTH}" height="${CHART_HEIGHT + 2 * CHART_PADDING}">
    ${bars.map(
      ({ month, isNegative, top, height }) =>
        html`<rect
          x="${LABEL_WIDTH + month * COLUMN_WIDTH - BAR_WIDTH}"
          y="${CHART_PADDING + top * CHART_HEIGHT}"
          width="${BAR_WIDTH}"
          height="${height * CHART_HEIGHT}"
          rx="2"
          fill="${isNegative ? danger : success}"
          opacity="${isNegative ? 0.55 : 1}"
        />`,
    )}
    <path d="M${LABEL_WIDTH} ${baselineY}H${WIDTH}" stroke="${muted}" />
    <text y="${baselineY + 3}" font-size="9.5" fill="${muted}">${t('pdf.cash.axis')}</text>
  </svg>`;
}

export function renderCashFlow({ monthly, setupCost }: Projection): Html {
  const unit = chooseUnit(monthly);
  const renderAmount = (amount: number, className = ''): Html =>
    html`<td class="number ${className}">${formatInteger(amount / unit.size)}</td>`;
  const note = t('pdf.cash.note', {
    setup: formatRupees(setupCost),
    unit: t(`pdf.cash.units.${unit.name}`),
  });
  return html`<section>
    <div class="section-heading row">
      <h2>${t('pdf.cash.heading')}</h2>
      <p class="note">${note}</p>
    </div>
    ${renderChart(monthly)}
    <table class="cash ruled">
      <tr>
        <th style="width: ${LABEL_WIDTH}px">${t('money.table.month')}</th>
        ${monthly.map(({ month }) => html`<th class="number">${month}</th>`)}
      </tr>
      <tr>
        <th>${t('money.table.revenue')}</th>
        ${monthly.map(({ revenue }) => renderAmount(revenue))}
      </tr>
      <tr>
        <th>${t('money.table.costs')}</th>
        ${monthly.map(({ costs }) => renderAmount(costs))}
      </tr>
      <tr class="total">
        <th>${t('money.table.cash')}</th>
        ${monthly.map(({ cash }) => renderAmount(cash, cash < 0 ? 'loss' : 'gain'))}
      </tr>
    </table>
  </section>`;
}
