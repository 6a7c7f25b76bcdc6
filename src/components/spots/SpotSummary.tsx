import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreBar } from '@/components/ui/ScoreBar';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import { getDistanceM } from '@/domain/geo/distance';
import type { ScanResult } from '@/domain/scan/types';
import type { SpotCandidate } from '@/domain/spots/findBestSpots';
import { COMPETITOR_SEARCH_RADIUS_M, GRID_STEP_M, WALKING_DISTANCE_M } from '@/domain/spots/sites';
import { useFormatBearing } from '@/hooks/useFormatBearing';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { formatEstimate } from '@/utils/numbers';

import { nameSpots } from './nameSpots';

interface SpotSummaryProps {
  scan: ScanResult;
  spots: readonly SpotCandidate[];
  spot: SpotCandidate;
}

/** The spot's name, its score and the three sub-scores. */
export function SpotSummary({ scan, spots, spot }: SpotSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const formatBearing = useFormatBearing();
  const names = useMemo(() => nameSpots(scan, spots), [scan, spots]);
  const isAtPin = getDistanceM(scan, spot) < GRID_STEP_M / 2;
  return (
    <View className="mb-2 gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading" role="heading" numberOfLines={2}>
            {names[spot.rank - 1]}
          </Text>
          <Text className="text-muted">
            {isAtPin
              ? t('spots.atPin')
              : t('spots.fromPin', { bearing: formatBearing(scan, spot) })}
          </Text>
        </View>
        <ScoreRing score={spot.score} size={60} />
      </View>
      <ScoreBar
        label={t('spots.activity.label')}
        detail={t('spots.activity.detail', { count: spot.activity })}
        score={spot.factors.activity}
      />
      <ScoreBar
        label={t('spots.competitorDistance.label')}
        detail={t(
          `spots.competitorDistance.${spot.competitorDistM === null ? 'noneMapped' : 'detail'}`,
          {
            distance: formatDistance(spot.competitorDistM ?? COMPETITOR_SEARCH_RADIUS_M),
          },
        )}
        score={spot.factors.competitorDistance}
      />
      <ScoreBar
        label={t('spots.customers.label')}
        detail={t('spots.customers.detail', {
          people: formatEstimate(spot.walkableCustomers),
          distance: formatDistance(WALKING_DISTANCE_M),
        })}
        score={spot.factors.customers}
      />
    </View>
  );
}
