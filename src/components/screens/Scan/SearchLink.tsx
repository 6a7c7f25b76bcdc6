import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/shadows';

export const SEARCH_LINK_HEIGHT = 50;

/** Looks like the search field, and opens the screen that has it. */
export function SearchLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/search')}
      className="flex-row items-center gap-2.5 rounded-full border border-line bg-card px-4 active:opacity-80"
      style={[SHADOWS.control, { height: SEARCH_LINK_HEIGHT }]}
    >
      <Icon icon={Search} color="muted" />
      <Text numberOfLines={1} className="flex-1 text-[16px] text-muted">
        {t('scan.search.placeholder')}
      </Text>
    </Pressable>
  );
}
