import * as fc from 'fast-check';

import { projectMoney } from '@/domain/money/projection';

import { buildWorking } from './buildWorking';

const SUM_COUNT = 19;

/** Evaluates a printed sum as a reader would, ignoring its words. */
function evaluateSum(text: string): number {
  const expression = text
    .replace(/[₹,a-z-]/g, '')
    .replace(/([\d.]+)%/g, '($1 / 100)')
    .replace(/×/g, '*')
    .replace(/÷/g, '/')
    .replace(/−/g, '-');
  return new Function(`return ${expression}`)();
}

const rangeArbitrary = (max: number) =>
  fc.tuple(fc.nat(max), fc.nat(max)).map(([min, width]) => ({ min, max: min + width }));
const hundredthsArbitrary = (max: number) => fc.integer({ min: 1, max }).map((n) => n / 100);

const siteArbitrary = fc.record({
  walkIns: rangeArbitrary(700),
  conversionRate: hundredthsArbitrary(100),
  setup: rangeArbitrary(5_000_000),
});
const inputsArbitrary = fc.record({
  rent: fc.nat(500_000),
  staff: fc.nat(50),
  salary: fc.nat(50_000),
  avgTicket: hundredthsArbitrary(1_000_000),
  daysOpen: fc.integer({ min: 1, max: 31 }),
  margin: hundredthsArbitrary(10_000).map((percentage) => percentage / 100),
});

test('every printed sum gives its printed result', async () => {
  await fc.assert(
    fc.property(siteArbitrary, inputsArbitrary, (site, inputs) => {
      const sums = buildWorking({ site, inputs, projection: projectMoney(site, inputs) })
        .flatMap(({ steps }) => steps)
        .filter(({ explanation }) => /[×÷−]/.test(explanation!));

      expect(sums).toHaveLength(SUM_COUNT);
      for (const { value, explanation } of sums) {
        const exact = Number(evaluateSum(explanation!).toPrecision(12));
        const rounded = explanation!.includes('rounded up') ? Math.ceil(exact) : exact;
        expect(evaluateSum(value!)).toBe(value!.includes('₹') ? Math.round(exact) : rounded);
      }
    }),
    { seed: 5, numRuns: 200 },
  );
});
