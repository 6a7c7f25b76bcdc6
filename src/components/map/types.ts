import type { ComponentType, ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import type { LatLng } from '@/domain/geo/distance';
import type { HeatCell } from '@/domain/scan/types';

export interface Circle extends LatLng {
  radiusM: number;
}

export interface MapCircle extends Circle {
  color: ColorName;
}

export interface MapDot extends LatLng {
  id: string;
  color: ColorName;
}

export interface MapMarker extends LatLng {
  /** The number drawn on the marker, unique within a map. */
  rank: number;
  /** The accessibility label. */
  label: string;
}

export interface MapAreaName extends LatLng {
  id: string;
  name: string;
}

export interface MapHeat {
  cells: readonly HeatCell[];
  cellSizeM: number;
  isDimmed?: boolean;
}

/** The heights of whatever covers the map's top and bottom edges. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** Layers are redrawn when the identity of their array changes, so memoise large arrays. */
export interface AreaMapProps {
  /** The accessibility label. */
  label: string;
  /** The camera fits this circle inside `padding`, and again whenever its values change. */
  focus: Circle;
  /** A new value fits the same `focus` again, after the user has moved the camera. */
  focusKey?: unknown;
  /** Called with the centre of the padded view when the camera comes to rest. */
  onCameraIdle?: (centre: LatLng) => void;
  padding?: MapPadding;
  /** A control for the bottom right corner, below the zoom buttons. */
  accessory?: ReactNode;
  /** False ignores touches and hides the zoom buttons, for a map inside a scroll view. */
  isInteractive?: boolean;
  pin?: LatLng;
  /** Makes the pin movable, by a drag or a tap on the map. */
  onPinMove?: (position: LatLng) => void;
  /** A solid circle, labelled with its radius. */
  radiusCircle?: Circle;
  /** A dashed circle; omitted where it coincides with `radiusCircle`. */
  walkingRing?: Circle;
  circles?: readonly MapCircle[];
  heat?: MapHeat;
  dots?: readonly MapDot[];
  selectedDotId?: string | null;
  /** Receives the id of the dot nearest to a tap, or null when no dot is near. */
  onDotPress?: (id: string | null) => void;
  markers?: readonly MapMarker[];
  selectedMarkerRank?: number | null;
  onMarkerPress?: (rank: number) => void;
  /** In order of priority. A renderer with tiles shows the base map's names instead. */
  areaNames?: readonly MapAreaName[];
}

export interface TileMapProps extends AreaMapProps {
  /** Called when the tiles cannot be loaded; `AreaMap` then shows the grid. */
  onLoadError: () => void;
}

export type TileMap = ComponentType<TileMapProps>;
