import { useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { useSettingsStore } from '@/stores/useSettingsStore';

export function useIsDark(): boolean {
  const preference = useSettingsStore((state) => state.theme);
  const systemScheme = useColorScheme();
  return (preference === 'system' ? systemScheme : preference) === 'dark';
}

/** Returns the theme's colours, for props and SVG that take no class name. */
export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}
