import type { WorkingStep } from '@/components/ui/Working';
import { OPENING_SALES_SHARES } from '@/domain/money/projection';
import type { MoneyPlan } from '@/domain/money/types';
import { t } from '@/services/i18n';
import { describePayback } from '@/utils/describeMoney';
import { formatExactRupees, formatRupees } from '@/utils/format';
import { formatDecimal, formatExactPercent, formatInteger, formatPercent } from '@/utils/numbers';

interface WorkingSection {
  title: string;
  steps: WorkingStep[];
}

const SCENARIO_NAMES = ['low', 'middle', 'high'] as const;

/** Formats the operands that several steps share. */
function formatOperands({ inputs, projection }: MoneyPlan) {
  return {
    ticket: formatExactRupees(inputs.avgTicket),
    margin: formatExactPercent(inputs.margin),
    days: inputs.daysOpen,
    fixedCosts: formatRupees(projection.fixedCosts),
  };
}

function buildFixedCostSteps(plan: MoneyPlan): WorkingStep[] {
  const { rent, staff, salary } = plan.inputs;
  const { fixedCosts, requiredCustomers } = plan.projection;
  return [
    {
      label: t('money.working.fixedCosts'),
      value: formatRupees(fixedCosts),
      explanation: t('money.working.fixedCostsSum', {
        rent: formatRupees(rent),
        staff,
        salary: formatRupees(salary),
      }),
    },
    {
      label: t('money.working.required'),
      value: requiredCustomers === null ? t('money.noValue') : formatInteger(requiredCustomers),
      explanation: t('money.working.requiredSum', formatOperands(plan)),
    },
  ];
}

function buildScenarioSteps(plan: MoneyPlan, name: (typeof SCENARIO_NAMES)[number]): WorkingStep[] {
  const scenario = plan.projection[name];
  const operands = {
    ...formatOperands(plan),
    walkIns: formatDecimal(scenario.walkIns),
    conversion: formatExactPercent(plan.site.conversionRate),
    customers: formatDecimal(scenario.payingCustomers),
    revenue: formatRupees(scenario.revenue),
    variableCost: formatRupees(scenario.variableCost),
  };
  const middleStep = {
    label: t('money.working.walkIns'),
    value: operands.walkIns,
    explanation: t('money.working.walkInsSum', { ...plan.site.walkIns }),
  };
  return [
    ...(name === 'middle' ? [middleStep] : []),
    {
      label: t('money.working.paying'),
      value: operands.customers,
      explanation: t('money.working.payingSum', operands),
    },
    {
      label: t('money.working.revenue'),
      value: operands.revenue,
      explanation: t('money.working.revenueSum', operands),
    },
    {
      label: t('money.working.variableCost'),
      value: operands.variableCost,
      explanation: t('money.working.variableCostSum', operands),
    },
    {
      label: t('money.working.profit'),
      value: formatRupees(scenario.profit),
      explanation: t('money.working.profitSum', operands),
    },
  ];
}

function buildFirstMonthSteps(plan: MoneyPlan): WorkingStep[] {
  const { setupCost, middle, monthly } = plan.projection;
  const [firstMonth] = monthly;
  const operands = {
    ...formatOperands(plan),
    min: formatRupees(plan.site.setup.min),
    max: formatRupees(plan.site.setup.max),
    setup: formatRupees(setupCost),
    fullRevenue: formatRupees(middle.revenue),
    share: formatPercent(firstMonth.salesShare),
    revenue: formatRupees(firstMonth.revenue),
    costs: formatRupees(firstMonth.costs),
  };
  return [
    {
      label: t('money.working.setup'),
      value: operands.setup,
      explanation: t('money.working.setupSum', operands),
    },
    {
      label: t('money.working.firstRevenue'),
      value: operands.revenue,
      explanation: t('money.working.firstRevenueSum', operands),
    },
    {
      label: t('money.working.firstCosts'),
      value: operands.costs,
      explanation: t('money.working.firstCostsSum', operands),
    },
    {
      label: t('money.working.firstCash'),
      value: formatRupees(firstMonth.cash),
      explanation: t('money.working.firstCashSum', operands),
    },
  ];
}

function buildBreakEvenSteps({ projection: { low, middle } }: MoneyPlan): WorkingStep[] {
  return [
    {
      label: t('money.working.buildUp'),
      explanation: t('money.working.buildUpNote', {
        shares: OPENING_SALES_SHARES.slice(1).map(formatPercent).join(', '),
        month: OPENING_SALES_SHARES.length + 1,
      }),
    },
    {
      label: t('money.working.breakEven'),
      value: describePayback(middle.paybackMonth),
      explanation: t('money.working.breakEvenNote'),
    },
    {
      label: t('money.working.lowBreakEven'),
      value: describePayback(low.paybackMonth),
      explanation: t('money.working.lowBreakEvenNote', { walkIns: formatDecimal(low.walkIns) }),
    },
  ];
}

/** Words every step of `plan` with unrounded operands, so that each sum can be checked by hand. */
export function buildWorking(plan: MoneyPlan): WorkingSection[] {
  return [
    { title: t('money.working.fixedHeading'), steps: buildFixedCostSteps(plan) },
    ...SCENARIO_NAMES.map((name) => ({
      title: t(`money.working.scenarios.${name}`),
      steps: buildScenarioSteps(plan, name),
    })),
    {
      title: t('money.working.cashHeading'),
      steps: [...buildFirstMonthSteps(plan), ...buildBreakEvenSteps(plan)],
    },
  ];
}
