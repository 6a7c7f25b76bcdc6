import { CATALOGUE } from '@/domain/ideas/catalogue';
import type { Idea } from '@/domain/ideas/types';
import { getMiddle } from '@/domain/range';

import type { CashFlowMonth, MoneyInputs, Projection, Scenario, SiteEstimates } from './types';

export const PROJECTION_MONTH_COUNT = 12;

/** The share of full revenue in each opening month; later months have all of it. */
export const OPENING_SALES_SHARES = [0.5, 0.6, 0.7, 0.8, 0.9];

const EXACT_DIGIT_COUNT = 12;

/** Removes binary floating-point error, so that a later rounding agrees with decimal arithmetic. */
function toDecimal(value: number): number {
  return Number(value.toPrecision(EXACT_DIGIT_COUNT));
}

function toRupees(amount: number): number {
  return Math.round(toDecimal(amount));
}

function getFixedCosts({ rent, staff, salary }: MoneyInputs): number {
  return toRupees(rent + staff * salary);
}

function getVariableCost(revenue: number, { margin }: MoneyInputs): number {
  return toRupees(revenue * (1 - margin));
}

function getRequiredCustomers(inputs: MoneyInputs): number | null {
  const earningsPerCustomer = inputs.avgTicket * inputs.margin * inputs.daysOpen;
  if (earningsPerCustomer <= 0) return null;
  return Math.ceil(toDecimal(getFixedCosts(inputs) / earningsPerCustomer));
}

function projectCashFlow(
  fullRevenue: number,
  setupCost: number,
  inputs: MoneyInputs,
): CashFlowMonth[] {
  let cash = -setupCost;
  return Array.from({ length: PROJECTION_MONTH_COUNT }, (_, index) => {
    const salesShare = OPENING_SALES_SHARES[index] ?? 1;
    const revenue = toRupees(fullRevenue * salesShare);
    const costs = getFixedCosts(inputs) + getVariableCost(revenue, inputs);
    cash += revenue - costs;
    return { month: index + 1, salesShare, revenue, costs, cash };
  });
}

function findBreakEvenMonth(monthly: readonly CashFlowMonth[]): number | null {
  return monthly.find(({ cash }) => cash >= 0)?.month ?? null;
}

/** Continues `monthly` past its last month at a constant `profit`. */
function findPaybackMonth(monthly: readonly CashFlowMonth[], profit: number): number | null {
  const breakEvenMonth = findBreakEvenMonth(monthly);
  if (breakEvenMonth !== null || profit <= 0) return breakEvenMonth;
  const { month, cash } = monthly[monthly.length - 1];
  return month + Math.ceil(-cash / profit);
}

export function getSiteEstimates(idea: Idea): SiteEstimates {
  return {
    walkIns: { min: idea.walkInsMin, max: idea.walkInsMax },
    conversionRate: CATALOGUE[idea.id].conversionRate,
    setup: { min: idea.setupMin, max: idea.setupMax },
  };
}

export function projectMoney(site: SiteEstimates, inputs: MoneyInputs): Projection {
  const fixedCosts = getFixedCosts(inputs);
  const setupCost = toRupees(getMiddle(site.setup));

  function projectScenario(walkIns: number): Scenario {
    const payingCustomers = toDecimal(walkIns * site.conversionRate);
    const revenue = toRupees(payingCustomers * inputs.avgTicket * inputs.daysOpen);
    const variableCost = getVariableCost(revenue, inputs);
    const profit = revenue - variableCost - fixedCosts;
    const paybackMonth = findPaybackMonth(projectCashFlow(revenue, setupCost, inputs), profit);
    return { walkIns, payingCustomers, revenue, variableCost, profit, paybackMonth };
  }

  const middle = projectScenario(getMiddle(site.walkIns));
  const monthly = projectCashFlow(middle.revenue, setupCost, inputs);
  return {
    fixedCosts,
    setupCost,
    requiredCustomers: getRequiredCustomers(inputs),
    low: projectScenario(site.walkIns.min),
    middle,
    high: projectScenario(site.walkIns.max),
    monthly,
    breakEvenMonth: findBreakEvenMonth(monthly),
  };
}
