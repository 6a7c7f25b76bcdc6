import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getMetresPerPoint, NO_PADDING } from '../camera';
import { getDistinctWalkingRing } from '../layers';
import { MapControls } from '../MapControls';
import type { AreaMapProps } from '../types';
import { useMapSize } from '../useMapSize';
import { placeAreaNames } from './areaNames';
import { GridCanvas } from './GridCanvas';
import { GridGround } from './GridGround';
import { GridSymbols } from './GridSymbols';
import { useGridCamera } from './useGridCamera';

/** The renderer that needs no tiles: a plain grid under the same layers as the tile map. */
export function GridMap(props: AreaMapProps): ReactElement {
  const {
    label,
    padding = NO_PADDING,
    isInteractive = true,
    radiusCircle,
    circles,
    heat,
    dots,
  } = props;
  const [size, handleLayout] = useMapSize();
  const { liveCamera, drawnCamera, gesture, zoomBy } = useGridCamera(props, size);
  const walkingRing = getDistinctWalkingRing(props);
  const layers = useMemo(
    () => ({ radiusCircle, walkingRing, circles, heat, dots }),
    [radiusCircle, walkingRing, circles, heat, dots],
  );
  const isReady = size !== null && drawnCamera !== null;

  return (
    <View
      testID="grid-map"
      onLayout={handleLayout}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      className="flex-1 overflow-hidden bg-mapGround"
    >
      {isReady && (
        <View pointerEvents="none" className="absolute inset-0">
          <GridGround liveCamera={liveCamera} size={size} />
          <GridCanvas
            layers={layers}
            liveCamera={liveCamera}
            drawnCamera={drawnCamera}
            size={size}
          />
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={{ flex: 1 }} />
      </GestureDetector>
      <View
        pointerEvents="box-none"
        className="absolute inset-0"
        style={{ opacity: isReady ? 1 : 0 }}
      >
        <GridSymbols
          map={props}
          visibleAreaNames={isReady ? placeAreaNames(props, drawnCamera, size) : []}
          liveCamera={liveCamera}
        />
      </View>
      <MapControls
        padding={padding}
        metresPerPoint={drawnCamera && getMetresPerPoint(drawnCamera)}
        onZoom={isInteractive ? zoomBy : undefined}
        accessory={props.accessory}
      />
    </View>
  );
}
