import { MONTHS_PER_YEAR } from '@/constants/time';
import { MAX_PAYBACK_MONTHS } from '@/domain/franchise/rankBrands';
import type { FranchiseBrand } from '@/domain/franchise/types';
import { t } from '@/services/i18n';

export const MAX_PAYBACK_YEARS = MAX_PAYBACK_MONTHS / MONTHS_PER_YEAR;

export function formatPayback(paybackMonth: number | null): string {
  if (paybackMonth === null) return t('franchise.payback.never');
  return paybackMonth > MAX_PAYBACK_MONTHS
    ? t('franchise.payback.overLimit', { years: MAX_PAYBACK_YEARS })
    : t('franchise.payback.months', { count: paybackMonth });
}

export function formatClaimedPayback({
  paybackMonthsMin: min,
  paybackMonthsMax: max,
}: FranchiseBrand): string {
  if (min === null || max === null) return t('franchise.payback.noClaim');
  return min === max
    ? t('franchise.payback.months', { count: min })
    : t('franchise.payback.claimRange', { min, max });
}
