import { MINUTES_PER_DAY } from '@/constants/time';
import {
  FEET_PER_MILE,
  METRES_PER_UNIT,
  SQUARE_METRES_PER_SQUARE_FOOT,
  type UnitSystem,
} from '@/domain/geo/units';
import type { OpeningHours } from '@/domain/scan/types';
import { t } from '@/services/i18n';

import { formatDecimal, formatInteger, MINUS_SIGN, roundToSignificantDigits } from './numbers';

const LAKH = 100_000;
const CRORE = 100 * LAKH;

interface ScaledAmount {
  digits: string;
  unit: 'lakh' | 'crore' | null;
}

function scaleAmount(magnitude: number): ScaledAmount {
  const rounded = roundToSignificantDigits(magnitude, 3);
  if (rounded < LAKH) return { digits: formatInteger(rounded), unit: null };
  const lakhCount = Number((magnitude / LAKH).toFixed(magnitude < 10 * LAKH ? 1 : 0));
  if (lakhCount * LAKH < CRORE) return { digits: String(lakhCount), unit: 'lakh' };
  return { digits: String(Number((magnitude / CRORE).toFixed(1))), unit: 'crore' };
}

function appendUnit(amount: string, unit: ScaledAmount['unit']): string {
  return unit ? t(`units.${unit}`, { amount }) : amount;
}

function getRupeePrefix(amount: number): string {
  return Math.round(amount) < 0 ? `${MINUS_SIGN}₹` : '₹';
}

/** Formats an amount of 0 or more with its paise: ₹12.5. */
export function formatExactRupees(amount: number): string {
  return `₹${formatDecimal(amount)}`;
}

/** Formats an amount to the rupee: ₹1,23,456 or −₹4,500. */
export function formatRupees(amount: number): string {
  return getRupeePrefix(amount) + formatInteger(Math.abs(amount));
}

/** Formats an estimated amount, rounded: ₹45,000, ₹2.5 lakh or ₹1.2 crore. */
export function formatMoney(amount: number): string {
  const { digits, unit } = scaleAmount(Math.abs(amount));
  return getRupeePrefix(amount) + appendUnit(digits, unit);
}

/** Formats an estimated range: ₹1–3.3 lakh, ₹90,000 to ₹3.3 lakh, or −₹4,500 to ₹12,000. */
export function formatMoneyRange(min: number, max: number): string {
  if (formatMoney(min) === formatMoney(max)) return formatMoney(min);
  const low = scaleAmount(Math.abs(min));
  const high = scaleAmount(Math.abs(max));
  if (min < 0 || low.unit !== high.unit) {
    return t('units.range', { min: formatMoney(min), max: formatMoney(max) });
  }
  return `₹${appendUnit(`${low.digits}–${high.digits}`, high.unit)}`;
}

export function formatDistance(distanceM: number, unitSystem: UnitSystem): string {
  const isMetric = unitSystem === 'metres';
  const length = distanceM / METRES_PER_UNIT[unitSystem];
  const roundedLength = Math.round(length / 10) * 10;
  const largeUnitLength = isMetric ? 1000 : FEET_PER_MILE;
  if (roundedLength < largeUnitLength) {
    return t(`units.${unitSystem}`, { value: formatInteger(roundedLength) });
  }
  const value = Number((length / largeUnitLength).toFixed(1));
  return t(isMetric ? 'units.kilometres' : 'units.miles', { value });
}

/** Formats a length inside a shop, to one decimal: 3.5 m or 11.5 ft. */
export function formatLength(lengthM: number, unitSystem: UnitSystem): string {
  const value = Number((lengthM / METRES_PER_UNIT[unitSystem]).toFixed(1));
  return t(`units.${unitSystem}`, { value });
}

export function formatArea(areaM2: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'feet') {
    return t('units.squareFeet', { value: formatInteger(areaM2 / SQUARE_METRES_PER_SQUARE_FOOT) });
  }
  const value = areaM2 < 100 ? Number(areaM2.toFixed(1)) : formatInteger(areaM2);
  return t('units.squareMetres', { value });
}

/** Formats `minutes` after midnight, which may fall on the next day: 9 am, 10:30 pm. */
function formatClockTime(minutes: number): string {
  const hour = Math.floor((minutes % MINUTES_PER_DAY) / 60);
  const minute = minutes % 60;
  const time = `${hour % 12 || 12}${minute ? `:${String(minute).padStart(2, '0')}` : ''}`;
  return t(hour < 12 ? 'units.am' : 'units.pm', { time });
}

export function formatHours({ opensAt, closesAt }: OpeningHours): string {
  if (closesAt - opensAt >= MINUTES_PER_DAY) return t('units.allDay');
  return `${formatClockTime(opensAt)} – ${formatClockTime(closesAt)}`;
}

/** A date without a time parses as UTC midnight, so it is printed in UTC to keep its day. */
function formatIsoDate(isoDate: string, options: Intl.DateTimeFormatOptions): string {
  const timeZone = isoDate.includes('T') ? undefined : 'UTC';
  return new Date(isoDate).toLocaleDateString('en-IN', { ...options, timeZone });
}

/** Formats an ISO date or timestamp: 11 Jan 2027. */
export function formatDate(isoDate: string): string {
  return formatIsoDate(isoDate, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Formats an ISO date or timestamp: November 2026. */
export function formatMonth(isoDate: string): string {
  return formatIsoDate(isoDate, { month: 'long', year: 'numeric' });
}
