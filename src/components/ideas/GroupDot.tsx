import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GROUP_COLORS } from '@/constants/groupColors';
import type { CustomerGroup } from '@/domain/ideas/catalogue';
import { useColors } from '@/hooks/useTheme';

export function GroupDot({ group }: { group: CustomerGroup }): ReactElement {
  const backgroundColor = useColors()[GROUP_COLORS[group]];
  return <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor }} />;
}
