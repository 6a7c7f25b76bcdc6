import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_STYLE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulsing cards that hold the layout of a list while it loads. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: 12 }, !isMotionReduced && PULSE_STYLE]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="h-10 w-10 rounded-[10px] bg-line" />
          <View className="flex-1 gap-2.5">
            <View className="h-3.5 w-2/5 rounded-md bg-line" />
            <View className="h-2.5 w-4/5 rounded-md bg-line" />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}
