import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { MIN_SHOPS_FOR_CLOSURE } from '@/domain/ideas/closure';
import type { Idea } from '@/domain/ideas/types';

import { ExplainedTile } from './ExplainedTile';
import { formatFactor } from './formatWorking';

export function ClosureTile({ idea }: { idea: Idea }): ReactElement {
  const { t } = useTranslation();
  const { basis, baselineRate, localRatio, closedCount, shopCount } = idea.working.closure;
  const formatClosureRate = (rate: number): string =>
    t('ideaDetail.closure.rate', { count: Math.round(rate * 100) });
  const counts = t('ideaDetail.closure.steps.counts', { shopCount, closedCount });
  const adjustment =
    basis === 'local'
      ? t('ideaDetail.closure.steps.localNote')
      : t('ideaDetail.closure.steps.tooFewNote', { minimum: MIN_SHOPS_FOR_CLOSURE });
  const steps = [
    {
      label: t('ideaDetail.closure.steps.baseline'),
      value: formatClosureRate(baselineRate),
      explanation: t('ideaDetail.closure.steps.baselineNote'),
    },
    {
      label: t('ideaDetail.closure.steps.local'),
      value: formatFactor(localRatio),
      explanation: `${counts} ${adjustment}`,
    },
    { label: t('ideaDetail.closure.label'), value: formatClosureRate(idea.closureRate) },
  ];
  return (
    <ExplainedTile
      value={<Text variant="heading">{formatClosureRate(idea.closureRate)}</Text>}
      label={t('ideaDetail.closure.label')}
      detail={t('ideaDetail.closure.closedCount', { count: closedCount })}
      basis={t(`ideaDetail.basis.${basis}`, { count: shopCount })}
      sheetTitle={t('ideaDetail.closure.title')}
      steps={steps}
    />
  );
}
