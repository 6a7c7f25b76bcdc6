import {
  buildBusyScan,
  buildClosedShop,
  buildCompetitors,
  buildPoi,
  buildPois,
  buildPopulation,
  buildScan,
  getPosition,
} from '@/testing/scanBuilders';

import { CATALOGUE, getTypicalWalkIns, IDEA_IDS } from './catalogue';
import { FITTED } from './parameters';
import { hasRealDemand, rankIdeas } from './rankIdeas';

const findIdea = (scan, id, options) => rankIdeas(scan, options).find((idea) => idea.id === id);
const getTopIds = (scan, count) =>
  rankIdeas(scan)
    .slice(0, count)
    .map(({ id }) => id);

describe('score', () => {
  it('weights the factors 0.35, 0.25, 0.2 and 0.2', () => {
    for (const { score, factors } of rankIdeas(buildBusyScan(), { budgetBand: '1To5Lakh' })) {
      const { demand, gap, weakness, budgetFit } = factors;
      expect(score).toBe(Math.round(0.35 * demand + 0.25 * gap + 0.2 * weakness + 0.2 * budgetFit));
    }
  });

  it('ranks every idea, best first', () => {
    const scores = rankIdeas(buildBusyScan()).map(({ score }) => score);
    expect(scores).toHaveLength(IDEA_IDS.length);
    expect(scores).toEqual([...scores].sort((a, b) => b - a));
  });

  it('gives an unmapped town a neutral gap without evidence', () => {
    for (const { factors, hasEvidence } of rankIdeas(buildScan())) {
      expect([factors.gap, hasEvidence.gap]).toEqual([50, false]);
    }
  });

  it('ignores competitors in the buffer for the gap', () => {
    const bufferCompetitors = buildCompetitors(9, { category: 'pharmacy', ...getPosition(1200) });
    expect(findIdea(buildScan({ bufferCompetitors }), 'pharmacy').factors.gap).toBe(50);
  });

  it('takes weakness from rated competitors only', () => {
    const competitors = [2, 4.5, null].flatMap((rating) => buildCompetitors(1, { rating }));
    expect(findIdea(buildScan({ competitors }), 'kirana').factors.weakness).toBe(43.75);
  });

  it('gives a neutral weakness without ratings', () => {
    const { factors, hasEvidence } = findIdea(buildBusyScan(), 'kirana');
    expect([factors.weakness, hasEvidence.weakness]).toEqual([50, false]);
  });
});

