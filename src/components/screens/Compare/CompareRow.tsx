import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ComparedLocation } from '@/domain/compare/comparison';

interface CompareGroupProps extends PropsWithChildren {
  title: string;
  note?: string;
}

/** The card that holds the rows of one measure. */
export function CompareGroup({ title, note, children }: CompareGroupProps): ReactElement {
  return (
    <Card role="group" aria-label={title} className="gap-1.5 p-1.5">
      <Text variant="label" role="heading" className="px-2 pt-1.5">
        {title}
      </Text>
      {children}
      {note && (
        <Text variant="caption" className="px-2 pb-1.5">
          {note}
        </Text>
      )}
    </Card>
  );
}

interface CompareRowProps {
  locations: ComparedLocation[];
  /** The name of each location, which screen readers announce with its value. */
  labels: string[];
  renderCell: (location: ComparedLocation) => ReactNode;
  best?: { flags: boolean[]; label: string };
}

/** A cell per location. The best cell is tinted and named. */
export function CompareRow({ locations, labels, renderCell, best }: CompareRowProps): ReactElement {
  return (
    <View className="flex-row gap-1">
      {locations.map((location, index) => (
        <View
          key={location.scan.id}
          accessible
          accessibilityHint={labels[index]}
          className={twJoin(
            'flex-1 gap-0.5 rounded-xl p-2',
            best?.flags[index] ? 'bg-successSoft' : 'bg-transparent',
          )}
        >
          {renderCell(location)}
          {best?.flags[index] && (
            <Text variant="label" className="font-bold text-success">
              {best.label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
