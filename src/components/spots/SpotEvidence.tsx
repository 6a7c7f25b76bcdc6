import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupDot } from '@/components/ideas/GroupDot';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { WorkingDisclosure, WorkingSteps } from '@/components/ui/Working';
import { hasFewBusinesses } from '@/domain/scan/mappingLevel';
import type { ScanResult } from '@/domain/scan/types';
import type { SpotCandidate } from '@/domain/spots/findBestSpots';
import {
  FULL_SCORE_COMPETITOR_DISTANCE_M,
  SPOT_FACTOR_WEIGHTS,
  SPOT_FACTORS,
} from '@/domain/spots/scoreSites';
import { ACTIVITY_RADIUS_M, WALKING_DISTANCE_M } from '@/domain/spots/sites';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { buildScoreSteps } from '@/utils/buildScoreSteps';
import { formatEstimate } from '@/utils/numbers';

const FACTOR_DISTANCES_M = {
  activity: ACTIVITY_RADIUS_M,
  competitorDistance: FULL_SCORE_COMPETITOR_DISTANCE_M,
  customers: WALKING_DISTANCE_M,
};

interface SpotEvidenceProps {
  scan: ScanResult;
  spot: SpotCandidate;
}

/** The spot's customers by group, and the working of its score. */
export function SpotEvidence({ scan, spot }: SpotEvidenceProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const factors = SPOT_FACTORS.map((factor) => ({
    label: t(`spots.${factor}.label`),
    score: spot.factors[factor],
    weight: SPOT_FACTOR_WEIGHTS[factor],
    explanation:
      factor === 'competitorDistance' && hasFewBusinesses(scan)
        ? t('spots.competitorDistance.workingFewMapped')
        : t(`spots.${factor}.working`, { distance: formatDistance(FACTOR_DISTANCES_M[factor]) }),
  }));
  return (
    <Card className="gap-2.5">
      <View>
        <Text variant="cardTitle" role="heading">
          {t('spots.groupsTitle')}
        </Text>
        <Text variant="caption">
          {t(spot.customerGroups.length > 0 ? 'spots.groupsNote' : 'spots.noGroups')}
        </Text>
      </View>
      {spot.customerGroups.map(({ group, people }) => (
        <View key={group} accessible className="flex-row items-center gap-2">
          <GroupDot group={group} />
          <Text className="flex-1">{t(`ideaDetail.groups.${group}`)}</Text>
          <Text variant="strong" className="font-bold">
            {formatEstimate(people)}
          </Text>
        </View>
      ))}
      <WorkingDisclosure>
        <WorkingSteps steps={buildScoreSteps(factors, spot.score, t('spots.workingTotalNote'))} />
      </WorkingDisclosure>
    </Card>
  );
}
