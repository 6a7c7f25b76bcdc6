import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ScoreBar } from '@/components/ui/ScoreBar';
import { Text } from '@/components/ui/Text';
import { WorkingDisclosure, WorkingSteps } from '@/components/ui/Working';
import { FACTOR_WEIGHTS, FACTORS } from '@/domain/ideas/score';
import type { Idea } from '@/domain/ideas/types';
import { describeReason } from '@/utils/describeReason';
import { formatPercent } from '@/utils/numbers';

import { getScoreSteps } from './scoreSteps';

export function ScoreCard({ idea }: { idea: Idea }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3.5">
      <View className="gap-1">
        <Text variant="cardTitle" role="heading">
          {t('ideaDetail.score.title', { score: idea.score })}
        </Text>
        <Text>{describeReason(idea)}</Text>
      </View>
      {FACTORS.map((factor) => (
        <ScoreBar
          key={factor}
          label={t(`ideaDetail.score.factors.${factor}`)}
          detail={formatPercent(FACTOR_WEIGHTS[factor])}
          score={idea.factors[factor]}
          unknownLabel={
            idea.hasEvidence[factor] ? undefined : t(`ideaDetail.score.unknown.${factor}`)
          }
        />
      ))}
      <WorkingDisclosure>
        <WorkingSteps steps={getScoreSteps(idea)} />
      </WorkingDisclosure>
    </Card>
  );
}
