import { isTradeStep, type Step } from '@/domain/checklist/steps';
import type { IdeaId } from '@/domain/ideas/catalogue';
import { t } from '@/services/i18n';

export function describeStep(step: Step, ideaId: IdeaId): { title: string; hint: string } {
  return isTradeStep(step)
    ? {
        title: t(`checklist.tradeSteps.${ideaId}.${step}`),
        hint: t(`checklist.tradeHints.${step}`),
      }
    : { title: t(`checklist.steps.${step}.title`), hint: t(`checklist.steps.${step}.hint`) };
}
