import { getAuc } from './auc';

describe('getAuc', () => {
  it.each([
    ['separated scores', [3, 10], [1, 2], 1],
    ['reversed scores', [1, 2], [10, 3], 0],
    ['equal scores', [1, 1], [1, 1, 1], 0.5],
    ['one inverted pair of four', [2, 4], [3, 1], 0.75],
  ])('measures %s', (_name, positives, negatives, expected) => {
    expect(getAuc(positives, negatives)).toBe(expected);
  });
});
