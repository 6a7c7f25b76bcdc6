import xor from 'lodash/xor';
import { z } from 'zod';

import type { Step } from '@/domain/checklist/steps';
import type { IdeaId } from '@/domain/ideas/catalogue';

import { createPersistedStore } from './persistedStore';

const schema = z.object({ doneStepsByIdea: z.record(z.string(), z.array(z.string())) });

/** Ticks belong to an idea, not to a scan: setting up takes weeks, and outlives a recent scan. */
export const useChecklistStore = createPersistedStore<z.infer<typeof schema>>({
  name: 'checklist',
  version: 1,
  schema,
  defaults: { doneStepsByIdea: {} },
});

export function setDoneSteps(ideaId: IdeaId, steps: string[]): void {
  useChecklistStore.setState(({ doneStepsByIdea }) => ({
    doneStepsByIdea: { ...doneStepsByIdea, [ideaId]: steps },
  }));
}

export function toggleStep(ideaId: IdeaId, step: Step): void {
  setDoneSteps(ideaId, xor(useChecklistStore.getState().doneStepsByIdea[ideaId], [step]));
}
