const SWEEP_COUNT = 20;

export interface Problem {
  /** One column per feature, with a row per example. */
  features: Float64Array[];
  /** One 0-or-1 column per stratum. Each gets a free intercept. */
  strata: Float64Array[];
  /** A known part of each example's log-odds. */
  offsets: Float64Array;
  labels: Float64Array;
  /** The L2 penalty on the feature coefficients. */
  penalty: number;
}

// Keeps the intercept finite in a stratum with no positive example.
const INTERCEPT_PENALTY = 0.01;
// Limits a Newton step, which overshoots far from the optimum.
const MAX_STEP = 1;

/** Subtracts the column's mean, which the intercepts absorb; coordinate descent converges faster. */
function centreColumn(column: Float64Array): Float64Array {
  const mean = column.reduce((sum, value) => sum + value, 0) / column.length;
  return column.map((value) => value - mean);
}

/** Returns the non-negative coefficients of a ridge logistic regression, by coordinate descent. */
export function fitLogisticRegression(problem: Problem): number[] {
  const { features, strata, offsets, labels, penalty } = problem;
  const logOdds = Float64Array.from(offsets);
  const terms = [
    ...strata.map((column) => ({ column, penalty: INTERCEPT_PENALTY, min: -Infinity, value: 0 })),
    ...features.map((column) => ({ column: centreColumn(column), penalty, min: 0, value: 0 })),
  ];

  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (const term of terms) {
      const { column } = term;
      let gradient = -term.penalty * term.value;
      let curvature = term.penalty;
      for (let row = 0; row < column.length; row++) {
        const probability = 1 / (1 + Math.exp(-logOdds[row]));
        gradient += column[row] * (labels[row] - probability);
        curvature += column[row] ** 2 * probability * (1 - probability);
      }
      const newtonStep = Math.max(-MAX_STEP, Math.min(MAX_STEP, gradient / curvature));
      const step = Math.max(term.min - term.value, newtonStep);
      if (step === 0) continue;
      term.value += step;
      for (let row = 0; row < column.length; row++) logOdds[row] += step * column[row];
    }
  }
  return terms.slice(strata.length).map(({ value }) => value);
}
