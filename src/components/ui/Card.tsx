import type { ReactElement } from 'react';
import { Pressable, type PressableProps, View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/utils/mergeClasses';

const CARD_CLASSES = 'rounded-2xl border border-line bg-card p-4';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClasses(CARD_CLASSES, 'active:opacity-70', className)}
      {...props}
    />
  );
}
