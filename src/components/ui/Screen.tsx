import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, type ScrollViewProps, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GUTTER = 16;
const KEYBOARD_CLEARANCE = 56;

/** The page background, clear of the status bar. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      {children}
    </View>
  );
}

/** Returns the content style of a screen's scroll view or list. */
export function useScreenContentStyle(bottomInset?: number): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingBottom: (bottomInset ?? insets.bottom) + 24,
  };
}

interface ScreenScrollViewProps extends PropsWithChildren {
  /** The height of whatever covers the bottom edge. Defaults to the safe area. */
  bottomInset?: number;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A column of cards that keeps a focused field above the keyboard. */
export function ScreenScrollView({
  children,
  bottomInset,
  onScroll,
}: ScreenScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      // The iOS number pad has no key that closes it.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      onScroll={onScroll}
      scrollEventThrottle={16}
      style={{ flex: 1 }}
      contentContainerStyle={useScreenContentStyle(bottomInset)}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The actions pinned to the bottom of a screen. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      className="gap-2.5 border-t border-line bg-page px-4 pt-3"
      style={{ paddingBottom: Math.max(useSafeAreaInsets().bottom, GUTTER) }}
    >
      {children}
    </View>
  );
}
