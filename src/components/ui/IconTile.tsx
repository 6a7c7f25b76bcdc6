import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useTheme';

import { Icon } from './Icon';

const TINT_ALPHA_HEX = '24';

interface IconTileProps {
  icon: LucideIcon;
  /** Tints the tile; without it the tile is neutral. */
  color?: ColorName;
}

export function IconTile({ icon, color }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-[10px]"
      style={{ backgroundColor: color ? colors[color] + TINT_ALPHA_HEX : colors.soft }}
    >
      <Icon icon={icon} size={20} color={color} />
    </View>
  );
}
