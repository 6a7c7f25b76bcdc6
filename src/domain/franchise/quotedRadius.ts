import { parseLength } from '@/domain/geo/parseLength';
import type { UnitSystem } from '@/domain/geo/units';
import type { ParseError } from '@/domain/text/parseNumber';

import { SWEEP_RADIUS_M } from './territory';

/** A smaller number is more likely kilometres typed without their unit. */
export const MIN_QUOTED_RADIUS_M = 50;

export type RadiusError = ParseError | 'tooSmall' | 'tooLarge';

type RadiusResult = { radiusM: number; error?: never } | { radiusM?: never; error: RadiusError };

export function parseQuotedRadius(text: string, unitSystem: UnitSystem): RadiusResult {
  const { value: radiusM, error } = parseLength(text, unitSystem);
  if (error) return { error };
  // Rounding accepts the minimum as it is printed in feet.
  if (Math.round(radiusM) < MIN_QUOTED_RADIUS_M) return { error: 'tooSmall' };
  return radiusM > SWEEP_RADIUS_M ? { error: 'tooLarge' } : { radiusM };
}
