import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import type { Camera, Size } from '../camera';

const CELL_SIZE = 20;
const BLOCK_SIZE = 4 * CELL_SIZE;

function buildLinePath({ width, height }: Size, spacing: number): string {
  const columns = range(0, width, spacing).map((x) => `M${x} 0V${height}`);
  const rows = range(0, height, spacing).map((y) => `M0 ${y}H${width}`);
  return [...columns, ...rows].join('');
}

/** Returns an even number of blocks that covers `length` and one more block on each side. */
function getCoveringLength(length: number): number {
  return 2 * BLOCK_SIZE * (Math.ceil(length / 2 / BLOCK_SIZE) + 1);
}

interface GridGroundProps {
  liveCamera: SharedValue<Camera>;
  size: Size;
}

/** The endless grid: drawn once, then wrapped on the UI thread by whole blocks and zoom octaves. */
export const GridGround = memo(function GridGround({
  liveCamera,
  size,
}: GridGroundProps): ReactElement {
  const colors = useColors();
  const ground = { width: getCoveringLength(size.width), height: getCoveringLength(size.height) };
  const position = {
    left: (size.width - ground.width) / 2,
    top: (size.height - ground.height) / 2,
  };
  const style = useAnimatedStyle(() => {
    const { x, y, resolution } = liveCamera.get();
    const worldBlockSize = 2 ** Math.ceil(Math.log2(BLOCK_SIZE * resolution));
    return {
      transform: [
        { translateX: -(x % worldBlockSize) / resolution },
        { translateY: -(y % worldBlockSize) / resolution },
        { scale: worldBlockSize / resolution / BLOCK_SIZE },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, ground, position, style]}>
      <Svg {...ground} fill="none" stroke={colors.mapLine}>
        <Path d={buildLinePath(ground, CELL_SIZE)} strokeWidth={0.4} />
        <Path d={buildLinePath(ground, BLOCK_SIZE)} strokeWidth={0.9} />
      </Svg>
    </Animated.View>
  );
});
