import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** Between 0 and 1. */
  share: number;
  color?: ColorName;
}

/** A decorative bar; the text beside it states the value. */
export function ProgressBar({ share, color = 'ink' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-line">
      <View
        className="h-full rounded-full"
        style={{ width: `${clamp(share, 0, 1) * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
