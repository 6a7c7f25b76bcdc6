import { execFileSync } from 'node:child_process';

import groupBy from 'lodash/groupBy';

import type { LatLng } from '@/domain/geo/distance';
import type { Category } from '@/domain/scan/types';

import { getPythonPath, SERVER_DIRECTORY } from '../scripts/lib/environment';

/** The extracts that the parameters are fitted on. Every other extract is held out. */
export const FIT_REGIONS = ['bengaluru', 'delhi_ncr', 'bhopal_old_city', 'jhansi', 'varanasi_bhu'];

/** The position of a real, operating shop. */
export interface Site extends LatLng {
  id: string;
  region: string;
  category: Category;
}

export function isFitSite({ region }: Site): boolean {
  return FIT_REGIONS.includes(region);
}

/** Lists the shops of the `DATABASE_URL` database, in a repeatable random order. */
export function listSites(): Site[] {
  const output = execFileSync(getPythonPath(), ['-m', 'scripts.list_shop_sites'], {
    cwd: SERVER_DIRECTORY,
    maxBuffer: Infinity,
  });
  return JSON.parse(String(output));
}

export function sampleByRegion<Item extends Site>(sites: Item[], maxPerRegion: number): Item[] {
  return Object.values(groupBy(sites, 'region')).flatMap((each) => each.slice(0, maxPerRegion));
}
