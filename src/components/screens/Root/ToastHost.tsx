import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/shadows';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { dismissToast, useToastStore } from '@/stores/useToastStore';

const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };
const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
const MARGIN = 16;
const CONTAINER_STYLE = {
  position: 'absolute',
  left: MARGIN,
  right: MARGIN,
  alignItems: 'center',
} as const;

/** Shows the current toast above the tab bar, or above the keyboard while it is open. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToastStore((state) => state.toast);
  const tabBarInset = useTabBarInset();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(dismissToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  const handlePress = (): void => {
    dismissToast();
    toast.action?.onPress();
  };

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: tabBarInset }}
      style={[CONTAINER_STYLE, { bottom: tabBarInset + MARGIN }]}
    >
      <Animated.View entering={FadeInDown.duration(220)} style={{ maxWidth: '100%' }}>
        <View
          role="status"
          className="flex-row items-center gap-2 rounded-3xl bg-ink pl-4 pr-1"
          style={SHADOWS.floating}
        >
          <Icon icon={ICONS[toast.tone]} color="onInk" />
          <Text variant="label" className="shrink py-3 text-onInk">
            {toast.message}
          </Text>
          <Pressable
            role="button"
            aria-label={toast.action?.label ?? t('common.close')}
            onPress={handlePress}
            className="min-h-11 min-w-11 items-center justify-center px-3 active:opacity-70"
          >
            {toast.action ? (
              <Text variant="label" className="font-bold text-onInk underline">
                {toast.action.label}
              </Text>
            ) : (
              <Icon icon={X} size={16} color="onInkMuted" />
            )}
          </Pressable>
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}
