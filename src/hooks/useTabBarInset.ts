import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const MIN_BOTTOM_MARGIN = 12;

/** Returns the distance from the bottom of the screen to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN) + TAB_BAR_HEIGHT;
}
