import Fuse from 'fuse.js';
import deburr from 'lodash/deburr';

import type { RankedBrand } from './rankBrands';

/** The share of a query's characters that may be wrong: one in "amool", two in "mcdonlds". */
const MAX_ERROR_SHARE = 0.34;

/** Folds case and accents, and drops spaces and punctuation: "La Pino'z" becomes "lapinoz". */
function toSearchKey(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\s'’‘`.,&()-]/g, '');
}

/**
 * Returns the brands whose name, alias or trade holds `query`, in their ranked order. If there
 * are none, returns the closest spellings, closest first.
 */
export function searchBrands(
  brands: readonly RankedBrand[],
  query: string,
  getTradeName: (brand: RankedBrand) => string,
): RankedBrand[] {
  const queryKey = toSearchKey(query);
  const entries = brands.map((rankedBrand) => {
    const { name, aliases } = rankedBrand.brand;
    return { rankedBrand, keys: [name, ...aliases, getTradeName(rankedBrand)].map(toSearchKey) };
  });
  const exactEntries = entries.filter(({ keys }) => keys.some((key) => key.includes(queryKey)));
  if (exactEntries.length > 0) return exactEntries.map(({ rankedBrand }) => rankedBrand);

  const fuse = new Fuse(entries, {
    keys: ['keys'],
    threshold: MAX_ERROR_SHARE,
    ignoreLocation: true,
  });
  return fuse.search(queryKey).map(({ item }) => item.rankedBrand);
}
