import type { Landmark } from '@/domain/scan/landmarks';
import { t } from '@/services/i18n';

const TRANSIT_WORD_PATTERN = /\b(?:metro|station|junction|terminus|terminal|stand|stop|depot)\b/i;

/** Returns "Near Orion Mall". A stop that is named after its area also gets its kind. */
export function describeLandmark({ name, poiType }: Landmark): string {
  const isTransit =
    poiType === 'metro_station' ||
    poiType === 'rail_station' ||
    poiType === 'bus_station' ||
    poiType === 'bus_stop';
  return isTransit && !TRANSIT_WORD_PATTERN.test(name)
    ? t(`map.nearTransit.${poiType}`, { name })
    : t('map.near', { name });
}
