import upperFirst from 'lodash/upperFirst';

import type {
  DemandDriver,
  Idea,
  Level,
  NeighbourCount,
  NeighbourKind,
  ReasonClause,
} from '@/domain/ideas/types';
import { SECTOR_BY_CATEGORY } from '@/domain/scan/sectors';
import type { Category } from '@/domain/scan/types';
import { t } from '@/services/i18n';

import { roundToSignificantDigits } from './numbers';

const PEOPLE_SIGNIFICANT_DIGITS = 2;

function isCategory(kind: NeighbourKind): kind is Category {
  return Object.hasOwn(SECTOR_BY_CATEGORY, kind);
}

function getNoun(kind: NeighbourKind, count: number): string {
  return isCategory(kind)
    ? t(`categories.${kind}.noun`, { count })
    : t(`reasons.places.${kind}`, { count });
}

/** Describes a count of shops or places: "3 clinics", "1 print shop". */
export function describeCount({ kind, count }: NeighbourCount): string {
  return t('reasons.counted', { count, noun: getNoun(kind, count) });
}

function roundPeople(people: number): number {
  return roundToSignificantDigits(people, PEOPLE_SIGNIFICANT_DIGITS);
}

function describeDemand(driver: DemandDriver, level: Level): string {
  const strength = level === 'high' ? 'high' : 'usual';
  switch (driver.type) {
    case 'residents':
      return t(`reasons.demand.residents.${level}`, { people: roundPeople(driver.residentCount) });
    case 'spending':
      return t(`reasons.demand.spending.${strength}`, {
        people: roundPeople(driver.residentCount),
      });
    case 'shortfall': {
      const group = t(`reasons.groups.${driver.group}`);
      return driver.people === 0
        ? t('reasons.demand.noGroup', { group })
        : t(`reasons.demand.${driver.isSevere ? 'severeShortfall' : 'shortfall'}`, {
            group,
            people: roundPeople(driver.people),
          });
    }
    case 'poorNeighbours':
      return t('reasons.demand.poorNeighbours', { count: driver.shopCount });
    case 'landmark':
      return t(`reasons.demand.landmark.${strength}`, {
        name: driver.name,
        people: roundPeople(driver.people),
      });
    case 'crowd':
      return t(`reasons.demand.crowd.${strength}`, {
        places: describeCount(driver.source),
        people: roundPeople(driver.people),
      });
    case 'places':
    case 'neighbours': {
      const [first, second] = driver.counts.map(describeCount);
      return t(`reasons.demand.${driver.type}.${strength}`, {
        places: second ? t('reasons.pair', { first, second }) : first,
      });
    }
  }
}

function describeClause(clause: ReasonClause, category: Category): string {
  switch (clause.factor) {
    case 'demand':
      return describeDemand(clause.driver, clause.level);
    case 'gap':
      return t(`reasons.gap.${clause.level}`, {
        count: clause.competitorCount,
        noun: getNoun(category, clause.competitorCount),
        expected: Math.round(clause.expectedCount),
      });
    case 'weakness':
      return t(`reasons.weakness.${clause.level}`, {
        count: clause.ratedCount,
        rating: clause.averageRating.toFixed(1),
      });
    case 'budgetFit':
      return t(`reasons.budgetFit.${clause.level}`);
  }
}

function describeUnknown({ category, hasEvidence, working }: Idea): string {
  if (!hasEvidence.demand) return t('reasons.unknown.demand');
  return working.confidence.cause === 'fewBusinesses'
    ? t('reasons.unknown.fewBusinesses')
    : t('reasons.unknown.rareCategory', { noun: getNoun(category, 0) });
}

/** Words an idea's reason. With one factor to name, a second sentence says what is unknown. */
export function describeReason(idea: Idea): string {
  const { reason, category } = idea;
  if (reason.length === 0) return t('reasons.unknown.everything');

  const [first, second] = reason.map((clause) => describeClause(clause, category));
  if (reason.length === 1) {
    return `${upperFirst(t('reasons.sentence.single', { first }))} ${describeUnknown(idea)}`;
  }
  const levels = reason.map(({ level }) => level);
  const isContrast = levels.includes('high') && levels.includes('low');
  return upperFirst(t(`reasons.sentence.${isContrast ? 'but' : 'and'}`, { first, second }));
}
