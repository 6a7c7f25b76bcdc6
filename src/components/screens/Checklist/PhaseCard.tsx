import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import type { PhaseSteps, Step } from '@/domain/checklist/steps';
import type { IdeaId } from '@/domain/ideas/catalogue';
import { toggleStep } from '@/stores/useChecklistStore';

import { describeStep } from './describeStep';

interface StepRowProps {
  ideaId: IdeaId;
  step: Step;
  isDone: boolean;
}

function StepRow({ ideaId, step, isDone }: StepRowProps): ReactElement {
  const { title, hint } = describeStep(step, ideaId);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isDone}
      aria-label={title}
      accessibilityHint={hint}
      onPress={() => toggleStep(ideaId, step)}
      className="flex-row gap-3 border-t border-line py-3 active:opacity-70"
    >
      <Checkbox isChecked={isDone} />
      <View className="flex-1 gap-0.5 pt-0.5">
        <Text variant="strong" className={twJoin(isDone && 'text-muted line-through')}>
          {title}
        </Text>
        <Text variant="caption">{hint}</Text>
      </View>
    </Pressable>
  );
}

interface PhaseCardProps extends PhaseSteps {
  ideaId: IdeaId;
  doneSteps: string[];
}

export function PhaseCard({ ideaId, phase, steps, doneSteps }: PhaseCardProps): ReactElement {
  const { t } = useTranslation();
  const doneCount = steps.filter((step) => doneSteps.includes(step)).length;
  return (
    <Card className="py-1">
      <View className="flex-row items-center justify-between gap-3 py-3">
        <Text variant="subheading" role="heading" className="shrink">
          {t(`checklist.phases.${phase}`)}
        </Text>
        <Badge
          tone={doneCount === steps.length ? 'success' : 'neutral'}
          label={t('checklist.progress', { doneCount, stepCount: steps.length })}
        />
      </View>
      {steps.map((step) => (
        <StepRow key={step} ideaId={ideaId} step={step} isDone={doneSteps.includes(step)} />
      ))}
    </Card>
  );
}
