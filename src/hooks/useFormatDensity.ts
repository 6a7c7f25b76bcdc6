import { useTranslation } from 'react-i18next';

import { FEET_PER_MILE, METRES_PER_FOOT } from '@/domain/geo/units';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { formatEstimate } from '@/utils/numbers';

const KM2_PER_SQUARE_MILE = ((FEET_PER_MILE * METRES_PER_FOOT) / 1000) ** 2;

/** Returns a function that formats people per km² in the user's units. */
export function useFormatDensity(): (densityPerKm2: number) => string {
  const { t } = useTranslation();
  const isMetric = useSettingsStore((state) => state.unitSystem === 'metres');
  return (densityPerKm2) =>
    isMetric
      ? t('report.people.density', { density: formatEstimate(densityPerKm2) })
      : t('report.people.densityPerSquareMile', {
          density: formatEstimate(densityPerKm2 * KM2_PER_SQUARE_MILE),
        });
}
