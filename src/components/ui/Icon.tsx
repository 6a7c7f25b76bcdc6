import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 18,
  color = 'ink',
  strokeWidth = 2,
}: IconProps): ReactElement {
  return (
    <Glyph
      size={size}
      color={useColors()[color]}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
