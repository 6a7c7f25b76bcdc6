import * as fc from 'fast-check';

import { layoutCashChart } from './cashChart';
import { projectMoney } from './projection';

const SITE = {
  walkIns: { min: 70, max: 130 },
  conversionRate: 0.9,
  setup: { min: 100_000, max: 200_000 },
};
const INPUTS = { rent: 10_000, staff: 2, salary: 8000, avgTicket: 50, daysOpen: 26, margin: 0.5 };

test('profit is revenue less variable cost, rent and salaries, at both ends of the range', () => {
  const { low, high, fixedCosts } = projectMoney(SITE, INPUTS);

  expect(fixedCosts).toBe(26_000);
  expect(low).toMatchObject({ revenue: 81_900, variableCost: 40_950, profit: 14_950 });
  expect(high).toMatchObject({ revenue: 152_100, variableCost: 76_050, profit: 50_050 });
});

test('cash starts at minus the middle setup cost, and sales build from half to full', () => {
  const { monthly } = projectMoney(SITE, INPUTS);

  expect(monthly).toHaveLength(12);
  expect(monthly[0]).toMatchObject({ month: 1, revenue: 58_500, costs: 55_250, cash: -146_750 });
  expect(monthly[5]).toMatchObject({ month: 6, revenue: 117_000, costs: 84_500, cash: -42_750 });
});

test('break-even is the first month with cash of 0 or more', () => {
  expect(projectMoney(SITE, INPUTS).breakEvenMonth).toBe(8);
});

test('cash of exactly 0 counts as break-even', () => {
  const site = { ...SITE, setup: { min: 3250, max: 3250 } };

  expect(projectMoney(site, INPUTS).breakEvenMonth).toBe(1);
});

test('a payback after the first year is not a break-even month', () => {
  const { breakEvenMonth, middle } = projectMoney(SITE, { ...INPUTS, rent: 30_000 });

  expect(breakEvenMonth).toBeNull();
  // ₹1,50,000 + ₹25,250 lost in the five opening months, at ₹12,500 a month.
  expect(middle.paybackMonth).toBe(5 + 15);
});

test('a rent above revenue gives a loss and no payback', () => {
  const { high, breakEvenMonth } = projectMoney(SITE, { ...INPUTS, rent: 500_000 });

  expect(high).toMatchObject({ profit: -439_950, paybackMonth: null });
  expect(breakEvenMonth).toBeNull();
});

test('no walk-ins give a loss of the fixed costs', () => {
  const { middle } = projectMoney({ ...SITE, walkIns: { min: 0, max: 0 } }, INPUTS);

  expect(middle).toMatchObject({ revenue: 0, profit: -26_000 });
});

test.each([
  [{}, 40],
  [{ rent: 10_001 }, 41],
  [{ rent: 0, staff: 0 }, 0],
  [{ margin: 0 }, null],
  // 3 × 0.7 × 10 is just below 21 in floating point.
  [{ rent: 210, staff: 0, avgTicket: 3, margin: 0.7, daysOpen: 10 }, 10],
])('with %j the customers required a day are %j', (edits, expected) => {
  expect(projectMoney(SITE, { ...INPUTS, ...edits }).requiredCustomers).toBe(expected);
});

test('a higher rent never raises profit or brings payback earlier', async () => {
  await fc.assert(
    fc.property(fc.nat(60_000), fc.nat(60_000), (rent, increase) => {
      const before = projectMoney(SITE, { ...INPUTS, rent }).middle;
      const after = projectMoney(SITE, { ...INPUTS, rent: rent + increase }).middle;
      expect(after.profit).toBe(before.profit - increase);
      expect(after.paybackMonth ?? Infinity).toBeGreaterThanOrEqual(
        before.paybackMonth ?? Infinity,
      );
    }),
    { seed: 5 },
  );
});

describe('layoutCashChart', () => {
  const buildMonths = (amounts: number[]) =>
    amounts.map((cash, index) => ({ month: index + 1, salesShare: 1, revenue: 0, costs: 0, cash }));

  test('draws losses below the baseline and gains above it, on one scale', () => {
    expect(layoutCashChart(buildMonths([-300, 100]))).toEqual({
      baseline: 0.25,
      bars: [
        { month: 1, isNegative: true, top: 0.25, height: 0.75 },
        { month: 2, isNegative: false, top: 0, height: 0.25 },
      ],
    });
  });

  test('gives empty bars when all cash is 0', () => {
    expect(layoutCashChart(buildMonths([0])).bars[0]).toMatchObject({ top: 0, height: 0 });
  });
});
