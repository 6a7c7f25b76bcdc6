import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-11 flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="cardTitle" className="font-semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? <Text variant="label">{value}</Text> : null}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={16} color="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:opacity-70`}>
      {content}
    </Pressable>
  );
}
