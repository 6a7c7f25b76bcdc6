import { buildBrand, buildSweep } from '@/testing/franchiseBuilders';
import { buildScan } from '@/testing/scanBuilders';

import { rankBrands } from './rankBrands';
import { searchBrands } from './searchBrands';

const NAMES = [
  'Amul',
  "Domino's",
  "McDonald's",
  'Lenskart',
  'Baskin-Robbins',
  'Lakmé Salon',
  'Naturals Salon',
  'Naturals Ice Cream',
];
const brands = [
  ...NAMES.map((name) => buildBrand({ name })),
  buildBrand({ name: 'Café Coffee Day', aliases: ['CCD'] }),
  buildBrand({ name: 'Jan Aushadhi', ideaId: 'pharmacy' }),
];
const ranking = rankBrands(buildScan(), { brands, sweep: buildSweep() });

function search(query) {
  const getTradeName = ({ brand }) => (brand.ideaId === 'pharmacy' ? 'Pharmacy' : '');
  return searchBrands(ranking, query, getTradeName).map(({ brand }) => brand.name);
}

describe('searchBrands', () => {
  it.each([
    ['dominos', "Domino's"],
    ['Domino’s ', "Domino's"],
    ['dominoes', "Domino's"],
    ['mac donalds', "McDonald's"],
    ['lenscart', 'Lenskart'],
    ['baskin robins', 'Baskin-Robbins'],
    ['lakme', 'Lakmé Salon'],
    ['amull', 'Amul'],
    ['ccd', 'Café Coffee Day'],
    ['jan ausadhi', 'Jan Aushadhi'],
    ['pharmacy', 'Jan Aushadhi'],
  ])('finds "%s" as %s', (query, expected) => {
    expect(search(query)).toEqual([expected]);
  });

  it('returns both brands that share a name', () => {
    expect(search('naturals').sort()).toEqual(['Naturals Ice Cream', 'Naturals Salon']);
  });

  it('returns the whole ranking for a blank query', () => {
    expect(search('  ')).toEqual(ranking.map(({ brand }) => brand.name));
  });

  it.each(['zudio', '???'])('returns nothing for "%s"', (query) => {
    expect(search(query)).toEqual([]);
  });
});
