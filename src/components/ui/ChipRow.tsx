import type { ReactElement } from 'react';
// Inside a bottom sheet on Android, React Native's own scroll view loses its drags.
import { ScrollView } from 'react-native-gesture-handler';

import { Chip } from './Chip';

interface ChipRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice from a row of chips, which scrolls through the 16-point gutters of its parent. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -16, flexGrow: 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