describe('budget', () => {
  it('multiplies the setup cost by the cost index', () => {
    const { setupMin, setupMax } = findIdea(buildScan({ costIndex: 1.5 }), 'kirana');
    const { min, max } = CATALOGUE.kirana.setup;
    expect([setupMin, setupMax]).toEqual([min * 1.5, max * 1.5]);
  });

  it('keeps exactly the ideas whose setupMin is in the band', () => {
    const scan = buildBusyScan();
    const expected = rankIdeas(scan).filter(({ setupMin }) => setupMin < 100_000);
    const actual = rankIdeas(scan, { budgetBand: 'under1Lakh' });
    expect(actual.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
  });

  it('puts a setupMin on a limit in the higher band', () => {
    const scan = buildScan({ costIndex: 100_000 / CATALOGUE.print_shop.setup.min });
    expect(findIdea(scan, 'print_shop', { budgetBand: 'under1Lakh' })).toBeUndefined();
    expect(findIdea(scan, 'print_shop', { budgetBand: '1To5Lakh' })).toBeDefined();
  });

  it('lowers the budget fit only where setupMax exceeds the band', () => {
    const options = { budgetBand: 'under1Lakh' };
    expect(findIdea(buildScan(), 'chaat_cart', options).factors.budgetFit).toBe(100);
    expect(findIdea(buildScan(), 'barber', options).factors.budgetFit).toBeLessThan(100);
  });

  it('makes the top three free after the budget filter', () => {
    const ideas = rankIdeas(buildBusyScan(), { budgetBand: '10To25Lakh' });
    expect(ideas.filter(({ premium }) => !premium).map(({ rank }) => rank)).toEqual([1, 2, 3]);
  });
});

describe('demand', () => {
  it('favours student trades beside a campus', () => {
    const scan = buildScan({ pois: [buildPoi({ type: 'university' })] });
    for (const id of getTopIds(scan, 3)) {
      expect(CATALOGUE[id].groupWeights.students).toBeGreaterThanOrEqual(0.8);
    }
  });

  it('favours a pharmacy at a hospital gate', () => {
    const pois = [
      buildPoi({ type: 'hospital', headcount: 1500, ...getPosition(40) }),
      ...buildPois(3, { type: 'clinic' }, 200),
    ];
    expect(getTopIds(buildScan({ pois }), 3)).toContain('pharmacy');
  });

  it('gives a hospital crowd to a pharmacy and not to a gym', () => {
    const scan = buildScan({ pois: [buildPoi({ type: 'hospital', headcount: 5000 })] });
    const getGain = (id) =>
      findIdea(scan, id).working.demand.populationLift /
      findIdea(buildScan(), id).working.demand.populationLift;
    expect(getGain('pharmacy')).toBeGreaterThan(2 * getGain('gym'));
  });

  it('raises a café more than a kirana where spending is high', () => {
    const getGain = (id) =>
      findIdea(buildScan({ spendingIndex: 1.4 }), id).factors.demand -
      findIdea(buildScan(), id).factors.demand;
    expect(getGain('cafe')).toBeGreaterThan(Math.max(0, getGain('kirana')));
  });

  it('lowers a trade that needs more people than a village has', () => {
    const village = buildScan(buildPopulation(2000));
    expect(findIdea(village, 'gym').working.demand.viabilityFactor).toBeLessThan(0.5);
    expect(findIdea(village, 'kirana').working.demand.viabilityFactor).toBe(1);
  });

  it('finds no real demand in farmland', () => {
    const farmland = buildScan({ ...buildPopulation(900), spendingIndex: 0.5 });
    expect(hasRealDemand(rankIdeas(farmland))).toBe(false);
  });

  it('finds real demand in an unmapped small town', () => {
    expect(hasRealDemand(rankIdeas(buildScan(buildPopulation(4000))))).toBe(true);
  });
});

describe('walk-ins', () => {
  it('sums people times capture rate, ±30%', () => {
    for (const { customerGroups, walkInsMin, walkInsMax } of rankIdeas(buildBusyScan())) {
      const total = customerGroups.reduce((sum, each) => sum + each.people * each.captureRate, 0);
      expect(Math.abs(walkInsMin - 0.7 * total)).toBeLessThanOrEqual(0.501);
      expect(Math.abs(walkInsMax - 1.3 * total)).toBeLessThanOrEqual(0.501);
    }
  });

  it('falls in the typical range at a typical site', () => {
    const { students, officeWorkers, commuters, families } = FITTED.typicalPeople;
    const scan = buildScan({
      ...buildPopulation(families / (Math.PI * 0.25)),
      pois: [
        buildPoi({ type: 'school', headcount: students }),
        buildPoi({ type: 'office', headcount: officeWorkers }),
        buildPoi({ type: 'bus_stop', headcount: commuters }),
      ],
    });
    for (const { id, working } of rankIdeas(scan)) {
      const { min, max } = getTypicalWalkIns(CATALOGUE[id]);
      expect(working.walkIns.expected).toBeGreaterThan(min);
      expect(working.walkIns.expected).toBeLessThan(max);
    }
  });

  it('stops at what one shop can serve in the densest crowd', () => {
    const scan = buildScan({
      ...buildPopulation(120_000),
      pois: buildPois(12, { type: 'rail_station' }),
    });
    const { walkInsMax, working } = findIdea(scan, 'tea_stall');
    expect(working.walkIns.ceilingFactor).toBeLessThan(1);
    expect(walkInsMax).toBe(working.walkIns.maxWalkIns);
  });

  it('lists the source places within 500 m, nearest edge first', () => {
    const scan = buildScan({
      radiusM: 500,
      pois: [buildPoi({ id: 'school', type: 'school', ...getPosition(300) })],
      bufferPois: [
        buildPoi({ id: 'distant', ...getPosition(510) }),
        buildPoi({ id: 'campus', ...getPosition(700), extentM: 500 }),
      ],
    });
    const { customerGroups } = findIdea(scan, 'print_shop');
    expect(customerGroups.find(({ group }) => group === 'students').poiIds).toEqual([
      'campus',
      'school',
    ]);
  });
});

describe('confidence', () => {
  const getConfidence = (businessCount, pois, id = 'print_shop') =>
    findIdea(buildScan({ competitors: buildCompetitors(businessCount), pois }), id).confidence;

  it.each([
    [4, 'low'],
    [5, 'medium'],
    [19, 'medium'],
    [20, 'high'],
  ])('with %i source places is %s', (count, expected) => {
    expect(getConfidence(10, buildPois(count, { type: 'office' }))).toBe(expected);
  });

  it('is low under 10 mapped businesses', () => {
    expect(getConfidence(9, buildPois(30, { type: 'office' }))).toBe('low');
  });

  it('ignores the places of groups that do not buy from the trade', () => {
    expect(getConfidence(10, buildPois(30, { type: 'office' }), 'flour_mill')).toBe('low');
  });
});

describe.each([
  ['no people', buildScan({ ...buildPopulation(0), populationCells: [] })],
  ['no places', buildScan()],
  [
    'only closed shops',
    buildScan({ closedShops: Array.from({ length: 40 }, () => buildClosedShop()) }),
  ],
])('a scan with %s', (_name, scan) => {
  it('has no NaN or Infinity', () => {
    JSON.stringify(rankIdeas(scan), (_key, value) => {
      if (typeof value === 'number') expect(Number.isFinite(value)).toBe(true);
      return value;
    });
  });

  it('has low confidence in every idea', () => {
    expect(new Set(rankIdeas(scan).map(({ confidence }) => confidence))).toEqual(new Set(['low']));
  });
});
