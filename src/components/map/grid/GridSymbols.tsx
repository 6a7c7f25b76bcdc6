import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useTheme';

import type { Camera } from '../camera';
import { getRadiusLabelPosition, getSelectedDot, SELECTED_DOT, SELECTED_DOT_SIZE } from '../layers';
import { MarkerSymbol, PIN_SIZE, RADIUS_LABEL_SIZE, RadiusLabel } from '../MapSymbols';
import type { AreaMapProps, MapAreaName } from '../types';
import { Anchored } from './Anchored';
import { getNameSize } from './areaNames';
import { GridPin } from './GridPin';

interface GridSymbolsProps {
  map: AreaMapProps;
  visibleAreaNames: MapAreaName[];
  liveCamera: SharedValue<Camera>;
}

/** Everything on the grid that keeps its size when the map is zoomed. */
export function GridSymbols({ map, visibleAreaNames, liveCamera }: GridSymbolsProps): ReactElement {
  const colors = useColors();
  const { pin, radiusCircle, markers, selectedMarkerRank } = map;
  const selectedDot = getSelectedDot(map);
  const markersBackToFront = sortBy(markers, [
    ({ rank }) => rank === selectedMarkerRank,
    ({ rank }) => -rank,
  ]);
  return (
    <>
      {visibleAreaNames.map((areaName) => (
        <Anchored
          key={areaName.id}
          liveCamera={liveCamera}
          position={areaName}
          size={getNameSize(areaName.name)}
        >
          <Text
            aria-hidden
            variant="label"
            numberOfLines={1}
            allowFontScaling={false}
            className="text-center text-[11px] leading-[16px]"
          >
            {areaName.name}
          </Text>
        </Anchored>
      ))}
      {radiusCircle && (
        <Anchored
          liveCamera={liveCamera}
          position={getRadiusLabelPosition(radiusCircle, markers)}
          size={RADIUS_LABEL_SIZE}
        >
          <RadiusLabel radiusM={radiusCircle.radiusM} />
        </Anchored>
      )}
      {pin && <GridPin liveCamera={liveCamera} position={pin} onMove={map.onPinMove} />}
      {selectedDot && (
        <Anchored liveCamera={liveCamera} position={selectedDot} size={SELECTED_DOT_SIZE}>
          <View
            className="flex-1 rounded-full border-ink"
            style={{
              backgroundColor: colors[selectedDot.color],
              borderWidth: SELECTED_DOT.ringWidth,
            }}
          />
        </Anchored>
      )}
      {markersBackToFront.map((marker) => (
        <Anchored
          key={marker.rank}
          liveCamera={liveCamera}
          position={marker}
          size={PIN_SIZE}
          anchor="bottom"
          isTouchable={map.onMarkerPress !== undefined}
        >
          <MarkerSymbol
            marker={marker}
            isSelected={marker.rank === selectedMarkerRank}
            onPress={map.onMarkerPress}
          />
        </Anchored>
      ))}
    </>
  );
}
