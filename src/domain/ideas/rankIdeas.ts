import groupBy from 'lodash/groupBy';

import type { Category, Competitor, ScanResult } from '@/domain/scan/types';

import { type BudgetBand, getBudgetFit, isInBudgetBand } from './budget';
import { CATALOGUE, IDEA_IDS, type IdeaId } from './catalogue';
import { type Catchment, measureCatchment } from './catchment';
import { type LocalClosure, measureClosure } from './closure';
import {
  getGapScore,
  getWeaknessScore,
  hasGapEvidence,
  measureGap,
  measureWeakness,
} from './competition';
import { getConfidence, measureConfidence } from './confidence';
import { estimateDemand, getDemandScore } from './demand';
import { getPriceLevel, measurePrice } from './price';
import { buildReason } from './reason';
import { getScore } from './score';
import { estimateTradingHours } from './tradingHours';
import type { Idea } from './types';
import { estimateWalkIns } from './walkIns';

const FREE_IDEA_COUNT = 3;

/** About a fifth of a typical site's customers, which farmland stays below. */
const MIN_REAL_DEMAND = 18;

interface RankOptions {
  budgetBand?: BudgetBand | null;
}

/** What all ideas of one scan share, measured once. */
interface RankingContext {
  scan: ScanResult;
  catchment: Catchment;
  closure: LocalClosure;
  competitorsByCategory: Partial<Record<Category, Competitor[]>>;
}

type UnrankedIdea = Omit<Idea, 'rank' | 'premium'>;

function scoreFactors(
  working: Idea['working'],
  setupMax: number,
): Pick<Idea, 'factors' | 'hasEvidence'> {
  return {
    factors: {
      demand: getDemandScore(working.demand),
      gap: getGapScore(working.gap),
      weakness: getWeaknessScore(working.weakness),
      budgetFit: getBudgetFit(setupMax, working.budgetBand),
    },
    hasEvidence: {
      demand: working.demand.populationLift > 0,
      gap: hasGapEvidence(working.gap),
      weakness: working.weakness.ratedCount > 0,
      budgetFit: working.budgetBand !== null,
    },
  };
}

function estimateIdea(
  id: IdeaId,
  context: RankingContext,
  budgetBand: BudgetBand | null,
): UnrankedIdea {
  const { scan, catchment, closure } = context;
  const trade = CATALOGUE[id];
  const competitors = context.competitorsByCategory[trade.category] ?? [];
  const demand = estimateDemand(trade, catchment, scan.spendingIndex);
  const { working: walkIns, ...walkInRange } = estimateWalkIns(trade, catchment, demand);
  const working: Idea['working'] = {
    demand,
    gap: measureGap(trade.category, competitors.length, scan.competitors.length),
    weakness: measureWeakness(competitors),
    budgetBand,
    walkIns,
    confidence: measureConfidence(scan, walkInRange.customerGroups),
    price: measurePrice(trade, competitors, scan.spendingIndex),
    closure: { ...closure, baselineRate: trade.closureRate },
  };
  const setupMax = Math.round(trade.setup.max * scan.costIndex);
  const { factors, hasEvidence } = scoreFactors(working, setupMax);
  return {
    id,
    category: trade.category,
    score: Math.round(getScore(factors)),
    reason: buildReason(trade, catchment, { factors, hasEvidence, working }),
    setupMin: Math.round(trade.setup.min * scan.costIndex),
    setupMax,
    ...walkInRange,
    confidence: getConfidence(working.confidence),
    hours: estimateTradingHours(trade, competitors),
    priceLevel: getPriceLevel(working.price, scan.costIndex),
    closureRate: trade.closureRate * closure.localRatio,
    factors,
    hasEvidence,
    working,
  };
}

/**
 * Returns the ideas in `budgetBand`, or all ideas without one, best first. `rank` and `premium` are
 * set here, so filtering the result by category unlocks nothing.
 */
export function rankIdeas(scan: ScanResult, { budgetBand = null }: RankOptions = {}): Idea[] {
  const context: RankingContext = {
    scan,
    catchment: measureCatchment(scan),
    closure: measureClosure(scan),
    competitorsByCategory: groupBy(scan.competitors, ({ category }) => category),
  };
  return IDEA_IDS.map((id) => estimateIdea(id, context, budgetBand))
    .filter(({ setupMin }) => budgetBand === null || isInBudgetBand(setupMin, budgetBand))
    .sort((a, b) => getScore(b.factors) - getScore(a.factors))
    .map((idea, index) => ({ ...idea, rank: index + 1, premium: index >= FREE_IDEA_COUNT }));
}

/** False where a notice should replace scores and ranks, as in open fields. */
export function hasRealDemand(ideas: readonly Pick<Idea, 'factors'>[]): boolean {
  return ideas.some(({ factors }) => factors.demand >= MIN_REAL_DEMAND);
}
