import type { Category } from './types';

export const SECTORS = [
  'food',
  'dailyNeeds',
  'fashion',
  'beauty',
  'health',
  'learning',
  'home',
  'services',
  'other',
] as const;

/** A group of related categories, which share a colour on the map and a row in the report. */
export type Sector = (typeof SECTORS)[number];

export const SECTOR_BY_CATEGORY: Record<Category, Sector> = {
  restaurant: 'food',
  cafe: 'food',
  tea_stall: 'food',
  fast_food: 'food',
  bar: 'food',
  juice: 'food',
  ice_cream: 'food',
  bakery: 'food',
  sweets: 'food',
  caterer: 'food',
  grocery: 'dailyNeeds',
  supermarket: 'dailyNeeds',
  greengrocer: 'dailyNeeds',
  dairy: 'dailyNeeds',
  butcher: 'dailyNeeds',
  flour_mill: 'dailyNeeds',
  liquor: 'dailyNeeds',
  clothes: 'fashion',
  footwear: 'fashion',
  tailor: 'fashion',
  jewellery: 'fashion',
  hairdresser: 'beauty',
  beauty: 'beauty',
  cosmetics: 'beauty',
  pharmacy: 'health',
  laboratory: 'health',
  optician: 'health',
  gym: 'health',
  tuition: 'learning',
  preschool: 'learning',
  stationery: 'learning',
  copyshop: 'learning',
  mobile_phone: 'home',
  electronics: 'home',
  hardware: 'home',
  furniture: 'home',
  gifts: 'home',
  florist: 'home',
  laundry: 'services',
  courier: 'services',
  bicycle_repair: 'services',
  vehicle_repair: 'services',
  other: 'other',
};

export const CATEGORIES = Object.keys(SECTOR_BY_CATEGORY) as Category[];
