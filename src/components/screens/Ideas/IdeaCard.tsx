import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfidenceBadge } from '@/components/ideas/ConfidenceBadge';
import { IdeaIconTile } from '@/components/ideas/IdeaIconTile';
import { PressableCard } from '@/components/ui/Card';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import type { Idea } from '@/domain/ideas/types';
import { describeReason } from '@/utils/describeReason';
import { formatMoneyRange } from '@/utils/format';
import { getIdeaPath } from '@/utils/navigation';

interface IdeaCardProps {
  scanId: string;
  idea: Idea;
}

export const IdeaCard = memo(function IdeaCard({ scanId, idea }: IdeaCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableCard className="gap-2.5" onPress={() => router.push(getIdeaPath(scanId, idea.id))}>
      <View className="flex-row items-center gap-3">
        <IdeaIconTile ideaId={idea.id} />
        <View className="flex-1">
          <Text variant="caption">
            {t('ideas.rankAndWalkIns', {
              rank: idea.rank,
              min: idea.walkInsMin,
              max: idea.walkInsMax,
            })}
          </Text>
          <Text variant="subheading">{t(`ideaNames.${idea.id}`)}</Text>
        </View>
        <ScoreRing score={idea.score} />
      </View>
      <Text>{describeReason(idea)}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <Text className="text-muted">
          <Text variant="strong" className="font-bold">
            {formatMoneyRange(idea.setupMin, idea.setupMax)}
          </Text>{' '}
          {t('ideas.toSetUp')}
        </Text>
        <ConfidenceBadge confidence={idea.confidence} />
      </View>
    </PressableCard>
  );
});
