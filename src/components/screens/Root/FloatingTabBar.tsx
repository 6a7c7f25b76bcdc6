import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/shadows';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { TAB_BAR_HEIGHT, useTabBarInset } from '@/hooks/useTabBarInset';

export const TABS = [
  { name: 'index', path: '/', icon: Radar },
  { name: 'saved', path: '/saved', icon: Bookmark },
  { name: 'franchise', path: '/franchise', icon: Store },
  { name: 'settings', path: '/settings', icon: Settings },
] as const;

export function FloatingTabBar({ state }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const bottom = useTabBarInset() - TAB_BAR_HEIGHT;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 items-center" style={{ bottom }}>
      <View
        role="tablist"
        className="w-full max-w-[392px] flex-row rounded-full border border-line bg-card px-1"
        style={[SHADOWS.floating, { height: TAB_BAR_HEIGHT }]}
      >
        {TABS.map(({ name, path, icon }) => {
          const isActive = state.routes[state.index].name === name;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => router.navigate(path)}
              className="flex-1 items-center justify-center gap-0.5 active:opacity-70"
            >
              <Icon
                icon={icon}
                size={22}
                color={isActive ? 'ink' : 'muted'}
                strokeWidth={isActive ? 2.25 : 1.75}
              />
              <Text
                variant="caption"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                className={`text-[11px] leading-[15px] ${isActive ? 'font-bold text-ink' : ''}`}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
