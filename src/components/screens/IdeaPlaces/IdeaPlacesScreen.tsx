import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IdeaLoader, type IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import {
  getCompetitorListing,
  getGroupListing,
  type ListedPlace,
} from '@/components/ideas/placeListing';
import { MapSheetList } from '@/components/map/MapSheetContent';
import { type MapSheetHandle, MapSheetLayout } from '@/components/map/MapSheetLayout';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import type { PlaceFilter } from '@/utils/navigation';

const AT_PIN_DISTANCE_M = 10;

function PlaceRow({ place, onPress }: { place: ListedPlace; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const distance =
    place.distanceM < AT_PIN_DISTANCE_M ? t('map.atPin') : formatDistance(place.distanceM);
  return <ListRow title={place.name} subtitle={place.detail} value={distance} onPress={onPress} />;
}

function IdeaPlaces({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const layoutRef = useRef<MapSheetHandle>(null);
  const [filter, setFilter] = useState(useLocalSearchParams<{ filter: PlaceFilter }>().filter);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const estimate = idea.customerGroups.find(({ group }) => group === filter);
  const { title, summary, radiusM, places } = useMemo(
    () =>
      estimate
        ? getGroupListing(scan, estimate, formatDistance)
        : getCompetitorListing(scan, idea, formatDistance),
    [scan, idea, estimate, formatDistance],
  );
  const selectedPlace = places.find(({ id }) => id === selectedId);
  const circle = { lat: scan.lat, lng: scan.lng, radiusM };
  const filterOptions: { value: PlaceFilter; label: string }[] = [
    ...idea.customerGroups.map(({ group }) => ({
      value: group,
      label: t(`ideaDetail.groups.${group}`),
    })),
    { value: 'competitors', label: t('ideaDetail.competitors.label') },
  ];

  const showPlace = (id: string): void => {
    setSelectedId(id);
    layoutRef.current?.showMap();
  };

  return (
    <Screen>
      <Header title={t('ideaDetail.places.title')} subtitle={t(`ideaNames.${idea.id}`)} />
      <MapSheetLayout
        ref={layoutRef}
        map={{
          label: t('ideaDetail.places.mapLabel'),
          focus: circle,
          radiusCircle: circle,
          pin: scan,
          dots: places,
          selectedDotId: selectedId,
          onDotPress: setSelectedId,
        }}
        sheetHeader={
          <View className="gap-2 pb-1">
            <ChipRow
              label={t('ideaDetail.places.choice')}
              options={filterOptions}
              value={estimate?.group ?? 'competitors'}
              onChange={setFilter}
            />
            {selectedPlace && (
              <Card className="border-ink py-0.5">
                <PlaceRow place={selectedPlace} />
              </Card>
            )}
          </View>
        }
      >
        <MapSheetList
          data={places}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <PlaceRow place={item} onPress={() => showPlace(item.id)} />}
          ListHeaderComponent={
            <View className="gap-0.5 pb-1.5">
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <Text variant="caption">{summary}</Text>
            </View>
          }
        />
      </MapSheetLayout>
    </Screen>
  );
}

export function IdeaPlacesScreen(): ReactElement {
  return <IdeaLoader>{(props) => <IdeaPlaces {...props} />}</IdeaLoader>;
}
