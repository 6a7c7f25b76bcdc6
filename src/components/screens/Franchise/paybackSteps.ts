import type { WorkingStep } from '@/components/ui/Working';
import type { BrandEconomics } from '@/domain/franchise/economics';
import { OPENING_SALES_SHARES } from '@/domain/money/projection';
import { t } from '@/services/i18n';
import { formatRupees } from '@/utils/format';
import { formatExactPercent, formatInteger } from '@/utils/numbers';

import { formatPayback } from './formatPayback';

/** `area` is the floor area in the user's units. */
export function getPaybackSteps(economics: BrandEconomics, area: string): WorkingStep[] {
  const { inputs, projection, deposit } = economics;
  const { payingCustomers, revenue, variableCost, profit, paybackMonth } = projection.middle;
  const customers = formatInteger(payingCustomers);
  return [
    {
      label: t('franchise.working.customers'),
      value: customers,
      explanation: t('franchise.working.customersNote', {
        typical: formatInteger(economics.typicalBills),
      }),
    },
    {
      label: t('franchise.working.revenue'),
      value: formatRupees(revenue),
      explanation: t('franchise.working.revenueNote', {
        customers,
        ticket: formatRupees(inputs.avgTicket),
        days: inputs.daysOpen,
      }),
    },
    {
      label: t('franchise.working.variableCost'),
      value: formatRupees(variableCost),
      explanation: t('franchise.working.variableCostNote', {
        margin: formatExactPercent(inputs.margin),
        grossMargin: formatExactPercent(economics.grossMargin),
        royalty: formatExactPercent(economics.royalty),
      }),
    },
    {
      label: t('franchise.working.fixedCosts'),
      value: formatRupees(projection.fixedCosts),
      explanation: t('franchise.working.fixedCostsNote', {
        rent: formatRupees(inputs.rent),
        area,
        staff: inputs.staff,
        salary: formatRupees(inputs.salary),
      }),
    },
    { label: t('franchise.working.profit'), value: formatRupees(profit) },
    {
      label: t('franchise.working.setup'),
      value: formatRupees(projection.setupCost),
      explanation: t('franchise.working.setupNote', {
        investment: formatRupees(projection.setupCost - deposit),
        deposit: formatRupees(deposit),
      }),
    },
    {
      label: t('franchise.payback.label'),
      value: formatPayback(paybackMonth),
      explanation: t('franchise.working.paybackNote', {
        share: formatExactPercent(OPENING_SALES_SHARES[0]),
        month: OPENING_SALES_SHARES.length + 1,
      }),
    },
  ];
}
