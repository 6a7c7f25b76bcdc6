import { parseNumber, type ParseResult } from '@/domain/text/parseNumber';

import { FEET_PER_MILE, METRES_PER_FOOT, METRES_PER_UNIT, type UnitSystem } from './units';

const INCHES_PER_FOOT = 12;
const FEET_AND_INCHES =
  /^(.+?)\s*(?:['’′]|ft\.?|feet)\s*([^\s.].*?)\s*(?:["”″]|''|in|inch|inches)?$/i;

/** Each unit that may follow a number, with its length in metres. */
const UNIT_SUFFIXES: [RegExp, number][] = [
  [/(kms?|kilomet(re|er)s?)\.?$/i, 1000],
  [/(m|mtrs?|met(re|er)s?)\.?$/i, 1],
  [/(['’′]|ft|feet|foot)\.?$/i, METRES_PER_FOOT],
  [/(mi|miles?)\.?$/i, FEET_PER_MILE * METRES_PER_FOOT],
];

function parseFeetAndInches(feetText: string, inchesText: string): ParseResult {
  const feet = parseNumber(feetText);
  const inches = parseNumber(inchesText);
  if (feet.error || inches.error || inches.value < 0) return { error: 'notANumber' };
  return { value: (feet.value + inches.value / INCHES_PER_FOOT) * METRES_PER_FOOT };
}

/** Parses a length to metres. A typed unit, as in "12 ft", `10'6"` or "1 km", beats `unitSystem`. */
export function parseLength(text: string, unitSystem: UnitSystem): ParseResult {
  const trimmed = text.trim();
  const [, feetText, inchesText] = FEET_AND_INCHES.exec(trimmed) ?? [];
  if (inchesText) return parseFeetAndInches(feetText, inchesText);

  const [suffix, unitM] = UNIT_SUFFIXES.find(([pattern]) => pattern.test(trimmed)) ?? [
    '',
    METRES_PER_UNIT[unitSystem],
  ];
  const result = parseNumber(trimmed.replace(suffix, ''));
  return result.error ? result : { value: result.value * unitM };
}
