import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaMapProps, MapCircle, MapDot } from '@/components/map/types';
import { isProtectedBy, SWEEP_RADIUS_M, type Territory } from '@/domain/franchise/territory';
import type { Outlet } from '@/domain/franchise/types';
import type { ScanResult } from '@/domain/scan/types';

const MIN_CLOSE_UP_RADIUS_M = 1000;

export interface SweepMap {
  map: AreaMapProps;
  /** The protected circles, for other maps of the brand. */
  circles: MapCircle[];
  isCloseUp: boolean;
  /** Frames the pin and `outlet` with its circle; null frames the whole sweep. */
  showOutlet: (outlet: Outlet | null) => void;
}

export function useSweepMap(scan: ScanResult, { outlets, radiusM }: Territory): SweepMap {
  const { t } = useTranslation();
  const [shownOutlet, showOutlet] = useState<Outlet | null>(null);
  const { dots, circles } = useMemo(() => {
    const outletDots = outlets.map((outlet): MapDot => {
      const { placeId, lat, lng } = outlet;
      return { id: placeId, lat, lng, color: isProtectedBy(outlet, radiusM) ? 'red' : 'violet' };
    });
    return {
      dots: outletDots,
      circles: radiusM === null ? [] : outletDots.map((dot) => ({ ...dot, radiusM })),
    };
  }, [outlets, radiusM]);

  const sweepCircle = { lat: scan.lat, lng: scan.lng, radiusM: SWEEP_RADIUS_M };
  const closeUp = shownOutlet && {
    lat: (scan.lat + shownOutlet.lat) / 2,
    lng: (scan.lng + shownOutlet.lng) / 2,
    radiusM: Math.max(
      MIN_CLOSE_UP_RADIUS_M,
      shownOutlet.distanceM / 2 + (radiusM ?? MIN_CLOSE_UP_RADIUS_M / 2),
    ),
  };
  return {
    circles,
    isCloseUp: closeUp !== null,
    showOutlet,
    map: {
      label: t('franchise.territory.mapLabel'),
      focus: closeUp ?? sweepCircle,
      pin: scan,
      radiusCircle: sweepCircle,
      circles,
      dots,
      selectedDotId: shownOutlet?.placeId,
      onDotPress: (id) => showOutlet(outlets.find(({ placeId }) => placeId === id) ?? shownOutlet),
      areaNames: scan.localities,
    },
  };
}
