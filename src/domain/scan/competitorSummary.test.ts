import { buildCompetitor, buildCompetitors } from '@/testing/scanBuilders';

import { summariseCompetitors } from './competitorSummary';

test('sectors and their categories are ordered by size, with other shops last', () => {
  const summaries = summariseCompetitors([
    ...buildCompetitors(9, { category: 'other' }),
    ...buildCompetitors(4, { category: 'pharmacy' }),
    ...buildCompetitors(2, { category: 'cafe' }),
    ...buildCompetitors(3, { category: 'restaurant' }),
  ]);

  expect(summaries.map(({ sector, competitors }) => [sector, competitors.length])).toEqual([
    ['food', 5],
    ['health', 4],
    ['other', 9],
  ]);
  expect(summaries[0].categories.map(({ category }) => category)).toEqual(['restaurant', 'cafe']);
});

test('the average rating leaves out unrated shops', () => {
  const [summary] = summariseCompetitors([4, null, 3].map((rating) => buildCompetitor({ rating })));

  expect(summary.averageRating).toBe(3.5);
});

test('a sector without ratings has no average', () => {
  expect(summariseCompetitors([buildCompetitor()])[0].averageRating).toBeNull();
});
