import type { Range } from '@/domain/range';

export const BUDGET_BANDS = [
  'under1Lakh',
  '1To5Lakh',
  '5To10Lakh',
  '10To25Lakh',
  'over25Lakh',
] as const;

export type BudgetBand = (typeof BUDGET_BANDS)[number];

/** Rupees; `min` is inclusive and `max` exclusive. */
const BUDGET_BAND_LIMITS: Record<BudgetBand, Range> = {
  under1Lakh: { min: 0, max: 100_000 },
  '1To5Lakh': { min: 100_000, max: 500_000 },
  '5To10Lakh': { min: 500_000, max: 1_000_000 },
  '10To25Lakh': { min: 1_000_000, max: 2_500_000 },
  over25Lakh: { min: 2_500_000, max: Infinity },
};

export function isInBudgetBand(setupMin: number, band: BudgetBand): boolean {
  const { min, max } = BUDGET_BAND_LIMITS[band];
  return setupMin >= min && setupMin < max;
}

/** Returns the percentage of `setupMax` that the band's upper limit covers; 100 with no band. */
export function getBudgetFit(setupMax: number, band: BudgetBand | null): number {
  return band === null ? 100 : 100 * Math.min(1, BUDGET_BAND_LIMITS[band].max / setupMax);
}
