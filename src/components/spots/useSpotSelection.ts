import meanBy from 'lodash/meanBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toShopDot } from '@/components/map/shopDots';
import type { AreaMapProps, Circle, MapDot } from '@/components/map/types';
import { getDistanceM } from '@/domain/geo/distance';
import { getShopsWithBuffer } from '@/domain/scan/buffer';
import type { Category, ScanResult } from '@/domain/scan/types';
import type { SpotCandidate } from '@/domain/spots/findBestSpots';
import { WALKING_RADIUS_M } from '@/domain/spots/sites';

const MIN_FOCUS_RADIUS_M = 1000;

export interface SpotSelection {
  spots: SpotCandidate[];
  /** Undefined only when there are no spots. */
  selectedSpot: SpotCandidate | undefined;
  selectRank: (rank: number) => void;
  map: AreaMapProps;
}

function getCompetitorDots(scan: ScanResult, category: Category): MapDot[] {
  return getShopsWithBuffer(scan)
    .filter((shop) => shop.category === category)
    .map(toShopDot);
}

/** Frames the spots of a wide scan more closely, so that their markers do not pile up. */
function getFocus(scan: ScanResult, spots: SpotCandidate[]): Circle {
  if (spots.length === 0 || scan.radiusM <= MIN_FOCUS_RADIUS_M) return scan;
  const centre = { lat: meanBy(spots, 'lat'), lng: meanBy(spots, 'lng') };
  const reaches = spots.map((spot) => getDistanceM(centre, spot) + WALKING_RADIUS_M);
  const radiusM = Math.max(MIN_FOCUS_RADIUS_M, ...reaches);
  return radiusM < scan.radiusM ? { ...centre, radiusM } : scan;
}

/** Holds the selected spot, and builds the map that shows `spots` among the shops of `category`. */
export function useSpotSelection(
  scan: ScanResult,
  category: Category | undefined,
  spots: SpotCandidate[],
): SpotSelection {
  const { t } = useTranslation();
  const [selectedRank, selectRank] = useState(1);
  const selectedSpot = spots.find(({ rank }) => rank === selectedRank) ?? spots.at(0);
  const layers = useMemo(
    () => ({
      focus: getFocus(scan, spots),
      heat: { cells: scan.heatCells, cellSizeM: scan.heatCellSizeM, isDimmed: true },
      dots: category && getCompetitorDots(scan, category),
      markers: spots.map(({ lat, lng, rank, score }) => ({
        lat,
        lng,
        rank,
        label: t('spots.marker', { rank, score }),
      })),
    }),
    [scan, category, spots, t],
  );
  return {
    spots,
    selectedSpot,
    selectRank,
    map: {
      ...layers,
      label: t('spots.mapLabel'),
      radiusCircle: scan,
      walkingRing: selectedSpot && { ...selectedSpot, radiusM: WALKING_RADIUS_M },
      selectedMarkerRank: selectedSpot?.rank,
      onMarkerPress: selectRank,
    },
  };
}
