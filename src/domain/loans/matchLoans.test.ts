import { LOAN_TABLES } from '@/testing/planBuilders';

import { type LoanApplicant, matchLoans } from './matchLoans';
import type { LoanScheme } from './tables';

const SERVICE = { category: 'copyshop', loanKind: 'service', premises: 'shop' } as const;
const RETAIL = { category: 'grocery', loanKind: 'trade', premises: 'shop' } as const;
const APPLICANT: LoanApplicant = {
  setupMax: 200_000,
  trade: SERVICE,
  stateCode: 'IN-GA',
  areaTier: 'tier2',
};

function findMatches(overrides: Partial<LoanApplicant>, schemes = LOAN_TABLES.schemes) {
  return matchLoans(schemes, { ...APPLICANT, ...overrides });
}

function findIds(overrides: Partial<LoanApplicant>, schemes?: LoanScheme[]) {
  return findMatches(overrides, schemes).map(({ scheme }) => scheme.id);
}

test.each([
  [40_000, ['mudra-shishu']],
  [50_000, ['mudra-shishu']],
  [50_001, ['mudra-kishor']],
  [500_000, ['mudra-kishor']],
  [500_001, ['mudra-tarun']],
  [1_000_000, ['mudra-tarun']],
  [1_000_001, ['mudra-tarun-plus']],
  [2_000_000, ['mudra-tarun-plus']],
  [2_000_001, []],
])('a setup of up to %d matches the Mudra bands %j', (setupMax, expected) => {
  expect(findIds({ setupMax }).filter((id) => id.startsWith('mudra'))).toEqual(expected);
});

test.each(LOAN_TABLES.schemes)('$id matches at its edges and not beyond them', (scheme) => {
  const { id, minAmount, maxAmount } = scheme;
  const stateCode = scheme.stateCode ?? APPLICANT.stateCode;
  const amounts = [minAmount - 1, minAmount, maxAmount, maxAmount + 1];

  const isMatched = amounts.map((setupMax) => findIds({ setupMax, stateCode }).includes(id));

  expect(isMatched).toEqual([false, true, true, false]);
});

test('the bands follow the table', () => {
  const schemes = [{ ...LOAN_TABLES.schemes[0], id: 'raised', maxAmount: 250_000 }];

  expect(findIds({}, schemes)).toEqual(['raised']);
});

test('a state scheme is listed only for its state', () => {
  expect(findIds({ stateCode: 'IN-TN' })).toContain('tn-uyegp');
  expect(findIds({ stateCode: 'IN-KL' })).not.toContain('tn-uyegp');
});

test.each<[string, Partial<LoanApplicant>, string, string[]]>([
  ['pmegp', {}, 'possible', []],
  ['pmegp', { trade: RETAIL }, 'unlikely', ['no_plain_retail']],
  ['pmegp', { trade: RETAIL, stateCode: 'IN-AS' }, 'possible', []],
  ['pmegp', { trade: { ...SERVICE, category: 'butcher' } }, 'unlikely', ['excluded_trade']],
  ['mudra-tarun-plus', { setupMax: 1_500_000 }, 'unlikely', ['needs_earlier_loan']],
  ['stand-up-india', { setupMax: 1_500_000 }, 'unlikely', ['ended', 'listed_communities_only']],
  ['pm-svanidhi', { setupMax: 15_000 }, 'unlikely', ['street_vendors_only']],
  ['pm-svanidhi', { setupMax: 15_000, trade: { ...RETAIL, premises: 'cart' } }, 'possible', []],
  ['ka-cmegp', { stateCode: 'IN-KA' }, 'unlikely', ['rural_only']],
  ['ka-cmegp', { stateCode: 'IN-KA', areaTier: 'rural' }, 'possible', []],
  ['ka-udyogini', { stateCode: 'IN-KA' }, 'restricted', ['women_only']],
])('%s for %j is %s', (id, overrides, fit, caveats) => {
  expect(findMatches(overrides).find(({ scheme }) => scheme.id === id)).toMatchObject({
    fit,
    caveats,
  });
});

test('a manufacturing scheme is unlikely for a service', () => {
  const scheme: LoanScheme = { ...LOAN_TABLES.schemes[1], conditions: ['manufacturing_only'] };

  expect(findMatches({}, [scheme])[0].fit).toBe('unlikely');
});

test('unlikely schemes are listed after the others', () => {
  expect(findIds({ trade: RETAIL, stateCode: 'IN-KA' })).toEqual([
    'mudra-kishor',
    'ka-udyogini',
    'pmegp',
    'ka-cmegp',
  ]);
});
