/** The views that both renderers place on the map. */
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useColors } from '@/hooks/useTheme';

import type { MapMarker } from './types';

/** The touch target of a pin or marker, whose tip is at the bottom centre. */
export const PIN_SIZE = { width: 44, height: 44 };
export const RADIUS_LABEL_SIZE = { width: 72, height: 22 };

const POINTER_STYLE = {
  marginTop: -1,
  borderTopWidth: 8,
  borderLeftWidth: 5,
  borderRightWidth: 5,
  borderLeftColor: 'transparent',
  borderRightColor: 'transparent',
};

function PinShape({ color, children }: PropsWithChildren<{ color: string }>): ReactElement {
  return (
    <View collapsable={false} className="items-center justify-end" style={PIN_SIZE}>
      <View
        className="h-8 w-8 items-center justify-center rounded-full border-[2.5px] border-card"
        style={{ backgroundColor: color }}
      >
        {children}
      </View>
      <View style={[POINTER_STYLE, { borderTopColor: color }]} />
    </View>
  );
}

export function PinSymbol(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.pin')} collapsable={false}>
      <PinShape color={useColors().ink}>
        <View className="h-2.5 w-2.5 rounded-full bg-card" />
      </PinShape>
    </View>
  );
}

interface MarkerSymbolProps {
  marker: MapMarker;
  isSelected: boolean;
  onPress?: (rank: number) => void;
}

export function MarkerSymbol({ marker, isSelected, onPress }: MarkerSymbolProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={marker.label}
      aria-selected={isSelected}
      disabled={!onPress}
      onPress={() => onPress?.(marker.rank)}
      className="active:opacity-70"
    >
      <PinShape color={isSelected ? colors.accent : colors.ink}>
        <Text
          variant="label"
          allowFontScaling={false}
          className="font-bold"
          style={{ color: isSelected ? colors.onThumb : colors.onInk }}
        >
          {marker.rank}
        </Text>
      </PinShape>
    </Pressable>
  );
}

export function RadiusLabel({ radiusM }: { radiusM: number }): ReactElement {
  const formatDistance = useFormatDistance();
  return (
    <View collapsable={false} className="items-center" style={RADIUS_LABEL_SIZE}>
      <View className="h-full justify-center rounded-full bg-ink px-2.5">
        <Text allowFontScaling={false} className="font-bold text-[11px] leading-[15px] text-onInk">
          {formatDistance(radiusM)}
        </Text>
      </View>
    </View>
  );
}
