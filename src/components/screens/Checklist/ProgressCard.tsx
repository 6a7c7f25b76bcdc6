import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IdeaIconTile } from '@/components/ideas/IdeaIconTile';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Step } from '@/domain/checklist/steps';
import type { IdeaId } from '@/domain/ideas/catalogue';

import { describeStep } from './describeStep';

interface ProgressCardProps {
  ideaId: IdeaId;
  steps: Step[];
  doneSteps: string[];
}

export function ProgressCard({ ideaId, steps, doneSteps }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const remainingSteps = steps.filter((step) => !doneSteps.includes(step));
  const isComplete = remainingSteps.length === 0;
  const doneCount = steps.length - remainingSteps.length;
  return (
    <Card accessible className="gap-3">
      <View className="flex-row items-start justify-between gap-2">
        <View>
          <Text variant="label">{t('checklist.progressLabel')}</Text>
          <Text variant="hero">
            {t('checklist.progress', { doneCount, stepCount: steps.length })}
          </Text>
        </View>
        {isComplete ? (
          <Badge tone="success" label={t('checklist.ready')} />
        ) : (
          <IdeaIconTile ideaId={ideaId} />
        )}
      </View>
      <ProgressBar share={doneCount / steps.length} color={isComplete ? 'success' : 'ink'} />
      {/* One line, so that the steps below do not move under the user's finger. */}
      <Text numberOfLines={1}>
        {isComplete
          ? t('checklist.allDone')
          : t('checklist.next', { step: describeStep(remainingSteps[0], ideaId).title })}
      </Text>
    </Card>
  );
}
