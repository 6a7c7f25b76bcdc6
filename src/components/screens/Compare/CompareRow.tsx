import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export interface CompareCell {
  /** The name of the cell's location, which screen readers announce with the value. */
  locationLabel: string;
  content: ReactNode;
  isBest?: boolean;
}

interface CompareRowProps {
  title: string;
  cells: CompareCell[];
  bestLabel?: string;
  note?: string;
}

/** One measure, with a cell per location. The best cell is tinted and named. */
export function CompareRow({ title, cells, bestLabel, note }: CompareRowProps): ReactElement {
  return (
    <Card role="group" aria-label={title} className="gap-1.5 p-1.5">
      <Text variant="label" role="heading" className="px-2 pt-1.5">
        {title}
      </Text>
      <View className="flex-row gap-1">
        {cells.map(({ locationLabel, content, isBest }, index) => (
          <View
            key={index}
            accessible
            accessibilityHint={locationLabel}
            className={twJoin(
              'flex-1 gap-0.5 rounded-xl p-2',
              isBest ? 'bg-successSoft' : 'bg-transparent',
            )}
          >
            {content}
            {isBest && (
              <Text variant="label" className="font-bold text-success">
                {bestLabel}
              </Text>
            )}
          </View>
        ))}
      </View>
      {note && (
        <Text variant="caption" className="px-2 pb-1.5">
          {note}
        </Text>
      )}
    </Card>
  );
}
