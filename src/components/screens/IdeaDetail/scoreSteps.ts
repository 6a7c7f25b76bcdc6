import type { WorkingStep } from '@/components/ui/Working';
import { FACTOR_WEIGHTS, FACTORS } from '@/domain/ideas/score';
import type { Factor, GapWorking, Idea } from '@/domain/ideas/types';
import { t } from '@/services/i18n';
import { buildScoreSteps } from '@/utils/buildScoreSteps';
import { describeCount } from '@/utils/describeReason';
import { formatMoney } from '@/utils/format';

import { formatFactor } from './formatWorking';

const MAX_NEIGHBOUR_COUNT = 3;

export function describeNeighbours({ working }: Idea): string {
  const neighbours = working.demand.neighbours.slice(0, MAX_NEIGHBOUR_COUNT).map(describeCount);
  return neighbours.length > 0
    ? t('ideaDetail.score.steps.neighbours', { neighbours: neighbours.join(', ') })
    : t('ideaDetail.score.steps.noNeighbours');
}

export function describeGap({ category }: Idea, gap: GapWorking): string {
  return t('ideaDetail.score.steps.gap', {
    competitors: describeCount({ kind: category, count: gap.competitorCount }),
    otherCount: gap.otherBusinessCount,
    expected: Number(gap.expectedCount.toFixed(gap.expectedCount < 10 ? 1 : 0)),
  });
}

function describeDemand(idea: Idea): string {
  const { demand } = idea.working;
  const sentences = [
    t('ideaDetail.score.steps.demand', {
      people: formatFactor(demand.populationLift),
      spending: formatFactor(demand.spendingFactor),
      neighbours: formatFactor(demand.neighbourFactor),
      lift: formatFactor(demand.lift),
    }),
    describeNeighbours(idea),
  ];
  if (demand.viabilityFactor < 1) sentences.push(t('ideaDetail.score.steps.lowViability'));
  return sentences.join(' ');
}

function describeFactor(idea: Idea, factor: Factor): string {
  const { gap, weakness } = idea.working;
  const hasEvidence = idea.hasEvidence[factor];
  switch (factor) {
    case 'demand':
      return describeDemand(idea);
    case 'gap':
      return `${describeGap(idea, gap)} ${t(`ideaDetail.score.steps.${hasEvidence ? 'gapScale' : 'gapUnknown'}`)}`;
    case 'weakness':
      return weakness.averageRating === null
        ? t('ideaDetail.score.steps.weaknessUnknown')
        : t('ideaDetail.score.steps.weakness', {
            count: weakness.ratedCount,
            rating: weakness.averageRating.toFixed(1),
          });
    case 'budgetFit':
      return hasEvidence
        ? t('ideaDetail.score.steps.budgetFit', { amount: formatMoney(idea.setupMax) })
        : t('ideaDetail.score.steps.budgetFitUnknown');
  }
}

export function getScoreSteps(idea: Idea): WorkingStep[] {
  const factors = FACTORS.map((factor) => ({
    label: t(`ideaDetail.score.factors.${factor}`),
    score: idea.factors[factor],
    weight: FACTOR_WEIGHTS[factor],
    explanation: describeFactor(idea, factor),
  }));
  return buildScoreSteps(factors, idea.score);
}
