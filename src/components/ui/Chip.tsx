import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of several. The pill is 36 high inside a 44 touch target. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="py-1 active:opacity-70"
    >
      <View
        className={twJoin(
          'min-h-9 min-w-11 items-center justify-center rounded-full px-4',
          isSelected ? 'bg-ink' : 'bg-soft',
        )}
      >
        <Text
          variant="label"
          className={twJoin('font-medium', isSelected ? 'text-onInk' : 'text-ink')}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
