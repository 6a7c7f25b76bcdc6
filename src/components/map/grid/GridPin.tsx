import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LatLng } from '@/domain/geo/distance';

import { type Camera, fromScreenPoint, type Point, toLatLng, toWorldPoint } from '../camera';
import { PIN_SIZE, PinSymbol } from '../MapSymbols';
import { Anchored } from './Anchored';

interface GridPinProps {
  liveCamera: SharedValue<Camera>;
  position: LatLng;
  onMove?: (position: LatLng) => void;
}

export function GridPin({ liveCamera, position, onMove }: GridPinProps): ReactElement {
  const draggedPoint = useSharedValue<Point | null>(null);
  const { x, y } = toWorldPoint(position);

  // The pin stays where it was dropped until the new position arrives.
  useEffect(() => draggedPoint.set(null), [draggedPoint, x, y]);

  function handleDrop(point: Point): void {
    onMove?.(toLatLng(point));
  }

  const drag = usePanGesture({
    testID: 'map-pin-drag',
    enabled: onMove !== undefined,
    minDistance: 0,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const start = { x, y, resolution: liveCamera.get().resolution };
      draggedPoint.set(fromScreenPoint(start, { x: translationX, y: translationY }));
    },
    onDeactivate: () => {
      'worklet';
      const point = draggedPoint.get();
      if (point) scheduleOnRN(handleDrop, point);
    },
  });

  return (
    <Anchored
      liveCamera={liveCamera}
      position={position}
      draggedPoint={draggedPoint}
      size={PIN_SIZE}
      anchor="bottom"
      isTouchable={onMove !== undefined}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <PinSymbol />
        </View>
      </GestureDetector>
    </Anchored>
  );
}
