import type { WorkingStep } from '@/components/ui/Working';
import type { GroupEstimate, Idea } from '@/domain/ideas/types';
import { WALK_IN_SPREAD } from '@/domain/ideas/walkIns';
import type { ScanResult } from '@/domain/scan/types';
import { t } from '@/services/i18n';
import { formatWalkIns } from '@/utils/describeIdea';
import { formatPercent } from '@/utils/numbers';

import { formatFactor, formatPeople, formatRate } from './formatWorking';
import { describeGap, describeNeighbours } from './scoreSteps';

function getFactorSteps(scan: ScanResult, idea: Idea, catchment: string): WorkingStep[] {
  const { walkIns } = idea.working;
  const steps: WorkingStep[] = [
    {
      label: t('ideaDetail.walkIns.steps.density'),
      value: formatFactor(walkIns.densityFactor),
      explanation: t('ideaDetail.walkIns.steps.densityNote', {
        ratio: walkIns.crowdRatio.toFixed(2),
      }),
    },
    {
      label: t('ideaDetail.walkIns.steps.competition', { distance: catchment }),
      value: formatFactor(walkIns.competitionFactor),
      explanation: describeGap(idea, walkIns.nearbyGap),
    },
    {
      label: t('ideaDetail.walkIns.steps.spending'),
      value: formatFactor(walkIns.spendingFactor),
      explanation: t('ideaDetail.walkIns.steps.spendingNote', {
        share: formatPercent(scan.spendingIndex),
      }),
    },
    {
      label: t('ideaDetail.walkIns.steps.neighbours'),
      value: formatFactor(walkIns.neighbourFactor),
      explanation: describeNeighbours(idea),
    },
  ];
  if (walkIns.ceilingFactor < 1) {
    steps.push({
      label: t('ideaDetail.walkIns.steps.ceiling'),
      value: formatFactor(walkIns.ceilingFactor),
      explanation: t('ideaDetail.walkIns.steps.ceilingNote', { count: walkIns.maxWalkIns }),
    });
  }
  return steps;
}

function getGroupStep(estimate: GroupEstimate): WorkingStep {
  return {
    label: t(`ideaDetail.groups.${estimate.group}`),
    value: formatWalkIns(estimate.walkIns),
    explanation: t('ideaDetail.walkIns.steps.groupNote', {
      people: formatPeople(estimate.people),
      rate: formatRate(estimate.captureRate),
      baseRate: formatRate(estimate.baseCaptureRate),
    }),
  };
}

/** `catchment` is the catchment radius in the user's units. */
export function getWalkInSteps(scan: ScanResult, idea: Idea, catchment: string): WorkingStep[] {
  const { typical, expected } = idea.working.walkIns;
  return [
    {
      label: t('ideaDetail.walkIns.steps.typical'),
      value: t('ideaDetail.walkIns.range', { min: typical.min, max: typical.max }),
      explanation: t('ideaDetail.walkIns.steps.typicalNote'),
    },
    ...getFactorSteps(scan, idea, catchment),
    ...idea.customerGroups.map(getGroupStep),
    {
      label: t('ideaDetail.walkIns.steps.total'),
      value: formatWalkIns(expected),
      explanation: t('ideaDetail.walkIns.steps.totalNote', {
        spread: formatPercent(WALK_IN_SPREAD),
      }),
    },
  ];
}
