import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';

import { CATALOGUE, IDEA_IDS } from '@/domain/ideas/catalogue';
import { t } from '@/services/i18n';
import { formatPercent } from '@/utils/numbers';

import { getAuc } from './auc';
import { PIN_SHIFT_M, type SiteOutcome } from './outcomes';
import { isFitSite } from './sites';
import { printTable } from './table';

const MIN_SITES_FOR_AUC = 10;
const MIN_SITES_FOR_ROW = 100;
const MIN_KEPT_IDEA_COUNT = 2;

const IDEA_IDS_BY_CATEGORY = groupBy(IDEA_IDS, (id) => CATALOGUE[id].category);

/** Returns the AUC of each category with enough sites. */
function getCategoryAucs(outcomes: SiteOutcome[], measure: 'demand' | 'peopleDemand'): number[] {
  const sites = outcomes.map(({ category, ideas }) => {
    // Dividing by the site's mean asks which trade suits the site, not how busy the site is.
    const siteMean = meanBy(IDEA_IDS, (id) => ideas[id][measure]) || 1;
    return { category, ideas, siteMean };
  });
  return Object.entries(IDEA_IDS_BY_CATEGORY).flatMap(([category, ids]) => {
    const [positives, negatives] = partition(sites, (site) => site.category === category).map(
      (group) =>
        group.map(({ ideas, siteMean }) => meanBy(ids, (id) => ideas[id][measure]) / siteMean),
    );
    return positives.length < MIN_SITES_FOR_AUC ? [] : [getAuc(positives, negatives)];
  });
}

function describeCommonestFirstIdea(outcomes: SiteOutcome[]): string {
  const counts = countBy(outcomes, ({ topIds }) => topIds[0]);
  const firstIds = IDEA_IDS.filter((id) => id in counts).sort((a, b) => counts[b] - counts[a]);
  const share = formatPercent(counts[firstIds[0]] / outcomes.length);
  return `${share}, ${t(`ideaNames.${firstIds[0]}`)}, of ${firstIds.length} ideas`;
}

function buildRow(
  name: string,
  outcomes: SiteOutcome[],
  keptCounts: Map<SiteOutcome, number>,
): (string | number)[] {
  const aucs = getCategoryAucs(outcomes, 'demand');
  const kept = outcomes.flatMap((outcome) => keptCounts.get(outcome) ?? []);
  return [
    name,
    outcomes.length,
    aucs.length,
    mean(aucs).toFixed(3),
    mean(getCategoryAucs(outcomes, 'peopleDemand')).toFixed(3),
    describeCommonestFirstIdea(outcomes),
    `${formatPercent(meanBy(kept, (count) => Number(count >= MIN_KEPT_IDEA_COUNT)))} of ${kept.length}`,
  ];
}

export function printRankingReport(
  outcomes: SiteOutcome[],
  keptCounts: Map<SiteOutcome, number>,
): void {
  const [fitted, heldOut] = partition(outcomes, isFitSite);
  const nameRegions = (group: SiteOutcome[], role: string): [string, SiteOutcome[]][] =>
    Object.entries(groupBy(group, ({ region }) => `${region} (${role})`)).sort(
      (a, b) => b[1].length - a[1].length,
    );
  const samples: [string, SiteOutcome[]][] = [
    ...nameRegions(heldOut, 'held out'),
    ...nameRegions(fitted, 'fitted'),
    ['All held out', heldOut],
    ['All', outcomes],
  ];
  printTable(
    'Ranking',
    [
      'Extract',
      'Sites',
      'Categories',
      'Mean AUC',
      'People alone',
      'Commonest first idea',
      `Stable over ${PIN_SHIFT_M} m`,
    ],
    samples
      .filter(([, sample]) => sample.length >= MIN_SITES_FOR_ROW)
      .map(([name, sample]) => buildRow(name, sample, keptCounts)),
  );
}
