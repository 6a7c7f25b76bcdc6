import uniqBy from 'lodash/uniqBy';

import { rankBrands } from '@/domain/franchise/rankBrands';
import type { FranchiseData, Outlet } from '@/domain/franchise/types';
import type { LatLng } from '@/domain/geo/distance';
import { getMedian } from '@/domain/ideas/median';
import { getMiddle } from '@/domain/range';
import { formatMoney } from '@/utils/format';
import { formatPercent } from '@/utils/numbers';

import { fetchScan, mapConcurrently } from './api';
import { sampleByRegion, type Site } from './sites';
import { printTable } from './table';

const SWEEPS_PER_REGION = 3;
const SCAN_RADIUS_M = 1000;

interface OutletOutcome {
  siteRatio: number;
  maxRevenue: number;
  /** Infinity where the outlet never pays back. */
  paybackMonth: number;
  claimedMonth: number | null;
}

async function fetchFranchiseData(apiUrl: string, { lat, lng }: LatLng): Promise<FranchiseData> {
  const [brands, sweep] = await Promise.all(
    ['brands', 'outlets'].map(async (resource) => {
      const response = await fetch(`${apiUrl}/franchise/${resource}?lat=${lat}&lng=${lng}`);
      if (!response.ok) throw new Error(`GET ${response.url} returned ${response.status}.`);
      return response.json();
    }),
  );
  return { brands, sweep };
}

/** Models the outlet's brand at its site, as if it had not opened yet. */
async function evaluateOutlet(
  apiUrl: string,
  data: FranchiseData,
  outlet: Outlet,
): Promise<OutletOutcome[]> {
  const scan = await fetchScan(apiUrl, outlet, SCAN_RADIUS_M);
  const competitors = scan.competitors.filter(({ placeId }) => placeId !== outlet.placeId);
  const ranked = rankBrands({ ...scan, competitors }, data).find(
    ({ brand }) => brand.id === outlet.brandId,
  );
  if (!ranked?.idea || !ranked.estimate) return [];
  const { expected, typical } = ranked.idea.working.walkIns;
  const { middle, high } = ranked.estimate.projection;
  return [
    {
      siteRatio: expected / getMiddle(typical),
      maxRevenue: high.revenue,
      paybackMonth: middle.paybackMonth ?? Infinity,
      claimedMonth: ranked.brand.paybackMonths,
    },
  ];
}

/** Runs the payback model at the mapped outlets of the brands that are open to individuals. */
export async function printFranchiseReport(apiUrl: string, sites: Site[]): Promise<void> {
  const responses = await mapConcurrently(sampleByRegion(sites, SWEEPS_PER_REGION), (site) =>
    fetchFranchiseData(apiUrl, site),
  );
  const [data] = responses;
  const outlets = uniqBy(
    responses.flatMap(({ sweep }) => sweep.outlets),
    'placeId',
  ).filter(({ brandId }) =>
    data.brands.some(({ id, individualsAllowed }) => id === brandId && individualsAllowed),
  );
  const outcomes = (
    await mapConcurrently(outlets, (outlet) => evaluateOutlet(apiUrl, data, outlet))
  ).flat();
  if (outcomes.length === 0) return;
  const paybacks = outcomes.map(({ paybackMonth }) => paybackMonth);
  printTable(
    'Franchises',
    ['Measure', 'Result'],
    [
      ['Mapped outlets', outcomes.length],
      [
        "Median walk-ins over the trade's typical",
        getMedian(outcomes.map(({ siteRatio }) => siteRatio)).toFixed(2),
      ],
      ['Median modelled payback', `${getMedian(paybacks)} months`],
      [
        'Median claimed payback',
        `${getMedian(outcomes.flatMap(({ claimedMonth }) => claimedMonth ?? []))} months`,
      ],
      ['Shortest modelled payback', `${Math.min(...paybacks)} months`],
      [
        'Modelled at a loss',
        formatPercent(paybacks.filter((month) => month === Infinity).length / paybacks.length),
      ],
      [
        'Highest monthly sales, top of the range',
        formatMoney(Math.max(...outcomes.map(({ maxRevenue }) => maxRevenue))),
      ],
    ],
  );
}
