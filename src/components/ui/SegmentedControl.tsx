import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { SHADOWS } from '@/constants/shadows';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-soft px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-1 py-1 active:opacity-70"
          >
            <View
              className={twJoin(
                'min-h-9 items-center justify-center rounded-full px-1',
                isSelected ? 'bg-thumb' : 'bg-transparent',
              )}
              style={isSelected ? SHADOWS.thumb : undefined}
            >
              <Text
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                className={isSelected ? 'font-bold text-onThumb' : undefined}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
