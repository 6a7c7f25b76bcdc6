import { normaliseText } from './normaliseText';

/** `ambiguous` text has two readings, as "1,5" (1.5 or 15) and "15.000" (15 or 15,000) do. */
export type ParseError = 'empty' | 'notANumber' | 'ambiguous';

export type ParseResult = { value: number; error?: never } | { value?: never; error: ParseError };

/** The power of ten that each word after an amount stands for, in NFKC form. */
const UNIT_EXPONENTS: readonly [RegExp, number][] = [
  [/^$/, 0],
  [/^(k|thousands?|haz+aa?r|hajaa?r|हज\u093c?ार)$/, 3],
  [/^(l|lakhs?|lacs?|लाख)$/, 5],
  [/^(cr|crores?|करोड\u093c?)$/, 7],
];

const CURRENCY = '(?:₹|rupees?|rs|inr|रुपये|रुपए|रु|रू)\\.?';
const CURRENCY_PREFIX = new RegExp(`^(-?) ?${CURRENCY} ?`);
const CURRENCY_SUFFIX = new RegExp(` ?(?:${CURRENCY})? ?(?:/[-=]?)?(?: ?only)?$`);

const NUMERAL = /^(-?) ?([\d, ]*)(?:\.(\d*))?$/;
const UNGROUPED_DIGITS = /^\d*$/;
const INDIAN_GROUPS = /^[1-9]\d?([, ]\d\d)*[, ]\d{3}$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}([, ]\d{3})+$/;
const DOT_AS_GROUP_SEPARATOR = /\.\d{3}$/;

function parseNumeral(numeral: string, exponent: number): ParseResult {
  const match = NUMERAL.exec(numeral);
  if (!match || !/\d/.test(numeral)) return { error: 'notANumber' };
  const [, sign, whole, fraction = ''] = match;
  if (![UNGROUPED_DIGITS, INDIAN_GROUPS, WESTERN_GROUPS].some((groups) => groups.test(whole))) {
    return { error: 'ambiguous' };
  }
  // Scaling in the literal keeps 1.1 lakh exact, which multiplying by 100,000 does not.
  const value = Number(`${sign}0${whole.replace(/\D/g, '')}.${fraction}e${exponent}`);
  // Adding 0 turns -0 into 0.
  return Number.isFinite(value) ? { value: value + 0 } : { error: 'notANumber' };
}

/** Parses a number without a unit, in any Indian script's digits: "12.5", "1,50,000", "१२". */
export function parseNumber(text: string): ParseResult {
  const numeral = normaliseText(text);
  return numeral === '' ? { error: 'empty' } : parseNumeral(numeral, 0);
}

/** Parses a percentage, with or without its sign, to a value where 100 is the whole. */
export function parsePercentage(text: string): ParseResult {
  return parseNumber(normaliseText(text).replace(/%$/, ''));
}

/** Parses rupees: what `parseNumber` accepts, and "₹ 15000", "Rs. 15000/-", "1.5 lakh", "15k". */
export function parseAmount(text: string): ParseResult {
  const amount = normaliseText(text).replace(CURRENCY_PREFIX, '$1').replace(CURRENCY_SUFFIX, '');
  if (amount === '') return { error: 'empty' };
  const [numeral] = amount.split(/[^-\d,. ]/);
  const unit = amount.slice(numeral.length).replace(/\.$/, '');
  const exponent = UNIT_EXPONENTS.find(([pattern]) => pattern.test(unit))?.[1];
  if (exponent === undefined) return { error: 'notANumber' };
  if (exponent === 0 && DOT_AS_GROUP_SEPARATOR.test(numeral)) return { error: 'ambiguous' };
  return parseNumeral(numeral.trim(), exponent);
}
