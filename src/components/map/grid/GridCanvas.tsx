import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type Camera, type Point, type Size, toScreenPoint } from '../camera';
import { type CanvasLayers, getCanvas, getContentBounds } from './canvas';
import { GridShapes } from './GridShapes';

interface WorldFrameProps extends PropsWithChildren {
  liveCamera: SharedValue<Camera>;
  origin: Point;
}

/** A view in which one point is one Mercator metre and the centre is `origin`. */
function WorldFrame({ liveCamera, origin, children }: WorldFrameProps): ReactElement {
  const style = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const { x, y } = toScreenPoint(camera, origin);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 1 / camera.resolution }] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

interface GridCanvasProps {
  layers: CanvasLayers;
  liveCamera: SharedValue<Camera>;
  drawnCamera: Camera;
  size: Size;
}

/**
 * Places the shapes in the world. The UI thread moves the outer frame and React positions the
 * drawing inside it, so a redraw during a gesture never makes the map jump.
 */
export function GridCanvas({
  layers,
  liveCamera,
  drawnCamera,
  size,
}: GridCanvasProps): ReactElement | null {
  const content = useMemo(() => getContentBounds(layers), [layers]);
  const canvas = content && getCanvas(content, drawnCamera, size);
  if (!canvas) return null;

  // Transforms are single precision, so offsets are kept small by measuring from the content.
  const origin = { x: content.left, y: content.top };
  const { width, height, resolution } = canvas;
  return (
    <WorldFrame key={`${origin.x},${origin.y}`} liveCamera={liveCamera} origin={origin}>
      <View
        style={{
          position: 'absolute',
          left: (size.width - width) / 2,
          top: (size.height - height) / 2,
          width,
          height,
          transform: [
            { translateX: canvas.left + (width * resolution) / 2 - origin.x },
            { translateY: canvas.top + (height * resolution) / 2 - origin.y },
            { scale: resolution },
          ],
        }}
      >
        <GridShapes layers={layers} {...canvas} />
      </View>
    </WorldFrame>
  );
}
