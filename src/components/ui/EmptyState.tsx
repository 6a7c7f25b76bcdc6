import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-2xl bg-soft">
        <Icon icon={icon} size={32} strokeWidth={1.75} />
      </View>
      <Text variant="heading" role="heading" className="text-center font-bold">
        {title}
      </Text>
      {message && <Text className="text-center text-muted">{message}</Text>}
      {action && <Button {...action} className="mt-4 px-7" />}
    </View>
  );
}
