import meanBy from 'lodash/meanBy';
import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';

/** Returns the chance that a random positive scores above a random negative; a tie counts half. */
export function getAuc(positives: number[], negatives: number[]): number {
  const sorted = [...negatives].sort((a, b) => a - b);
  const getRank = (score: number): number =>
    (sortedIndex(sorted, score) + sortedLastIndex(sorted, score)) / 2;
  return meanBy(positives, getRank) / sorted.length;
}
