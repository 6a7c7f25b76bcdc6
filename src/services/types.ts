import type { ComponentType } from 'react';

import type { TileMap } from '@/components/map/types';

import type { Billing } from './billing';
import type { LocationService } from './location';
import type { PdfExporter } from './pdf';

/** What an entry point passes to `registerApp`. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  location: LocationService;
  pdf: PdfExporter;
  /** The map renderer with tiles; null leaves only the grid. */
  TileMap: TileMap | null;
  /** Extra controls at the end of Settings. */
  SettingsFooter?: ComponentType;
}
