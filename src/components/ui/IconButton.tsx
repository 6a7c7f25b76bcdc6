import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

export function IconButton({ icon, label, onPress, isActive }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-70"
    >
      <View
        className={twJoin(
          'h-10 w-10 items-center justify-center rounded-full',
          isActive ? 'bg-ink' : 'bg-soft',
        )}
      >
        <Icon icon={icon} size={19} color={isActive ? 'onInk' : 'ink'} />
      </View>
    </Pressable>
  );
}
