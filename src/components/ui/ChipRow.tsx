import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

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
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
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
