import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { GroupDot } from '@/components/ideas/GroupDot';
import type { IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { GroupEstimate } from '@/domain/ideas/types';
import { describeSourcePlaces, formatWalkIns } from '@/utils/describeIdea';
import { getIdeaPlacesPath } from '@/utils/navigation';

interface GroupRowProps extends IdeaScreenProps {
  estimate: GroupEstimate;
}

export function GroupRow({ scan, idea, estimate }: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  const { example, remainder } = describeSourcePlaces(scan, estimate);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(getIdeaPlacesPath(scan.id, idea.id, estimate.group))}
      className="min-h-11 flex-row items-center gap-2 active:opacity-70"
    >
      <GroupDot group={estimate.group} />
      <Text variant="strong">{t(`ideaDetail.groups.${estimate.group}`)}</Text>
      <View className="flex-1 flex-row gap-1">
        <Text variant="caption" numberOfLines={1} className="shrink">
          {example}
        </Text>
        {remainder && (
          <Text variant="caption" className="shrink-0">
            {remainder}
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
