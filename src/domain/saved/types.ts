import type { LatLng } from '@/domain/geo/distance';
import type { IdeaId } from '@/domain/ideas/catalogue';
import type { RadiusM } from '@/domain/scan/types';

/** What a list shows of a scan without reading its body. */
export interface ScanSummary extends LatLng {
  scanId: string;
  radiusM: RadiusM;
  address: string;
  scannedAt: string;
  isSample: boolean;
  /** Null where the location has no real demand. */
  bestIdea: { id: IdeaId; score: number } | null;
  /** `HEAT_GRID_SIZE`² digits, row by row from the north-west, from 0 to `MAX_HEAT_LEVEL`. */
  heatGrid: string;
}

export interface SavedLocation {
  id: string;
  scanId: string;
  label: string;
  note: string;
  savedAt: string;
}

export type LocationDetails = Pick<SavedLocation, 'label' | 'note'>;

export interface ScanEntry {
  summary: ScanSummary;
  /** Null for a recent scan that the user has not saved. */
  savedLocation: SavedLocation | null;
}
