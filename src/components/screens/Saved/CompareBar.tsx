import { router } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MIN_COMPARED_LOCATIONS } from '@/domain/compare/comparison';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { requirePremium } from '@/stores/premiumGate';

interface CompareBarProps {
  scanIds: string[];
  onOpen: () => void;
}

export function CompareBar({ scanIds, onOpen }: CompareBarProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const tabBarInset = useTabBarInset();
  const canCompare = scanIds.length >= MIN_COMPARED_LOCATIONS;

  const openCompare = (): void => {
    router.navigate(`/compare?scanIds=${scanIds.join(',')}`);
    onOpen();
  };

  return (
    <View
      className="border-t border-line bg-page px-4 pt-3"
      style={{ paddingBottom: tabBarInset + 12 }}
    >
      <Button
        icon={isPremium ? Columns3 : Lock}
        label={
          canCompare ? t('saved.selection.compare', { count: scanIds.length }) : t('compare.title')
        }
        isDisabled={!canCompare}
        onPress={() => requirePremium('compare', openCompare)}
      />
    </View>
  );
}
