/**
 * Every source stays mounted, empty or not, because layers stack in the order that they are added.
 * Each is memoised, because a ShapeSource serialises its shape on every render.
 */
import { CircleLayer, FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import { useColors } from '@/hooks/useTheme';

import {
  CIRCLE_FILL_OPACITY,
  DOT_HALO_WIDTH,
  getDistinctWalkingRing,
  getDotRadius,
  getSelectedDot,
  MAX_DOT_RADIUS,
  RADIUS_LINE_WIDTH,
  SELECTED_DOT,
  WALKING_RING_DASHES,
} from '../layers';
import type { AreaMapProps } from '../types';
import { buildCircleFeatures, buildDotFeatures, buildHeatFeatures } from './geoJson';

/** Lighter than on the grid, so that the streets show through. */
const RADIUS_FILL_OPACITY = 0.25;
const HEAT_OPACITY_FACTOR = 0.85;
const STREET_ZOOM_LEVEL = 17;
const AREA_ZOOM_LEVEL = 14;

const RadiusSource = memo(function RadiusSource({
  radiusCircle,
}: Pick<AreaMapProps, 'radiusCircle'>): ReactElement {
  const colors = useColors();
  const shape = buildCircleFeatures(
    radiusCircle ? [{ ...radiusCircle, color: 'ink' }] : [],
    colors,
  );
  return (
    <ShapeSource id="radius" shape={shape}>
      <FillLayer
        id="radius-fill"
        style={{ fillColor: colors.card, fillOpacity: RADIUS_FILL_OPACITY }}
      />
      <LineLayer
        id="radius-line"
        style={{ lineColor: ['get', 'color'], lineWidth: RADIUS_LINE_WIDTH }}
      />
    </ShapeSource>
  );
});

const HeatSource = memo(function HeatSource({ heat }: Pick<AreaMapProps, 'heat'>): ReactElement {
  const colors = useColors();
  return (
    <ShapeSource id="heat" shape={buildHeatFeatures(heat)}>
      <FillLayer
        id="heat-fill"
        style={{
          fillColor: colors.accent,
          fillOpacity: ['*', ['get', 'opacity'], HEAT_OPACITY_FACTOR],
        }}
      />
    </ShapeSource>
  );
});

const CirclesSource = memo(function CirclesSource({
  circles = [],
}: Pick<AreaMapProps, 'circles'>): ReactElement {
  return (
    <ShapeSource id="circles" shape={buildCircleFeatures(circles, useColors())}>
      <FillLayer
        id="circles-fill"
        style={{ fillColor: ['get', 'color'], fillOpacity: CIRCLE_FILL_OPACITY }}
      />
      <LineLayer id="circles-line" style={{ lineColor: ['get', 'color'] }} />
    </ShapeSource>
  );
});

const WalkingRingSource = memo(function WalkingRingSource({
  walkingRing,
}: Pick<AreaMapProps, 'walkingRing'>): ReactElement {
  const shape = buildCircleFeatures(
    walkingRing ? [{ ...walkingRing, color: 'muted' }] : [],
    useColors(),
  );
  return (
    <ShapeSource id="walking-ring" shape={shape}>
      <LineLayer
        id="walking-ring-line"
        style={{ lineColor: ['get', 'color'], lineDasharray: WALKING_RING_DASHES }}
      />
    </ShapeSource>
  );
});

const DotsSource = memo(function DotsSource({
  dots = [],
}: Pick<AreaMapProps, 'dots'>): ReactElement {
  const colors = useColors();
  return (
    <ShapeSource id="dots" shape={buildDotFeatures(dots, colors)}>
      <CircleLayer
        id="dots-circle"
        style={{
          circleColor: ['get', 'color'],
          circleRadius: [
            'interpolate',
            ['linear'],
            ['zoom'],
            AREA_ZOOM_LEVEL,
            getDotRadius(dots.length),
            STREET_ZOOM_LEVEL,
            MAX_DOT_RADIUS,
          ],
          circleStrokeColor: colors.card,
          circleStrokeWidth: DOT_HALO_WIDTH,
        }}
      />
    </ShapeSource>
  );
});

export function MapboxLayers(props: AreaMapProps): ReactElement {
  const colors = useColors();
  const selectedDot = getSelectedDot(props);
  return (
    <>
      <RadiusSource radiusCircle={props.radiusCircle} />
      <HeatSource heat={props.heat} />
      <CirclesSource circles={props.circles} />
      <WalkingRingSource walkingRing={getDistinctWalkingRing(props)} />
      <DotsSource dots={props.dots} />
      <ShapeSource
        id="selected-dot"
        shape={buildDotFeatures(selectedDot ? [selectedDot] : [], colors)}
      >
        <CircleLayer
          id="selected-dot-circle"
          style={{
            circleColor: ['get', 'color'],
            circleRadius: SELECTED_DOT.radius,
            circleStrokeColor: colors.ink,
            circleStrokeWidth: SELECTED_DOT.ringWidth,
          }}
        />
      </ShapeSource>
    </>
  );
}
