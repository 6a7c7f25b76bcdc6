import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { container: 'bg-soft', icon: Info, color: 'body' },
  warning: { container: 'bg-warningSoft', icon: TriangleAlert, color: 'warning' },
  danger: { container: 'bg-dangerSoft', icon: CircleAlert, color: 'danger' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: NoticeProps): ReactElement {
  const style = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={twJoin('flex-row items-center gap-3 rounded-2xl px-3.5', style.container)}
    >
      <Icon icon={icon ?? style.icon} size={17} color={style.color} />
      <View className="flex-1 py-3">
        {title && <Text variant="strong">{title}</Text>}
        <Text className="text-[13px] leading-[19px]">{message}</Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-70"
        >
          <Text variant="strong" className="font-bold underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
