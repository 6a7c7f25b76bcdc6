/** Fits `src/domain/ideas/fitted.json` on the extracts in `FIT_REGIONS`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { CATALOGUE, type GroupValues, type Trade } from '@/domain/ideas/catalogue';
import { type Catchment, measureCatchment } from '@/domain/ideas/catchment';
import { type LocalClosure, measureClosure } from '@/domain/ideas/closure';
import { getBuyingPeople } from '@/domain/ideas/demand';
import { getMedian } from '@/domain/ideas/median';
import { getNeighbourSignal, NEIGHBOUR_KINDS } from '@/domain/ideas/neighbours';
import type { FittedParameters, NeighbourValues } from '@/domain/ideas/parameters';
import { CATCHMENT_RADIUS_M, getWeightedCustomers } from '@/domain/ideas/people';
import { PLACE_CLASSES } from '@/domain/ideas/types';
import { CATEGORIES } from '@/domain/scan/sectors';
import type { Category } from '@/domain/scan/types';
import { roundToSignificantDigits } from '@/utils/numbers';

import { mapConcurrently, runWithApi, scanSite } from './api';
import { fitLogisticRegression } from './logisticRegression';
import { FIT_REGIONS, isFitSite, listSites, sampleByRegion, type Site } from './sites';
import { PROJECT_DIRECTORY } from '../scripts/lib/environment';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/domain/ideas/fitted.json');
const MAX_SITES_PER_REGION = 12_000;
/** Chosen by fitting on Bengaluru and testing on Delhi, and the reverse. */
const RIDGE_PENALTY = 150;
/** The fit sites are nearly all in two metros, and the catalogue describes a tier 2 shop. */
const TYPICAL_CROWD_SHARE = 0.8;
const MIN_EXPONENT = 0.02;

const TRADES = Object.values(CATALOGUE);

interface Example extends Site {
  catchment: Catchment;
  closure: LocalClosure;
  spendingIndex: number;
}

type Baseline = Omit<FittedParameters, 'neighbourExponents'>;

function fitTypicalPeople(examples: Example[]): GroupValues {
  const people = examples.map(({ catchment }) => catchment.people);
  const getTypical = (group: keyof GroupValues): number =>
    roundToSignificantDigits(TYPICAL_CROWD_SHARE * getMedian(people.map((each) => each[group])), 2);
  return {
    students: getTypical('students'),
    officeWorkers: getTypical('officeWorkers'),
    families: getTypical('families'),
    commuters: getTypical('commuters'),
  };
}

function fitUsualShares(examples: Example[]): NeighbourValues {
  // Weighting a region by the square root of its size gives the small cities a say.
  const regions = Object.values(groupBy(examples, 'region'));
  const getRegionWeight = ({ length }: Example[]): number => Math.sqrt(length);
  const shares: NeighbourValues = {};
  for (const category of CATEGORIES) {
    const getShare = (region: Example[]): number =>
      meanBy(region, (example) => Number(example.category === category));
    shares[category] =
      sumBy(regions, (region) => getRegionWeight(region) * getShare(region)) /
      sumBy(regions, getRegionWeight);
  }
  const shopsWeight = sumBy(examples, ({ catchment }) => catchment.allShops.weight);
  for (const kind of PLACE_CLASSES) {
    shares[kind] =
      sumBy(examples, ({ catchment }) => catchment.neighbours.get(kind)?.weight ?? 0) / shopsWeight;
  }
  return mapValues(shares, (share = 0) => roundToSignificantDigits(share, 3));
}

/** Returns the mean log lift that people and spending alone give `trades` at `example`. */
function getMeanLogLift(trades: Trade[], example: Example, typicalPeople: GroupValues): number {
  return meanBy(trades, (trade) => {
    const customers = Math.max(
      1,
      getWeightedCustomers(trade, getBuyingPeople(trade, example.catchment, 'weightedPeople')),
    );
    const populationLift = customers / getWeightedCustomers(trade, typicalPeople);
    return Math.log(populationLift * example.spendingIndex ** trade.spendingElasticity);
  });
}

/** Fits what the neighbours add to people and spending in telling the category's sites apart. */
function fitExponents(
  category: Category,
  examples: Example[],
  baseline: Baseline,
  siteLogLifts: number[],
): NeighbourValues {
  const { typicalPeople, usualShares } = baseline;
  const trades = TRADES.filter((trade) => trade.category === category);
  const kinds = NEIGHBOUR_KINDS.filter((kind) => kind !== category);
  const getColumn = (getValue: (example: Example, row: number) => number): Float64Array =>
    Float64Array.from(examples, getValue);
  const exponents = fitLogisticRegression({
    features: kinds.map((kind) =>
      getColumn(({ catchment }) =>
        getNeighbourSignal(catchment, category, kind, usualShares[kind] ?? 0),
      ),
    ),
    // An intercept per region keeps one city's mapping habits out of the exponents.
    strata: FIT_REGIONS.map((region) => getColumn((example) => Number(example.region === region))),
    offsets: getColumn(
      (example, row) => getMeanLogLift(trades, example, typicalPeople) - siteLogLifts[row],
    ),
    labels: getColumn((example) => Number(example.category === category)),
    penalty: RIDGE_PENALTY,
  });
  return Object.fromEntries(
    kinds
      .map((kind, index) => [kind, round(exponents[index], 2)] as const)
      .filter(([, exponent]) => exponent >= MIN_EXPONENT)
      .sort((a, b) => b[1] - a[1]),
  );
}

function fitParameters(examples: Example[]): FittedParameters {
  const closedShare =
    sumBy(examples, ({ closure }) => closure.closedCount) /
    sumBy(examples, ({ closure }) => closure.shopCount);
  const baseline: Baseline = {
    typicalPeople: fitTypicalPeople(examples),
    usualClosedShare: roundToSignificantDigits(closedShare, 2),
    usualShares: fitUsualShares(examples),
  };
  const siteLogLifts = examples.map((each) => getMeanLogLift(TRADES, each, baseline.typicalPeople));
  const categories = CATEGORIES.filter((each) => TRADES.some(({ category }) => category === each));
  return {
    ...baseline,
    neighbourExponents: Object.fromEntries(
      categories.map((category) => [
        category,
        fitExponents(category, examples, baseline, siteLogLifts),
      ]),
    ),
  };
}

runWithApi(async ({ apiUrl }) => {
  const sites = sampleByRegion(listSites().filter(isFitSite), MAX_SITES_PER_REGION);
  if (sites.length === 0) throw new Error(`No extract is named ${FIT_REGIONS.join(', ')}.`);
  console.error(`Scanning ${sites.length} sites.`);
  const examples = await mapConcurrently(sites, async (site): Promise<Example> => {
    const scan = await scanSite(apiUrl, site, CATCHMENT_RADIUS_M);
    const { spendingIndex } = scan;
    return {
      ...site,
      catchment: measureCatchment(scan),
      closure: measureClosure(scan),
      spendingIndex,
    };
  });
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(fitParameters(examples), null, 2)}\n`);
  console.error(`Wrote ${OUTPUT_PATH}.`);
});
