import { getDefaultInputs } from '@/domain/money/defaults';
import type { MoneyField } from '@/domain/money/fields';
import { t } from '@/services/i18n';
import { formatExactRupees } from '@/utils/format';
import { formatDecimal, formatExactPercent, formatInteger } from '@/utils/numbers';

import { type Html, html } from './html';
import type { PlanPage } from './types';

const FIELD_FORMATS: [MoneyField, (value: number) => string][] = [
  ['rent', formatExactRupees],
  ['staff', formatDecimal],
  ['salary', formatExactRupees],
  ['avgTicket', formatExactRupees],
  ['daysOpen', formatDecimal],
  ['margin', formatExactPercent],
];

function renderRow(label: string, value: string): Html {
  return html`<tr>
    <td>${label}</td>
    <td class="number">${value}</td>
  </tr>`;
}

export function renderAssumptions({ scan, idea, plan }: PlanPage): Html {
  const defaults = getDefaultInputs(idea, scan);
  const { requiredCustomers, monthly } = plan.projection;
  const rows = FIELD_FORMATS.map(([field, format]) => {
    const value = format(plan.inputs[field]);
    const isEdited = value !== format(defaults[field]);
    return { label: t(`pdf.assumptions.fields.${field}`), value, isEdited };
  });
  const hasEdits = rows.some(({ isEdited }) => isEdited);
  return html`<section class="narrow">
    <h2 class="section-heading">${t('pdf.assumptions.heading')}</h2>
    <table class="assumptions ruled">
      ${rows.map(({ label, value, isEdited }) => renderRow(isEdited ? `${label} *` : label, value))}
      ${renderRow(t('pdf.assumptions.conversion'), formatExactPercent(plan.site.conversionRate))}
      ${renderRow(t('pdf.assumptions.openingSales'), formatExactPercent(monthly[0].salesShare))}
      ${renderRow(
        t('pdf.assumptions.required'),
        requiredCustomers === null ? t('money.noValue') : formatInteger(requiredCustomers),
      )}
    </table>
    <p class="note">${t(hasEdits ? 'pdf.assumptions.edited' : 'pdf.assumptions.noneEdited')}</p>
  </section>`;
}
