import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { buildChecklist } from '@/domain/checklist/steps';
import { CATALOGUE, type IdeaId } from '@/domain/ideas/catalogue';
import { usePersistedState } from '@/hooks/usePersistedState';
import { setDoneSteps, useChecklistStore } from '@/stores/useChecklistStore';
import { showToast } from '@/stores/useToastStore';

import { PhaseCard } from './PhaseCard';
import { ProgressCard } from './ProgressCard';

export function StepList({ ideaId }: { ideaId: IdeaId }): ReactElement {
  const { t } = useTranslation();
  const stored = usePersistedState(useChecklistStore);
  if (!stored) return <Skeleton />;

  const phases = buildChecklist(CATALOGUE[ideaId]);
  const doneSteps = stored.doneStepsByIdea[ideaId] ?? [];

  function clearTicks(): void {
    setDoneSteps(ideaId, []);
    showToast({
      tone: 'info',
      message: t('checklist.cleared'),
      action: { label: t('checklist.undo'), onPress: () => setDoneSteps(ideaId, doneSteps) },
    });
  }

  return (
    <>
      <ProgressCard
        ideaId={ideaId}
        steps={phases.flatMap(({ steps }) => steps)}
        doneSteps={doneSteps}
      />
      {phases.map((phase) => (
        <PhaseCard key={phase.phase} ideaId={ideaId} doneSteps={doneSteps} {...phase} />
      ))}
      <Notice message={t('checklist.licenceNote')} />
      {doneSteps.length > 0 && (
        <Button
          variant="secondary"
          isCompact
          icon={RotateCcw}
          label={t('checklist.clear')}
          onPress={clearTicks}
        />
      )}
    </>
  );
}
