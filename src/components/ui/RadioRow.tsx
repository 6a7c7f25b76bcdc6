import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Checkbox } from './Checkbox';
import { Text } from './Text';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  count?: number;
}

/** One option of a radio group in a sheet. */
export function RadioRow({
  label,
  isSelected,
  onPress,
  leading,
  count,
}: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      {leading}
      <Text variant="cardTitle" className="flex-1 font-semibold">
        {label}
      </Text>
      {count !== undefined && <Text variant="label">{count}</Text>}
      <Checkbox isRound isChecked={isSelected} />
    </Pressable>
  );
}
