import {
  Camera as MapboxCamera,
  type MapState,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useIsDark } from '@/hooks/useTheme';

import {
  type Camera,
  CAMERA_ANIMATION_MS,
  fromScreenPoint,
  getMetresPerPoint,
  getPaddedCentre,
  isDistantCamera,
  MAX_RESOLUTION,
  MIN_RESOLUTION,
  NO_PADDING,
  toLatLng,
  zoomCamera,
} from '../camera';
import { handleMapPress } from '../layers';
import { CONTROL_SIZES, MapControls } from '../MapControls';
import type { TileMap, TileMapProps } from '../types';
import { useFocusFit } from '../useFocusFit';
import { useMapSize } from '../useMapSize';
import { fromPosition, toCamera, toCameraStop, toZoomLevel } from './geoJson';
import { MapboxLayers } from './MapboxLayers';
import { MapboxSymbols } from './MapboxSymbols';
import { fetchMapStyle } from './mapStyle';
import { useLoadMonitor } from './useLoadMonitor';

const LOGO_LEFT = 14;
const ATTRIBUTION_LEFT = 104;

function MapboxMap({
  accessToken,
  onLoadError,
  ...props
}: TileMapProps & { accessToken: string }): ReactElement {
  const { label, padding = NO_PADDING, isInteractive = true } = props;
  const isDark = useIsDark();
  const [size, handleLayout] = useMapSize();
  const loadHandlers = useLoadMonitor(onLoadError);
  const cameraRef = useRef<ComponentRef<typeof MapboxCamera>>(null);
  /** Where the camera rests, or is heading; null before the first fit. */
  const [camera, setCamera] = useState<Camera | null>(null);
  const style = useQuery({
    queryKey: ['mapStyle', isDark],
    queryFn: ({ signal }) => fetchMapStyle(accessToken, isDark, signal),
    staleTime: Infinity,
  });
  const hasStyleFailed = style.isError && !style.isFetching;

  useEffect(() => {
    if (hasStyleFailed) onLoadError();
  }, [hasStyleFailed, onLoadError]);

  function moveCamera(target: Camera): void {
    const isAnimated = camera && size && !isDistantCamera(camera, target, size);
    setCamera(target);
    cameraRef.current?.setCamera({
      ...toCameraStop(target),
      animationMode: 'easeTo',
      animationDuration: isAnimated ? CAMERA_ANIMATION_MS : 0,
    });
  }

  const markUserMove = useFocusFit(props, size, moveCamera);

  function zoomBy(factor: number): void {
    markUserMove();
    if (camera) moveCamera(zoomCamera(camera, factor, getPaddedCentre(padding)));
  }

  function handleIdle({ properties }: MapState): void {
    const idleCamera = toCamera(properties);
    setCamera(idleCamera);
    props.onCameraIdle?.(toLatLng(fromScreenPoint(idleCamera, getPaddedCentre(padding))));
  }

  const ornamentBottom = padding.bottom + CONTROL_SIZES.legend.height;
  return (
    <View
      testID="tile-map"
      onLayout={handleLayout}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      className="flex-1 overflow-hidden bg-mapGround"
    >
      {camera && style.data && (
        <MapView
          {...loadHandlers}
          aria-label={label}
          style={{ flex: 1 }}
          styleJSON={style.data}
          projection="mercator"
          // A SurfaceView ignores rounded corners and screen transitions.
          surfaceView={false}
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          logoPosition={{ bottom: ornamentBottom, left: LOGO_LEFT }}
          attributionPosition={{ bottom: ornamentBottom, left: ATTRIBUTION_LEFT }}
          onPress={({ geometry }) =>
            handleMapPress(props, fromPosition(geometry.coordinates), getMetresPerPoint(camera))
          }
          onCameraChanged={({ gestures }) => gestures.isGestureActive && markUserMove()}
          onMapIdle={handleIdle}
        >
          <MapboxCamera
            ref={cameraRef}
            defaultSettings={toCameraStop(camera)}
            minZoomLevel={toZoomLevel(MAX_RESOLUTION)}
            maxZoomLevel={toZoomLevel(MIN_RESOLUTION)}
          />
          <MapboxLayers {...props} />
          <MapboxSymbols {...props} />
        </MapView>
      )}
      <MapControls
        padding={padding}
        metresPerPoint={camera && getMetresPerPoint(camera)}
        onZoom={isInteractive ? zoomBy : undefined}
        accessory={props.accessory}
      />
    </View>
  );
}

export function createMapboxMap(accessToken: string): TileMap {
  void setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return function MapboxTileMap(props) {
    return <MapboxMap accessToken={accessToken} {...props} />;
  };
}
