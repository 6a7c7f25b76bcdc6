import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { MAX_SPOT_COUNT } from '@/domain/spots/findBestSpots';

import type { SpotSelection } from './useSpotSelection';

export function SpotPicker({ selection }: { selection: SpotSelection }): ReactElement {
  const { t } = useTranslation();
  const { spots, selectedSpot, selectRank } = selection;
  return (
    <View role="radiogroup" aria-label={t('spots.picker')} className="flex-row gap-2">
      {range(1, MAX_SPOT_COUNT + 1).map((rank) => (
        <View key={rank} className="flex-1">
          {rank <= spots.length && (
            <Chip
              label={String(rank)}
              isSelected={rank === selectedSpot?.rank}
              onPress={() => selectRank(rank)}
            />
          )}
        </View>
      ))}
    </View>
  );
}
