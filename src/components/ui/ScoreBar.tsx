import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ScoreBarProps {
  label: string;
  detail?: string;
  /** Between 0 and 100. */
  score: number;
  /** Replaces the figure of a neutral score that rests on no evidence, and greys its bar. */
  unknownLabel?: string;
}

export function ScoreBar({ label, detail, score, unknownLabel }: ScoreBarProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="flex-1 font-medium text-ink">
          {label}
          {detail && <Text variant="caption">{` · ${detail}`}</Text>}
        </Text>
        <Text variant="label" className="font-bold text-ink">
          {unknownLabel ?? Math.round(score)}
        </Text>
      </View>
      <ProgressBar share={score / 100} color={unknownLabel ? 'handle' : 'ink'} />
    </View>
  );
}
