import { formatInteger, roundToSignificantDigits } from '@/utils/numbers';

/** Three digits let a reader reproduce a product to within about 1%. */
const WORKING_DIGITS = 3;

export function formatFactor(factor: number): string {
  return `×\u00a0${factor.toFixed(2)}`;
}

export function formatPeople(people: number): string {
  return formatInteger(roundToSignificantDigits(people, WORKING_DIGITS));
}

export function formatRate(share: number): string {
  return `${roundToSignificantDigits(share * 100, WORKING_DIGITS)}%`;
}
