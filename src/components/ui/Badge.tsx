import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Text } from './Text';

const TONES = {
  neutral: { container: 'bg-soft', text: 'text-body' },
  success: { container: 'bg-successSoft', text: 'text-success' },
  warning: { container: 'bg-warningSoft', text: 'text-warning' },
  danger: { container: 'bg-dangerSoft', text: 'text-danger' },
} as const;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <View className={twJoin('rounded-[10px] px-2.5 py-1', TONES[tone].container)}>
      <Text variant="label" className={twJoin('text-[11.5px] leading-[16px]', TONES[tone].text)}>
        {label}
      </Text>
    </View>
  );
}
