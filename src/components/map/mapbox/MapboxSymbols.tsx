import { MarkerView, PointAnnotation } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { useIsDark } from '@/hooks/useTheme';

import { getRadiusLabelPosition } from '../layers';
import { MarkerSymbol, PinSymbol, RadiusLabel } from '../MapSymbols';
import type { AreaMapProps } from '../types';
import { fromPosition, toPosition } from './geoJson';

const BOTTOM_ANCHOR = { x: 0.5, y: 1 };

export function MapboxSymbols({
  pin,
  onPinMove,
  radiusCircle,
  markers = [],
  selectedMarkerRank,
  onMarkerPress,
}: AreaMapProps): ReactElement {
  const isDark = useIsDark();
  return (
    <>
      {radiusCircle && (
        <MarkerView
          allowOverlap
          pointerEvents="none"
          coordinate={toPosition(getRadiusLabelPosition(radiusCircle, markers))}
        >
          <RadiusLabel radiusM={radiusCircle.radiusM} />
        </MarkerView>
      )}
      {pin && (
        // An annotation is drawn to a bitmap once, so a new theme needs a new annotation.
        <PointAnnotation
          key={String(isDark)}
          id="pin"
          coordinate={toPosition(pin)}
          anchor={BOTTOM_ANCHOR}
          draggable={onPinMove !== undefined}
          onDragEnd={({ geometry }) => onPinMove?.(fromPosition(geometry.coordinates))}
        >
          <PinSymbol />
        </PointAnnotation>
      )}
      {markers.map((marker) => {
        const isSelected = marker.rank === selectedMarkerRank;
        return (
          <MarkerView
            key={marker.rank}
            allowOverlap
            isSelected={isSelected}
            coordinate={toPosition(marker)}
            anchor={BOTTOM_ANCHOR}
          >
            <MarkerSymbol marker={marker} isSelected={isSelected} onPress={onMarkerPress} />
          </MarkerView>
        );
      })}
    </>
  );
}
