import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { requirePremium } from '@/stores/premiumGate';

export function LockedIdeasCard({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableCard
      className="flex-row items-center gap-3 border-ink bg-ink py-3"
      onPress={() => requirePremium('ideas')}
    >
      <Icon icon={Lock} size={20} color="onInk" />
      <View className="flex-1">
        <Text variant="cardTitle" className="text-onInk">
          {t('ideas.locked.title', { count })}
        </Text>
        <Text variant="caption" className="text-onInkMuted">
          {t('ideas.locked.message')}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="onInk" />
    </PressableCard>
  );
}
