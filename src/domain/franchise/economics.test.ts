import { rankIdeas } from '@/domain/ideas/rankIdeas';
import { buildBrand } from '@/testing/franchiseBuilders';
import { buildBusyScan, buildPois, buildPopulation, buildScan } from '@/testing/scanBuilders';

import { estimateEconomics } from './economics';

const busyScan = buildBusyScan();

function estimate(overrides = {}, scan = busyScan) {
  const brand = buildBrand(overrides);
  return estimateEconomics(
    brand,
    rankIdeas(scan).find(({ id }) => id === brand.ideaId),
    scan,
    0,
  );
}

describe('estimateEconomics', () => {
  it('gives sales that multiply out from whole customers', () => {
    const { projection, inputs } = estimate();
    const { payingCustomers, revenue } = projection.middle;
    expect(Number.isInteger(payingCustomers)).toBe(true);
    expect(revenue).toBe(payingCustomers * inputs.avgTicket * inputs.daysOpen);
  });

  it('takes the royalty from sales', () => {
    const { revenue, profit } = estimate({ royalty: 0 }).projection.middle;
    expect(estimate({ royalty: 0.1 }).projection.middle.profit).toBeCloseTo(
      profit - 0.1 * revenue,
      -1,
    );
  });

  it('earns back the middle of the investment and three months of rent', () => {
    const { projection, inputs } = estimate({ investMin: 1_000_000, investMax: 2_000_000 });
    expect(projection.setupCost).toBe(1_500_000 + 3 * inputs.rent);
  });

  it('gives a payback beyond the first year', () => {
    expect(
      estimate({ investMin: 9e6, investMax: 9e6 }).projection.middle.paybackMonth,
    ).toBeGreaterThan(12);
  });

  it('sells less where there are fewer people', () => {
    const quietScan = buildBusyScan({ ...buildPopulation(1000), pois: [] });
    expect(estimate({}, quietScan).projection.middle.revenue).toBeLessThan(
      estimate().projection.middle.revenue,
    );
  });

  it("sells at most one and a half times a typical outlet's bills", () => {
    const crowdedScan = buildBusyScan({ pois: buildPois(100, { type: 'university' }) });
    expect(estimate({ billsPerDay: 100 }, crowdedScan).projection.middle.payingCustomers).toBe(150);
  });

  it('never pays back where there is nobody', () => {
    const { projection, profitMargin } = estimate({}, buildScan(buildPopulation(0)));
    expect(projection.middle).toMatchObject({ revenue: 0, paybackMonth: null });
    expect(profitMargin).toBeNull();
  });

  it('charges shop rent in a trade that independents run from a cart', () => {
    expect(estimate({ ideaId: 'tea_stall' }).inputs.rent).toBe(
      estimate({ ideaId: 'cafe' }).inputs.rent,
    );
  });

  it('fills missing figures from the trade', () => {
    const missing = {
      areaSqFt: null,
      avgTicket: null,
      billsPerDay: null,
      staffCount: null,
      margin: null,
      royalty: null,
    };
    expect(estimate(missing).projection.middle.revenue).toBeGreaterThan(0);
  });

  it('gives no price for a brand that is closed to individuals', () => {
    expect(estimate({ individualsAllowed: false })).toBeNull();
  });
});
