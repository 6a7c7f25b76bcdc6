import type { CashFlowMonth } from './types';

/** `top` and `height` are shares of the chart's height, measured from its top. */
interface CashBar {
  month: number;
  isNegative: boolean;
  top: number;
  height: number;
}

interface CashChartLayout {
  /** The zero line, as a share of the chart's height from its top. */
  baseline: number;
  bars: CashBar[];
}

/** Lays out cumulative cash as bars on one linear scale that includes zero. */
export function layoutCashChart(monthly: readonly CashFlowMonth[]): CashChartLayout {
  const amounts = monthly.map(({ cash }) => cash);
  const highest = Math.max(0, ...amounts);
  const span = Math.max(1, highest - Math.min(0, ...amounts));
  return {
    baseline: highest / span,
    bars: monthly.map(({ month, cash }) => ({
      month,
      isNegative: cash < 0,
      top: (highest - Math.max(0, cash)) / span,
      height: Math.abs(cash) / span,
    })),
  };
}
