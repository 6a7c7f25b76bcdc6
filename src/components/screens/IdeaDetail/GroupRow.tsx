import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { GROUP_COLORS } from '@/constants/groupColors';
import { getSourcePlaces } from '@/domain/ideas/evidence';
import type { GroupEstimate } from '@/domain/ideas/types';
import { useColors } from '@/hooks/useTheme';
import { getIdeaPlacesPath } from '@/utils/navigation';

import { formatWalkIns } from './formatWorking';
import type { IdeaScreenProps } from '../Ideas/IdeaLoader';

interface GroupRowProps extends IdeaScreenProps {
  estimate: GroupEstimate;
}

export function GroupRow({ scan, idea, estimate }: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const places = getSourcePlaces(scan, estimate);
  const example = places.find(({ name }) => name !== '') ?? places.at(0);
  const noPlacesText = t(
    estimate.people > 0 ? 'ideaDetail.walkIns.residentsOnly' : 'ideaDetail.walkIns.noPlaces',
  );
  return (
    <Pressable
      role="button"
      onPress={() => router.push(getIdeaPlacesPath(scan.id, idea.id, estimate.group))}
      className="min-h-11 flex-row items-center gap-2 active:opacity-70"
    >
      <View
        className="h-2.5 w-2.5 rounded-full"
        style={{ backgroundColor: colors[GROUP_COLORS[estimate.group]] }}
      />
      <Text variant="strong">{t(`ideaDetail.groups.${estimate.group}`)}</Text>
      <View className="flex-1 flex-row gap-1">
        <Text variant="caption" numberOfLines={1} className="shrink">
          {example ? example.name || t(`poiTypes.${example.type}`) : noPlacesText}
        </Text>
        {places.length > 1 && (
          <Text variant="caption" className="shrink-0">
            {t('ideaDetail.walkIns.morePlaces', { count: places.length - 1 })}
          </Text>
        )}
      </View>
      <Text variant="strong" className="min-w-7 text-right font-bold">
        {formatWalkIns(estimate.walkIns)}
      </Text>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Pressable>
  );
}
