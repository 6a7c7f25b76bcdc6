import type { Category } from '@/domain/scan/types';

import type { NeighbourKind } from './types';

const EATING_OUT: NeighbourKind[] = [
  'restaurant',
  'cafe',
  'fast_food',
  'ice_cream',
  'juice',
  'tea_stall',
  'bakery',
];
const PASSING_TRADE: NeighbourKind[] = [
  'station',
  'busStop',
  'office',
  'college',
  'mall',
  'market',
];
const DAILY_ERRANDS: NeighbourKind[] = [
  'apartment',
  'market',
  'grocery',
  'greengrocer',
  'dairy',
  'butcher',
  'flour_mill',
  'supermarket',
];
const FASHION: NeighbourKind[] = [
  'clothes',
  'footwear',
  'jewellery',
  'cosmetics',
  'gifts',
  'mall',
  'market',
];
const GROOMING: NeighbourKind[] = ['apartment', 'beauty', 'hairdresser', 'cosmetics', 'gym'];
const MEDICAL: NeighbourKind[] = ['hospital', 'clinic', 'pharmacy', 'laboratory'];
const STUDY: NeighbourKind[] = ['college', 'school', 'tuition', 'stationery', 'copyshop'];
const PAPERWORK: NeighbourKind[] = [...STUDY, 'office', 'courier'];
const STREET_FOOD = [...EATING_OUT, ...PASSING_TRADE];

/**
 * The neighbours that plausibly share customers with each category. Only these are shown to users:
 * the fit also finds pairs that merely share streets, such as pharmacies and liquor shops.
 */
export const COMPLEMENTS: Partial<Record<Category, NeighbourKind[]>> = {
  restaurant: [...STREET_FOOD, 'bar'],
  cafe: [...STREET_FOOD, 'bar'],
  tea_stall: [...STREET_FOOD, 'hospital'],
  fast_food: STREET_FOOD,
  juice: [...STREET_FOOD, 'hospital', 'gym'],
  ice_cream: STREET_FOOD,
  bakery: [...DAILY_ERRANDS, 'ice_cream', 'florist', 'school'],
  sweets: [...DAILY_ERRANDS, 'school', 'gifts'],
  caterer: ['apartment', 'office', 'college'],
  grocery: DAILY_ERRANDS,
  supermarket: [...DAILY_ERRANDS, 'mall', 'bakery'],
  greengrocer: DAILY_ERRANDS,
  dairy: [...DAILY_ERRANDS, 'station'],
  butcher: DAILY_ERRANDS,
  flour_mill: DAILY_ERRANDS,
  clothes: FASHION,
  footwear: FASHION,
  tailor: ['apartment', 'clothes', 'laundry', 'grocery'],
  hairdresser: GROOMING,
  beauty: [...GROOMING, 'clothes', 'jewellery'],
  cosmetics: [...FASHION, 'beauty'],
  pharmacy: MEDICAL,
  laboratory: MEDICAL,
  optician: [...MEDICAL, ...FASHION],
  gym: [...GROOMING, 'office', 'supermarket'],
  tuition: STUDY,
  preschool: ['apartment', 'school'],
  stationery: PAPERWORK,
  copyshop: PAPERWORK,
  mobile_phone: ['electronics', 'market', 'mall', 'station'],
  hardware: ['furniture', 'vehicle_repair', 'electronics', 'market'],
  gifts: [...FASHION, 'florist', 'stationery'],
  florist: ['bakery', 'gifts', 'greengrocer', 'market', 'apartment'],
  laundry: ['apartment', 'tailor', 'supermarket'],
  courier: ['office', 'copyshop', 'stationery'],
  bicycle_repair: ['vehicle_repair', 'school', 'busStop'],
  vehicle_repair: ['hardware', 'bicycle_repair'],
};
