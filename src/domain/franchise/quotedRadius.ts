import { METRES_PER_FOOT, type UnitSystem } from '@/domain/geo/units';
import { type ParseError, parseNumber } from '@/domain/money/parseNumber';

import { SWEEP_RADIUS_M } from './territory';

/** A smaller number is more likely kilometres typed without their unit. */
export const MIN_QUOTED_RADIUS_M = 50;

export type RadiusError = ParseError | 'tooSmall' | 'tooLarge';

type RadiusResult = { radiusM: number; error?: never } | { radiusM?: never; error: RadiusError };

export const METRES_PER_UNIT: Record<UnitSystem, number> = { metres: 1, feet: METRES_PER_FOOT };

const METRES_BY_SUFFIX: readonly [RegExp, number][] = [
  [/(kms?|kilomet(re|er)s?)\.?$/i, 1000],
  [/(m|mtrs?|met(re|er)s?)\.?$/i, 1],
  [/(ft|feet)\.?$/i, METRES_PER_FOOT],
];

/** Parses a radius in the user's units, unless the text ends with a unit of its own: "1.5 km". */
export function parseQuotedRadius(text: string, unitSystem: UnitSystem): RadiusResult {
  const length = text.trim();
  const [suffix, metresPerUnit] = METRES_BY_SUFFIX.find(([pattern]) => pattern.test(length)) ?? [
    /$/,
    METRES_PER_UNIT[unitSystem],
  ];
  const { value, error } = parseNumber(length.replace(suffix, ''));
  if (error) return { error };
  const radiusM = value * metresPerUnit;
  if (radiusM < MIN_QUOTED_RADIUS_M) return { error: 'tooSmall' };
  return radiusM > SWEEP_RADIUS_M ? { error: 'tooLarge' } : { radiusM };
}
