/** Wording that the Money Plan screen and the PDF share. */
import type { LoanScheme } from '@/domain/loans/tables';
import { states } from '@/locales/en/states';
import { t } from '@/services/i18n';

import { formatDate, formatMoney, formatRupees } from './format';
import { roundToSignificantDigits } from './numbers';

type StateCode = keyof typeof states;

function isStateCode(code: string): code is StateCode {
  return Object.hasOwn(states, code);
}

export const STATE_CODES = Object.keys(states).filter(isStateCode);

export function getStateName(stateCode: string): string {
  return isStateCode(stateCode) ? t(`loans.states.${stateCode}`) : stateCode;
}

/** Returns the official site without its protocol: mudra.org.in. */
export function formatSite({ officialSite }: LoanScheme): string {
  return officialSite.replace(/^https:\/\/(www\.)?/, '');
}

/** Writes a round limit in lakhs or crores, and any other to the rupee. */
function formatLimit(amount: number): string {
  const isRound = roundToSignificantDigits(amount, 2) === amount;
  return isRound ? formatMoney(amount) : formatRupees(amount);
}

export function describeBand({ minAmount, maxAmount }: LoanScheme): string {
  const band = { min: formatLimit(minAmount), max: formatLimit(maxAmount) };
  return minAmount === 0 ? t('loans.bandFromZero', band) : t('loans.band', band);
}

export function describeStatus({ status, asOf }: LoanScheme): string {
  return t('loans.statusAsOf', { status: t(`loans.statuses.${status}`), date: formatDate(asOf) });
}
