import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import {
  CIRCLE_FILL_OPACITY,
  DOT_HALO_WIDTH,
  RADIUS_LINE_WIDTH,
  WALKING_RING_DASHES,
} from '../layers';
import type { Canvas, CanvasLayers } from './canvas';
import { buildCirclePath, buildCirclePaths, buildDotPaths, buildHeatPaths } from './paths';

const RADIUS_FILL_OPACITY = 0.6;

/** Draws the circles, heat cells and dots. The canvas is spread so that `memo` compares values. */
export const GridShapes = memo(function GridShapes({
  layers,
  ...canvas
}: Canvas & { layers: CanvasLayers }): ReactElement {
  const colors = useColors();
  const { radiusCircle, walkingRing, circles = [], heat, dots = [] } = layers;
  const radiusPath = radiusCircle && buildCirclePath(canvas, radiusCircle);
  const dotPaths = buildDotPaths(canvas, dots);
  return (
    <Svg testID="map-shapes" width={canvas.width} height={canvas.height} fill="none">
      {radiusPath && <Path d={radiusPath} fill={colors.card} fillOpacity={RADIUS_FILL_OPACITY} />}
      {heat &&
        buildHeatPaths(canvas, heat).map(({ opacity, path }) => (
          <Path key={opacity} d={path} fill={colors.accent} fillOpacity={opacity} />
        ))}
      {buildCirclePaths(canvas, circles).map(({ color, path }) => (
        <Path
          key={color}
          d={path}
          fill={colors[color]}
          fillOpacity={CIRCLE_FILL_OPACITY}
          stroke={colors[color]}
        />
      ))}
      {radiusPath && <Path d={radiusPath} stroke={colors.ink} strokeWidth={RADIUS_LINE_WIDTH} />}
      {walkingRing && (
        <Path
          d={buildCirclePath(canvas, walkingRing)}
          stroke={colors.muted}
          strokeDasharray={WALKING_RING_DASHES}
        />
      )}
      {dotPaths.paths.map(({ color, path }) => (
        <Fragment key={color}>
          <Path
            d={path}
            stroke={colors.card}
            strokeWidth={2 * (dotPaths.radius + DOT_HALO_WIDTH)}
            strokeLinecap="round"
          />
          <Path
            d={path}
            stroke={colors[color]}
            strokeWidth={2 * dotPaths.radius}
            strokeLinecap="round"
          />
        </Fragment>
      ))}
    </Svg>
  );
});
