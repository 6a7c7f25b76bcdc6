import { useCallback } from 'react';

import { useSettingsStore } from '@/stores/useSettingsStore';
import { formatDistance } from '@/utils/format';

/** Returns a function that formats metres in the user's units. */
export function useFormatDistance(): (distanceM: number) => string {
  const unitSystem = useSettingsStore((state) => state.unitSystem);
  return useCallback((distanceM) => formatDistance(distanceM, unitSystem), [unitSystem]);
}
