import clamp from 'lodash/clamp';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { hasRealDemand, rankIdeas } from '@/domain/ideas/rankIdeas';
import type { Idea } from '@/domain/ideas/types';
import type { ScanResult } from '@/domain/scan/types';

import { type BrandEconomics, estimateEconomics, getPeerRoyalty } from './economics';
import { checkTerritory, type Territory, type Verdict } from './territory';
import type { FranchiseBrand, FranchiseData, QuotedRadii } from './types';

export const BRAND_FACTORS = ['profitMargin', 'payback', 'territory'] as const;

type BrandFactor = (typeof BRAND_FACTORS)[number];

export const BRAND_FACTOR_WEIGHTS: Record<BrandFactor, number> = {
  profitMargin: 0.4,
  payback: 0.4,
  territory: 0.2,
};
export const FULL_SCORE_PROFIT_MARGIN = 0.3;
export const FULL_SCORE_PAYBACK_MONTHS = 12;
/** A payback beyond this is no longer a useful figure: it scores 0 and is shown as a bound. */
export const MAX_PAYBACK_MONTHS = 84;

const TERRITORY_SCORES: Record<Verdict, number> = {
  free: 100,
  unknownRadius: 50,
  noMapData: 50,
  overlaps: 0,
};

export interface BrandEstimate extends BrandEconomics {
  /** An integer from 0 to 100. */
  score: number;
  /** Each from 0 to 100, unrounded. */
  factors: Record<BrandFactor, number>;
}

export interface RankedBrand {
  /** From 1. */
  rank: number;
  brand: FranchiseBrand;
  /** The brand's trade at this location; null when a newer server names an unknown idea. */
  idea: Idea | null;
  territory: Territory;
  /** Null for a brand that is closed to individuals or cannot be modelled. */
  estimate: BrandEstimate | null;
  /** False where the scan has no real demand, so that neither `rank` nor the score is shown. */
  hasDemand: boolean;
}

function getPaybackScore(paybackMonth: number | null): number {
  if (paybackMonth === null) return 0;
  const share =
    (MAX_PAYBACK_MONTHS - paybackMonth) / (MAX_PAYBACK_MONTHS - FULL_SCORE_PAYBACK_MONTHS);
  return 100 * clamp(share, 0, 1);
}

function scoreBrand(economics: BrandEconomics, verdict: Verdict): BrandEstimate {
  const factors = {
    profitMargin: 100 * clamp((economics.profitMargin ?? 0) / FULL_SCORE_PROFIT_MARGIN, 0, 1),
    payback: getPaybackScore(economics.projection.middle.paybackMonth),
    territory: TERRITORY_SCORES[verdict],
  };
  const score = sumBy(BRAND_FACTORS, (factor) => BRAND_FACTOR_WEIGHTS[factor] * factors[factor]);
  return { ...economics, factors, score: Math.round(score) };
}

/** Ranks by score, with overlapping brands after the rest and brands closed to individuals last. */
export function rankBrands(
  scan: ScanResult,
  { brands, sweep }: FranchiseData,
  quotedRadii: QuotedRadii = {},
): RankedBrand[] {
  const ideas = rankIdeas(scan);
  const hasDemand = hasRealDemand(ideas);
  const assessments = brands.map((brand) => {
    const idea = ideas.find(({ id }) => id === brand.ideaId) ?? null;
    const territory = checkTerritory(brand, sweep, quotedRadii[brand.id]);
    const economics = idea && estimateEconomics(brand, idea, scan, getPeerRoyalty(brands, idea.id));
    const estimate = economics && scoreBrand(economics, territory.verdict);
    return { brand, idea, territory, estimate, hasDemand };
  });
  return orderBy(
    assessments,
    [
      ({ brand }) => brand.individualsAllowed,
      ({ territory }) => territory.verdict !== 'overlaps',
      ({ estimate }) => estimate?.score ?? -1,
      // Brands that lose money share a score, so the smaller loss goes first.
      ({ estimate }) => estimate?.projection.middle.profit ?? 0,
    ],
    ['desc', 'desc', 'desc', 'desc'],
  ).map((assessment, index) => ({ ...assessment, rank: index + 1 }));
}
