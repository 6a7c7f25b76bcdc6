import sortBy from 'lodash/sortBy';

import type { Trade } from '@/domain/ideas/catalogue';
import type { AreaTier } from '@/domain/scan/types';

import type { LoanCondition, LoanScheme } from './tables';

export interface LoanApplicant {
  /** The top of the setup range, in rupees. */
  setupMax: number;
  trade: Pick<Trade, 'category' | 'loanKind' | 'premises'>;
  stateCode: string;
  areaTier: AreaTier;
}

/** In display order. `restricted` depends on facts about the applicant that the app lacks. */
const LOAN_FITS = ['possible', 'restricted', 'unlikely'] as const;

export type LoanFit = (typeof LOAN_FITS)[number];

type LoanCaveat = LoanCondition | 'ended' | 'excluded_trade';

export interface LoanMatch {
  scheme: LoanScheme;
  fit: LoanFit;
  /** The reasons for a `fit` other than `possible`, the most severe first. */
  caveats: LoanCaveat[];
}

type FitRule = (applicant: LoanApplicant, scheme: LoanScheme) => LoanFit;

function getFit(isSatisfied: boolean): LoanFit {
  return isSatisfied ? 'possible' : 'unlikely';
}

const FIT_RULES: Record<LoanCaveat, FitRule> = {
  ended: (_, { status }) => getFit(status !== 'ended'),
  excluded_trade: ({ trade }, scheme) =>
    getFit(!scheme.excludedCategories.includes(trade.category)),
  no_plain_retail: ({ trade, stateCode }, scheme) =>
    getFit(trade.loanKind !== 'trade' || scheme.retailStateCodes.includes(stateCode)),
  manufacturing_only: ({ trade }) => getFit(trade.loanKind === 'manufacturing'),
  street_vendors_only: ({ trade }) => getFit(trade.premises === 'cart'),
  rural_only: ({ areaTier }) => getFit(areaTier === 'rural'),
  needs_earlier_loan: () => 'unlikely',
  women_only: () => 'restricted',
  listed_communities_only: () => 'restricted',
  listed_projects_only: () => 'restricted',
};

function assessScheme(scheme: LoanScheme, applicant: LoanApplicant): LoanMatch {
  const candidates: LoanCaveat[] = ['ended', 'excluded_trade', ...scheme.conditions];
  const findings = sortBy(
    candidates
      .map((caveat) => ({ caveat, fit: FIT_RULES[caveat](applicant, scheme) }))
      .filter(({ fit }) => fit !== 'possible'),
    ({ fit }) => -LOAN_FITS.indexOf(fit),
  );
  return {
    scheme,
    fit: findings[0]?.fit ?? 'possible',
    caveats: findings.map(({ caveat }) => caveat),
  };
}

/** Returns the national and state schemes whose band covers `setupMax`, unlikely ones last. */
export function matchLoans(schemes: readonly LoanScheme[], applicant: LoanApplicant): LoanMatch[] {
  const matches = schemes
    .filter(({ stateCode }) => stateCode === null || stateCode === applicant.stateCode)
    .filter(
      ({ minAmount, maxAmount }) =>
        minAmount <= applicant.setupMax && applicant.setupMax <= maxAmount,
    )
    .map((scheme) => assessScheme(scheme, applicant));
  return sortBy(matches, ({ fit }) => LOAN_FITS.indexOf(fit));
}
