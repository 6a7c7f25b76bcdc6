import mapKeys from 'lodash/mapKeys';
import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useTheme';

/** Defines the colour variables that class names read. A modal window needs its own scope. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const variables = useMemo(() => vars(mapKeys(colors, (_, name) => `--${name}`)), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
