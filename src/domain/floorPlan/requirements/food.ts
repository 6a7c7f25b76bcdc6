import type { ZoneRequirements } from '../types';
import { allowZone, requireZone } from './zoneRules';

const STALL: ZoneRequirements = {
  zones: [
    requireZone('counter', 0.5, 2),
    requireZone('stove', 0.5, 2),
    allowZone('bench', 1, 3),
    allowZone('wash', 0.5, 1),
  ],
  adjacentPairs: [['counter', 'stove']],
};

const DRINKS_BAR: ZoneRequirements = {
  zones: [
    requireZone('counter', 1.2, 2),
    requireZone('worktop', 1.2, 2),
    requireZone('fridges', 0.8, 1),
    allowZone('seating', 3, 5),
    allowZone('wash', 0.6, 0.5),
  ],
  adjacentPairs: [['counter', 'worktop']],
};

const DELIVERY_KITCHEN: ZoneRequirements = {
  zones: [
    requireZone('kitchen', 4, 6),
    requireZone('worktop', 1.2, 2),
    requireZone('wash', 1, 1),
    allowZone('stock', 1.2, 2),
  ],
  adjacentPairs: [
    ['kitchen', 'worktop'],
    ['kitchen', 'wash'],
  ],
};

const EATERY: ZoneRequirements = {
  zones: [
    requireZone('kitchen', 5, 3),
    requireZone('counter', 1.5, 1),
    requireZone('wash', 1, 0.5),
    allowZone('seating', 4, 6),
    allowZone('stock', 1.2, 1),
  ],
  adjacentPairs: [
    ['kitchen', 'wash'],
    ['kitchen', 'counter'],
  ],
};

const CAFE: ZoneRequirements = {
  zones: [
    requireZone('seating', 12, 7),
    requireZone('counter', 2.5, 1),
    requireZone('kitchen', 5, 2),
    allowZone('toilet', 1.5, 0.3),
    allowZone('stock', 1.5, 0.7),
  ],
  adjacentPairs: [
    ['seating', 'counter'],
    ['counter', 'kitchen'],
  ],
};

const RESTAURANT: ZoneRequirements = {
  zones: [
    requireZone('seating', 28, 7),
    requireZone('kitchen', 12, 2.5),
    requireZone('counter', 2, 0.3),
    requireZone('toilet', 2, 0.4),
    allowZone('stock', 3, 0.8),
  ],
  adjacentPairs: [
    ['seating', 'kitchen'],
    ['seating', 'counter'],
    ['kitchen', 'stock'],
  ],
};

const BAKERY: ZoneRequirements = {
  zones: [
    requireZone('display', 2.5, 3),
    requireZone('counter', 1.5, 1),
    requireZone('kitchen', 6, 4),
    allowZone('stock', 1.5, 1),
    allowZone('seating', 4, 2),
  ],
  adjacentPairs: [
    ['display', 'counter'],
    ['kitchen', 'stock'],
  ],
};

export const FOOD_REQUIREMENTS = {
  tea_stall: STALL,
  chaat_cart: STALL,
  momo_cart: STALL,
  juice_shop: DRINKS_BAR,
  ice_cream_parlour: DRINKS_BAR,
  tiffin_service: DELIVERY_KITCHEN,
  cloud_kitchen: DELIVERY_KITCHEN,
  breakfast_eatery: EATERY,
  takeaway: EATERY,
  cafe: CAFE,
  restaurant: RESTAURANT,
  bakery: BAKERY,
  sweet_shop: BAKERY,
};
