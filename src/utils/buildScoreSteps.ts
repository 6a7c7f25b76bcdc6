import type { WorkingStep } from '@/components/ui/Working';
import { t } from '@/services/i18n';

import { formatPercent } from './numbers';

interface WeightedFactor {
  label: string;
  /** Between 0 and 100. */
  score: number;
  weight: number;
  explanation: string;
}

/** Returns the working of a weighted score: each factor's points, then the total. */
export function buildScoreSteps(
  factors: WeightedFactor[],
  total: number,
  totalNote?: string,
): WorkingStep[] {
  const factorSteps = factors.map(({ label, score, weight, explanation }) => ({
    label,
    value: t('ideaDetail.score.steps.points', {
      // Whole sub-scores can add up to a different total.
      factor: Number(score.toFixed(1)),
      weight: formatPercent(weight),
      points: (score * weight).toFixed(1),
    }),
    explanation,
  }));
  return [
    ...factorSteps,
    { label: t('ideaDetail.score.steps.total'), value: String(total), explanation: totalNote },
  ];
}
