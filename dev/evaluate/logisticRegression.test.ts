import { fitLogisticRegression } from './logisticRegression';

// The odds are 1:4 where the feature is 0 and 1:1 where it is 1.
const feature = Float64Array.from({ length: 200 }, (_, row) => Number(row >= 100));
const problem = {
  features: [feature],
  strata: [feature.map(() => 1)],
  offsets: feature.map(() => 0),
  labels: feature.map((value, row) => Number(row % (value ? 2 : 5) === 0)),
  penalty: 0,
};

describe('fitLogisticRegression', () => {
  it('recovers the log odds ratio', () => {
    expect(fitLogisticRegression(problem)[0]).toBeCloseTo(Math.log(4), 2);
  });

  it('fits only what the offsets leave', () => {
    const offsets = feature.map((value) => value * Math.log(2));
    expect(fitLogisticRegression({ ...problem, offsets })[0]).toBeCloseTo(Math.log(2), 2);
  });

  it('shrinks the coefficient under a penalty', () => {
    expect(fitLogisticRegression({ ...problem, penalty: 50 })[0]).toBeLessThan(0.5);
  });

  it('holds a negative effect at 0', () => {
    expect(fitLogisticRegression({ ...problem, features: [feature.map((x) => 1 - x)] })).toEqual([
      0,
    ]);
  });
});
