import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  value: ReactNode;
  label: string;
  icon?: LucideIcon;
  note?: string;
}

/** One figure in a row of equal-width tiles. */
export function StatTile({ value, label, icon, note }: StatTileProps): ReactElement {
  return (
    <Card accessible className="flex-1 gap-0.5 p-3.5">
      {icon && (
        <View className="mb-2">
          <Icon icon={icon} />
        </View>
      )}
      <Text variant="heading">{value}</Text>
      <Text variant="label">{label}</Text>
      {note && (
        <Text variant="caption" className="mt-1.5">
          {note}
        </Text>
      )}
    </Card>
  );
}
