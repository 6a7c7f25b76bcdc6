import type { PropsWithChildren, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { LatLng } from '@/domain/geo/distance';

import { type Camera, type Point, type Size, toScreenPoint, toWorldPoint } from '../camera';

interface AnchoredProps extends PropsWithChildren {
  liveCamera: SharedValue<Camera>;
  position: LatLng;
  size: Size;
  /** The part of the view that touches `position`. */
  anchor?: 'centre' | 'bottom';
  /** A world point that replaces `position` while it is not null. */
  draggedPoint?: SharedValue<Point | null>;
  isTouchable?: boolean;
}

/** Keeps a view of constant size over `position` as the camera moves. */
export function Anchored({
  liveCamera,
  position,
  size,
  anchor = 'centre',
  draggedPoint,
  isTouchable = false,
  children,
}: AnchoredProps): ReactElement {
  // Reanimated restarts a style whenever a captured value changes identity, so it captures numbers.
  const { x, y } = toWorldPoint(position);
  const transformStyle = useAnimatedStyle(() => {
    const offset = toScreenPoint(liveCamera.get(), draggedPoint?.get() ?? { x, y });
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  const layoutStyle: ViewStyle = {
    ...size,
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -size.width / 2,
    marginTop: anchor === 'bottom' ? -size.height : -size.height / 2,
  };
  return (
    <Animated.View
      pointerEvents={isTouchable ? 'auto' : 'none'}
      style={[layoutStyle, transformStyle]}
    >
      {children}
    </Animated.View>
  );
}
