import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getDirection, getDistanceM, type LatLng } from '@/domain/geo/distance';

import { useFormatDistance } from './useFormatDistance';

const MAX_AT_PIN_DISTANCE_M = 15;

/** Returns a function that says where `to` lies from the pin `from`: "480 m north". */
export function useFormatBearing(): (from: LatLng, to: LatLng) => string {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  return useCallback(
    (from, to) => {
      const distanceM = getDistanceM(from, to);
      if (distanceM < MAX_AT_PIN_DISTANCE_M) return t('map.atPin');
      return t('map.bearing', {
        distance: formatDistance(distanceM),
        direction: t(`common.directions.${getDirection(from, to)}`),
      });
    },
    [t, formatDistance],
  );
}
