import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';

import { type Sector, SECTOR_BY_CATEGORY } from './sectors';
import type { Category, Competitor } from './types';

interface CompetitorGroup {
  competitors: Competitor[];
  /** Over the shops that have a rating; null when none has. */
  averageRating: number | null;
}

export interface CategorySummary extends CompetitorGroup {
  category: Category;
}

export interface SectorSummary extends CompetitorGroup {
  sector: Sector;
  categories: CategorySummary[];
}

const getSector = ({ category }: Competitor): Sector => SECTOR_BY_CATEGORY[category];

function summariseGroup(competitors: Competitor[]): CompetitorGroup {
  const rated = competitors.filter(({ rating }) => rating !== null);
  return { competitors, averageRating: rated.length > 0 ? meanBy(rated, 'rating') : null };
}

function summariseCategories(competitors: Competitor[]): CategorySummary[] {
  const summaries = Object.values(groupBy(competitors, 'category')).map((group) => ({
    category: group[0].category,
    ...summariseGroup(group),
  }));
  return sortBy(summaries, [(summary) => -summary.competitors.length, 'category']);
}

/** Groups `competitors` by sector, then category, largest first, with the sector `other` last. */
export function summariseCompetitors(competitors: readonly Competitor[]): SectorSummary[] {
  const summaries = Object.values(groupBy(competitors, getSector)).map((group) => ({
    sector: getSector(group[0]),
    categories: summariseCategories(group),
    ...summariseGroup(group),
  }));
  return sortBy(summaries, [
    (summary) => summary.sector === 'other',
    (summary) => -summary.competitors.length,
    'sector',
  ]);
}
