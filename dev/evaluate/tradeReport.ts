import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';

import {
  CATALOGUE,
  getMaxWalkIns,
  getTypicalWalkIns,
  IDEA_IDS,
  type IdeaId,
} from '@/domain/ideas/catalogue';
import { getMedian } from '@/domain/ideas/median';
import { t } from '@/services/i18n';
import { formatMoney } from '@/utils/format';
import { formatInteger, formatPercent } from '@/utils/numbers';

import type { IdeaOutcome, SiteOutcome } from './outcomes';
import { isFitSite } from './sites';
import { printTable } from './table';

const MIN_SITES_FOR_MEDIAN = 20;
const NO_VALUE = '–';

/** Returns NaN where `outcomes` are too few for a median. */
function getSiteMedian(outcomes: SiteOutcome[], id: IdeaId, key: keyof IdeaOutcome): number {
  return outcomes.length < MIN_SITES_FOR_MEDIAN
    ? NaN
    : getMedian(outcomes.map(({ ideas }) => ideas[id][key]));
}

function formatMedian(value: number, format: (value: number) => string): string {
  return Number.isNaN(value) ? NO_VALUE : format(value);
}

function describeTypicalShare(ownSites: (id: IdeaId) => SiteOutcome[]): string {
  const checks = IDEA_IDS.flatMap((id) => {
    const median = getSiteMedian(ownSites(id), id, 'walkIns');
    const { min, max } = getTypicalWalkIns(CATALOGUE[id]);
    return Number.isNaN(median) ? [] : [median >= min && median <= max];
  });
  return `${checks.filter(Boolean).length} of ${checks.length}`;
}

export function printWalkInReport(outcomes: SiteOutcome[]): void {
  const getOwnSites = (id: IdeaId): SiteOutcome[] =>
    outcomes.filter(({ category }) => category === CATALOGUE[id].category);
  const getHeldOutSites = (id: IdeaId): SiteOutcome[] =>
    getOwnSites(id).filter((site) => !isFitSite(site));
  const getHighest = (id: IdeaId): number =>
    maxBy(outcomes, ({ ideas }) => ideas[id].walkInsMax)?.ideas[id].walkInsMax ?? 0;

  printTable(
    'Walk-ins a day',
    [
      'Idea',
      'Real sites',
      'Median',
      'Held-out median',
      'Typical',
      'Highest at any site',
      'Ceiling',
    ],
    IDEA_IDS.map((id) => {
      const { min, max } = getTypicalWalkIns(CATALOGUE[id]);
      return [
        t(`ideaNames.${id}`),
        getOwnSites(id).length,
        formatMedian(getSiteMedian(getOwnSites(id), id, 'walkIns'), formatInteger),
        formatMedian(getSiteMedian(getHeldOutSites(id), id, 'walkIns'), formatInteger),
        `${formatInteger(min)}–${formatInteger(max)}`,
        getHighest(id),
        getMaxWalkIns(CATALOGUE[id]),
      ];
    }),
  );
  const overCeilingCount = IDEA_IDS.filter(
    (id) => getHighest(id) > getMaxWalkIns(CATALOGUE[id]),
  ).length;
  console.log(
    `\nIdeas with a typical median: ${describeTypicalShare(getOwnSites)}, ` +
      `and ${describeTypicalShare(getHeldOutSites)} on held-out sites. ` +
      `Ideas above their ceiling at any site: ${overCeilingCount}.`,
  );
}

function formatPayback(month: number): string {
  return Number.isFinite(month) ? formatInteger(month) : 'Never';
}

export function printMoneyReport(outcomes: SiteOutcome[]): void {
  const nonMetro = outcomes.filter(({ areaTier }) => areaTier !== 'metro');
  printTable(
    'Default money plan, medians over all shop sites',
    [
      'Idea',
      'Revenue a month',
      'Profit a month',
      'Rent share',
      'Payback month',
      'Sites in profit',
      'Profit outside metros',
    ],
    IDEA_IDS.map((id) => [
      t(`ideaNames.${id}`),
      formatMedian(getSiteMedian(outcomes, id, 'revenue'), formatMoney),
      formatMedian(getSiteMedian(outcomes, id, 'profit'), formatMoney),
      formatMedian(getSiteMedian(outcomes, id, 'rentShare'), formatPercent),
      formatMedian(getSiteMedian(outcomes, id, 'paybackMonth'), formatPayback),
      formatPercent(meanBy(outcomes, ({ ideas }) => Number(ideas[id].profit > 0))),
      formatMedian(getSiteMedian(nonMetro, id, 'profit'), formatMoney),
    ]),
  );
}
