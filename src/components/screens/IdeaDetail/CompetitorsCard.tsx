import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { getCompetitorListing } from '@/components/ideas/placeListing';
import { AreaMap } from '@/components/map/AreaMap';
import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { getIdeaPlacesPath } from '@/utils/navigation';

const NEAREST_COUNT = 3;

export function CompetitorsCard({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { title, summary, places } = useMemo(
    () => getCompetitorListing(scan, idea, formatDistance),
    [scan, idea, formatDistance],
  );
  return (
    <Card className="overflow-hidden p-0">
      <View className="gap-1 p-4">
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
        <Text variant="caption">{summary}</Text>
      </View>
      {places.length > 0 && (
        <>
          <View className="h-60 overflow-hidden">
            <AreaMap
              label={t('ideaDetail.competitors.mapLabel')}
              isInteractive={false}
              focus={scan}
              pin={scan}
              radiusCircle={scan}
              dots={places}
            />
          </View>
          <View className="px-4 py-1">
            <DividedRows>
              {places.slice(0, NEAREST_COUNT).map(({ id, name, distanceM }) => (
                <ListRow key={id} title={name} value={formatDistance(distanceM)} />
              ))}
              <ListRow
                title={t('ideaDetail.competitors.seeAll')}
                onPress={() => router.push(getIdeaPlacesPath(scan.id, idea.id, 'competitors'))}
              />
            </DividedRows>
          </View>
        </>
      )}
    </Card>
  );
}
