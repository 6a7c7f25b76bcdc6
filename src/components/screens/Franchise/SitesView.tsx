import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import Blend from 'lucide-react-native/icons/blend';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapSheetScrollView } from '@/components/map/MapSheetContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { getDistanceM, type LatLng } from '@/domain/geo/distance';
import { useFormatDistance } from '@/hooks/useFormatDistance';

import type { BrandViewProps } from './types';
import { SpotDetails } from '../BestSpots/SpotDetails';
import { SpotPicker } from '../BestSpots/SpotPicker';
import type { SpotSelection } from '../BestSpots/useSpotSelection';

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
  if (radiusM === null || scan.competitors.length + scan.pois.length === 0) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('spots.none.title')}
        message={t('spots.none.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={Blend}
      title={t('franchise.sites.allProtected.title')}
      message={t('franchise.sites.allProtected.message', { radius: formatDistance(radiusM) })}
    />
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
