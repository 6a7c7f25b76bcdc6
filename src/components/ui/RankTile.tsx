import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Text } from './Text';

interface RankTileProps {
  rank: number;
  isSelected?: boolean;
}

/** The number of a map marker, leading its row in a list. */
export function RankTile({ rank, isSelected = false }: RankTileProps): ReactElement {
  return (
    <View
      className={twJoin(
        'h-10 w-10 items-center justify-center rounded-[10px]',
        isSelected ? 'bg-accent' : 'bg-soft',
      )}
    >
      <Text variant="cardTitle" className={isSelected ? 'text-onThumb' : undefined}>
        {rank}
      </Text>
    </View>
  );
}
