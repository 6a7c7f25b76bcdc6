import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IdeaLoader, type IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { MapSheetScrollView } from '@/components/map/MapSheetContent';
import { MapSheetLayout } from '@/components/map/MapSheetLayout';
import { PremiumGate } from '@/components/premium/PremiumGate';
import { CompetitorLegend } from '@/components/spots/CompetitorLegend';
import { ScanSpotButton } from '@/components/spots/ScanSpotButton';
import { SpotDetails } from '@/components/spots/SpotDetails';
import { SpotPicker } from '@/components/spots/SpotPicker';
import { useSpotSelection } from '@/components/spots/useSpotSelection';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { SampleDataBadge } from '@/components/ui/SampleDataNotice';
import { Screen } from '@/components/ui/Screen';
import { CATALOGUE } from '@/domain/ideas/catalogue';
import { findBestSpots } from '@/domain/spots/findBestSpots';
import { describeIdeaInArea } from '@/utils/describeIdea';

function BestSpots({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const trade = CATALOGUE[idea.id];
  const spots = useMemo(() => findBestSpots(scan, trade), [scan, trade]);
  const selection = useSpotSelection(scan, trade.category, spots);
  const { selectedSpot } = selection;
  return (
    <Screen>
      <Header
        title={t('spots.title')}
        subtitle={describeIdeaInArea(idea, scan)}
        trailing={<SampleDataBadge scan={scan} />}
      />
      {selectedSpot ? (
        <MapSheetLayout
          map={selection.map}
          mapOverlay={<CompetitorLegend selection={selection} />}
          sheetHeader={<SpotPicker selection={selection} />}
          bottomBar={<ScanSpotButton scan={scan} spot={selectedSpot} />}
        >
          <MapSheetScrollView>
            <SpotDetails scan={scan} spots={spots} spot={selectedSpot} />
          </MapSheetScrollView>
        </MapSheetLayout>
      ) : (
        <EmptyState
          icon={MapPinOff}
          title={t('spots.none.title')}
          message={t('spots.none.message')}
          action={{ label: t('common.goToScan'), onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}

export function BestSpotsScreen(): ReactElement {
  return (
    <PremiumGate feature="spots">
      <IdeaLoader>{(props) => <BestSpots {...props} />}</IdeaLoader>
    </PremiumGate>
  );
}
