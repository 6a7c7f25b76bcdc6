import type { Feature, FeatureCollection, GeoJsonProperties, Position } from 'geojson';
import range from 'lodash/range';

import type { Colors } from '@/constants/colors';
import {
  createProjection,
  type LatLng,
  METRES_PER_DEGREE,
  type Offset,
} from '@/domain/geo/distance';

import { type Camera, toLatLng, toWorldPoint } from '../camera';
import { getHeatOpacity, HEAT_CELL_FILL_SHARE } from '../layers';
import type { MapCircle, MapDot, MapHeat } from '../types';

const CIRCLE_VERTEX_COUNT = 96;
/** Mercator metres in a point at zoom level 0, where the world is 512 points wide. */
const ZOOM_0_RESOLUTION = (360 * METRES_PER_DEGREE) / 512;

export const toPosition = ({ lat, lng }: LatLng): Position => [lng, lat];

export const fromPosition = ([lng, lat]: Position): LatLng => ({ lat, lng });

export const toZoomLevel = (resolution: number): number =>
  Math.log2(ZOOM_0_RESOLUTION / resolution);

export function toCameraStop(camera: Camera): { centerCoordinate: Position; zoomLevel: number } {
  return {
    centerCoordinate: toPosition(toLatLng(camera)),
    zoomLevel: toZoomLevel(camera.resolution),
  };
}

export function toCamera({ center, zoom }: { center: Position; zoom: number }): Camera {
  return { ...toWorldPoint(fromPosition(center)), resolution: ZOOM_0_RESOLUTION / 2 ** zoom };
}

const toCollection = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

function buildPolygon(centre: LatLng, vertices: Offset[], properties: GeoJsonProperties): Feature {
  const ring = [...vertices, vertices[0]].map(createProjection(centre).toLatLng).map(toPosition);
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

/** A circle layer's radius is in points, so a circle in metres is drawn as a polygon. */
export function buildCircleFeatures(
  circles: readonly MapCircle[],
  colors: Colors,
): FeatureCollection {
  const angles = range(CIRCLE_VERTEX_COUNT).map(
    (index) => (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT,
  );
  return toCollection(
    circles.map((circle) =>
      buildPolygon(
        circle,
        angles.map((angle) => ({
          x: circle.radiusM * Math.cos(angle),
          y: circle.radiusM * Math.sin(angle),
        })),
        { color: colors[circle.color] },
      ),
    ),
  );
}

export function buildHeatFeatures(heat: MapHeat | undefined): FeatureCollection {
  if (!heat) return toCollection([]);
  const half = (heat.cellSizeM * HEAT_CELL_FILL_SHARE) / 2;
  const corners = [
    { x: -half, y: -half },
    { x: half, y: -half },
    { x: half, y: half },
    { x: -half, y: half },
  ];
  return toCollection(
    heat.cells.map((cell) =>
      buildPolygon(cell, corners, { opacity: getHeatOpacity(cell.weight, heat.isDimmed) }),
    ),
  );
}

export function buildDotFeatures(dots: readonly MapDot[], colors: Colors): FeatureCollection {
  return toCollection(
    dots.map((dot) => ({
      type: 'Feature',
      properties: { color: colors[dot.color] },
      geometry: { type: 'Point', coordinates: toPosition(dot) },
    })),
  );
}
