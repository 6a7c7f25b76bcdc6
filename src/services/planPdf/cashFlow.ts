import { layoutCashChart } from '@/domain/money/cashChart';
import type { CashFlowMonth, Projection } from '@/domain/money/types';
import { t } from '@/services/i18n';
import { formatRupees } from '@/utils/format';
import { formatInteger } from '@/utils/numbers';

import { type Html, html } from './html';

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
  return html`<div class="chart">
    ${bars.map(
      ({ isNegative, top, height }) =>
        html`<div>
          <div
            class="bar ${isNegative ? 'loss' : 'gain'}"
            style="top: ${top * 100}%; height: ${height * 100}%"
          ></div>
        </div>`,
    )}
    <p class="baseline" style="top: ${baseline * 100}%">
      <span class="note">${t('pdf.cash.axis')}</span>
    </p>
  </div>`;
}

export function renderCashFlow({ monthly, setupCost }: Projection): Html {
  const unit = chooseUnit(monthly);
  const renderAmount = (amount: number, className = ''): Html =>
    html`<td class="number ${className}">${formatInteger(amount / unit.size)}</td>`;
  const note = t('pdf.cash.note', {
    setup: formatRupees(setupCost),
    unit: t(`pdf.cash.units.${unit.name}`),
  });
  return html`<section class="cash-flow">
    <div class="section-heading row">
      <h2>${t('pdf.cash.heading')}</h2>
      <p class="note">${note}</p>
    </div>
    ${renderChart(monthly)}
    <table class="cash ruled">
      <tr>
        <th>${t('money.table.month')}</th>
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
