import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SWEEP_RADIUS_M } from '@/domain/franchise/territory';
import { hasFewBusinesses } from '@/domain/scan/mappingLevel';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { formatMonth } from '@/utils/format';

import type { BrandViewProps } from './types';
import { VERDICT_STYLES } from './verdictStyles';

/** The territory verdict, the outlet that decides it, and what it rests on. */
export function VerdictSummary({ scan, rankedBrand, sweep }: BrandViewProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { verdict, radiusM, isRadiusQuoted, outlets, overlapCount } = rankedBrand.territory;
  const radius = radiusM === null ? null : formatDistance(radiusM);
  const sweepRadius = formatDistance(SWEEP_RADIUS_M);
  const { mapDataDate } = sweep;

  function describeFinding(): string {
    const nearest = outlets.at(0);
    if (!nearest && mapDataDate === null) return t('franchise.territory.noMapData');
    if (!nearest) return t('franchise.territory.noOutlets', { distance: sweepRadius });
    const distance = formatDistance(nearest.distanceM);
    if (radius === null) return t('franchise.territory.nearest', { distance });
    return verdict === 'overlaps'
      ? t('franchise.territory.overlaps', { count: overlapCount, radius, distance })
      : t('franchise.territory.free', { radius, distance });
  }

  function describeRadius(): string | null {
    if (radius !== null)
      return t(`franchise.territory.${isRadiusQuoted ? 'quotedRadius' : 'publishedRadius'}`, {
        radius,
      });
    return rankedBrand.brand.individualsAllowed ? t('franchise.territory.askRadius') : null;
  }

  const radiusNote = describeRadius();
  const gaps = compact([
    mapDataDate === null && outlets.length > 0 && t('franchise.notices.noMapData'),
    mapDataDate !== null && hasFewBusinesses(scan) && t('franchise.territory.fewBusinesses'),
    mapDataDate !== null &&
      !sweep.isFullyCovered &&
      t('franchise.territory.partlyCovered', { distance: sweepRadius }),
  ]);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={VERDICT_STYLES[verdict].icon} color={VERDICT_STYLES[verdict].color} />
        <Text variant="title" role="heading" className="flex-1">
          {t(`franchise.verdicts.${verdict}`)}
        </Text>
      </View>
      <Text variant="strong">{describeFinding()}</Text>
      {radiusNote && <Text>{radiusNote}</Text>}
      {gaps.length > 0 && <Notice tone="warning" message={gaps.join(' ')} />}
      {mapDataDate !== null && (
        <Text variant="caption">
          {t(sweep.isSample ? 'map.sampleData.message' : 'franchise.territory.basis', {
            month: formatMonth(mapDataDate),
          })}
        </Text>
      )}
    </View>
  );
}
