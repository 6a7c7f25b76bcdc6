import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useTheme';

import type { SpotSelection } from './useSpotSelection';

/** Says what the map's dots are. Renders nothing when there are none. */
export function CompetitorLegend({ selection }: { selection: SpotSelection }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const dot = selection.map.dots?.at(0);
  if (!dot) return null;
  return (
    <View
      pointerEvents="none"
      className="flex-row items-center gap-1.5 self-start rounded-full border border-line bg-card px-2.5 py-1"
    >
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[dot.color] }} />
      <Text variant="label" className="text-[11.5px] text-body">
        {t('spots.legend')}
      </Text>
    </View>
  );
}
