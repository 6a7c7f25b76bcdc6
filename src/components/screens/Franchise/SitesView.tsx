import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapSheetScrollView } from '@/components/map/MapSheetContent';
import { SpotDetails } from '@/components/spots/SpotDetails';
import { SpotPicker } from '@/components/spots/SpotPicker';
import type { SpotSelection } from '@/components/spots/useSpotSelection';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getDistanceM, type LatLng } from '@/domain/geo/distance';
import { useFormatDistance } from '@/hooks/useFormatDistance';

import type { BrandViewProps } from './types';

function ClearanceNotice({
  rankedBrand,
  sweep,
  site,
}: BrandViewProps & { site: LatLng }): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { radiusM, outlets } = rankedBrand.territory;
  if (sweep.mapDataDate === null)
    return <Notice tone="warning" message={t('franchise.sites.noMapData')} />;
  const nearest = minBy(outlets, (outlet) => getDistanceM(site, outlet));
  const sentences = compact([
    radiusM === null
      ? t('franchise.sites.unknownRadius')
      : t('franchise.sites.clear', { radius: formatDistance(radiusM) }),
    nearest &&
      t('franchise.territory.nearest', { distance: formatDistance(getDistanceM(site, nearest)) }),
  ]);
  return <Notice tone={radiusM === null ? 'warning' : 'neutral'} message={sentences.join(' ')} />;
}

function NoSites({ scan, rankedBrand }: BrandViewProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { radiusM } = rankedBrand.territory;
  const hasPlaces = scan.competitors.length + scan.pois.length > 0;
  const reason = hasPlaces && radiusM !== null ? 'franchise.sites.allProtected' : 'spots.none';
  return (
    <View className="gap-1.5 pt-2">
      <Text variant="heading" role="heading">
        {t(`${reason}.title`)}
      </Text>
      <Text>{t(`${reason}.message`, { radius: formatDistance(radiusM ?? 0) })}</Text>
    </View>
  );
}

export function SitesView({
  selection,
  ...props
}: BrandViewProps & { selection: SpotSelection }): ReactElement {
  const { spots, selectedSpot } = selection;
  return (
    <MapSheetScrollView>
      {selectedSpot ? (
        <>
          <SpotPicker selection={selection} />
          <SpotDetails scan={props.scan} spots={spots} spot={selectedSpot}>
            <ClearanceNotice {...props} site={selectedSpot} />
          </SpotDetails>
        </>
      ) : (
        <NoSites {...props} />
      )}
    </MapSheetScrollView>
  );
}
