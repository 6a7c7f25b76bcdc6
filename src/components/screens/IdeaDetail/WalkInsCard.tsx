import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfidenceBadge } from '@/components/ideas/ConfidenceBadge';
import type { IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { WorkingDisclosure, WorkingSteps } from '@/components/ui/Working';
import { GROUP_COLORS } from '@/constants/groupColors';
import { HIGH_CONFIDENCE_PLACES, MEDIUM_CONFIDENCE_PLACES } from '@/domain/ideas/confidence';
import { CATCHMENT_RADIUS_M } from '@/domain/ideas/people';
import type { GroupEstimate, Idea } from '@/domain/ideas/types';
import { MIN_MAPPED_BUSINESSES } from '@/domain/scan/mappingLevel';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useColors } from '@/hooks/useTheme';

import { GroupRow } from './GroupRow';
import { getWalkInSteps } from './walkInSteps';

function GroupBar({ estimates }: { estimates: GroupEstimate[] }): ReactElement {
  const colors = useColors();
  const segments = estimates.filter(({ walkIns }) => Math.round(walkIns) > 0);
  if (segments.length === 0) return <View className="h-2.5 rounded-full bg-line" />;
  return (
    <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
      {segments.map(({ group, walkIns }) => (
        <View
          key={group}
          style={{ flexGrow: Math.round(walkIns), backgroundColor: colors[GROUP_COLORS[group]] }}
        />
      ))}
    </View>
  );
}

function ConfidenceNote({ idea, catchment }: { idea: Idea; catchment: string }): ReactElement {
  const { t } = useTranslation();
  const { cause, sourcePlaceCount } = idea.working.confidence;
  const sources = t('ideaDetail.walkIns.confidence.sourcePlaces', {
    count: sourcePlaceCount,
    distance: catchment,
  });
  const meaning = t(`ideaDetail.walkIns.confidence.${idea.confidence}`, {
    medium: MEDIUM_CONFIDENCE_PLACES,
    high: HIGH_CONFIDENCE_PLACES,
  });
  return (
    <Text variant="caption">
      {cause === 'fewBusinesses'
        ? t('ideaDetail.walkIns.confidence.fewBusinesses', { minimum: MIN_MAPPED_BUSINESSES })
        : `${sources} ${meaning}`}
    </Text>
  );
}

export function WalkInsCard({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const catchment = useFormatDistance()(CATCHMENT_RADIUS_M);
  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label">{t('ideaDetail.walkIns.label')}</Text>
          <ConfidenceBadge confidence={idea.confidence} />
        </View>
        <Text variant="hero" className="mb-2">
          {t('ideaDetail.walkIns.range', { min: idea.walkInsMin, max: idea.walkInsMax })}
        </Text>
        <GroupBar estimates={idea.customerGroups} />
      </View>
      <View className="-my-1.5">
        {idea.customerGroups.map((estimate) => (
          <GroupRow key={estimate.group} scan={scan} idea={idea} estimate={estimate} />
        ))}
      </View>
      <ConfidenceNote idea={idea} catchment={catchment} />
      <WorkingDisclosure>
        <WorkingSteps steps={getWalkInSteps(scan, idea, catchment)} />
      </WorkingDisclosure>
    </Card>
  );
}
