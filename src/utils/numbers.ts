export const MINUS_SIGN = '−';
const MAX_DECIMAL_COUNT = 4;

/** Rounds `value` and groups its digits the Indian way: 1,23,45,678. */
export function formatInteger(value: number): string {
  const rounded = Math.round(value);
  const digits = String(Math.abs(rounded)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return rounded < 0 ? MINUS_SIGN + digits : digits;
}

export function roundToSignificantDigits(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/** Formats a modelled count with two significant digits, to avoid false precision. */
export function formatEstimate(value: number): string {
  return formatInteger(roundToSignificantDigits(value, 2));
}

/** Formats `share`, between 0 and 1, as a whole percentage. */
export function formatPercent(share: number): string {
  return `${formatInteger(share * 100)}%`;
}

/** Formats `value` with its decimals, so that a sum can be checked: 1,234.5. */
export function formatDecimal(value: number): string {
  const rounded = Number(value.toFixed(MAX_DECIMAL_COUNT));
  const [whole, fraction] = String(Math.abs(rounded)).split('.');
  const digits = formatInteger(Number(whole)) + (fraction ? `.${fraction}` : '');
  return rounded < 0 ? MINUS_SIGN + digits : digits;
}

export function formatExactPercent(share: number): string {
  return `${formatDecimal(share * 100)}%`;
}
