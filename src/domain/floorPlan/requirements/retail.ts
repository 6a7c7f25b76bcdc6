import type { ZoneRequirements } from '../types';
import { allowZone, requireZone } from './zoneRules';

const OPEN_STALL: ZoneRequirements = {
  zones: [requireZone('display', 1, 5), requireZone('counter', 0.4, 1), allowZone('stock', 1, 2)],
  adjacentPairs: [['display', 'counter']],
};

const MILL: ZoneRequirements = {
  zones: [
    requireZone('machines', 3, 4),
    requireZone('counter', 1, 1),
    requireZone('stock', 1.5, 3),
  ],
  adjacentPairs: [['machines', 'stock']],
};

const BUTCHER: ZoneRequirements = {
  zones: [
    requireZone('worktop', 1.5, 3),
    requireZone('counter', 1.2, 2),
    requireZone('fridges', 1, 2),
    requireZone('wash', 1, 1),
  ],
  adjacentPairs: [
    ['worktop', 'counter'],
    ['worktop', 'wash'],
  ],
};

const DAIRY: ZoneRequirements = {
  zones: [requireZone('fridges', 1.5, 3), requireZone('counter', 1, 1.5), allowZone('racks', 1, 2)],
  adjacentPairs: [['fridges', 'counter']],
};

const GROCER: ZoneRequirements = {
  zones: [
    requireZone('racks', 3, 7),
    requireZone('counter', 1.2, 1),
    allowZone('display', 1, 1),
    allowZone('fridges', 0.8, 0.7),
    allowZone('stock', 1.5, 2),
  ],
  adjacentPairs: [['racks', 'counter']],
};

const SUPERMARKET: ZoneRequirements = {
  zones: [
    requireZone('racks', 30, 8),
    requireZone('counter', 4, 0.5),
    requireZone('fridges', 4, 0.7),
    requireZone('stock', 8, 1.5),
    allowZone('display', 5, 1),
  ],
  adjacentPairs: [
    ['racks', 'counter'],
    ['racks', 'fridges'],
  ],
};

const RETAILER: ZoneRequirements = {
  zones: [
    requireZone('racks', 2.5, 6),
    requireZone('counter', 1.2, 1),
    allowZone('display', 1, 2),
    allowZone('stock', 1.5, 2),
  ],
  adjacentPairs: [['racks', 'counter']],
};

const PHARMACY: ZoneRequirements = {
  zones: [
    requireZone('racks', 4.5, 6),
    requireZone('counter', 2, 2),
    requireZone('fridges', 0.7, 0.4),
    allowZone('stock', 1.5, 2),
    allowZone('bench', 1, 0.6),
  ],
  adjacentPairs: [
    ['racks', 'counter'],
    ['racks', 'fridges'],
  ],
};

const SHOE_SHOP: ZoneRequirements = {
  zones: [
    requireZone('racks', 4, 6),
    requireZone('bench', 1.2, 1),
    requireZone('counter', 1.2, 0.7),
    allowZone('display', 1, 1),
    allowZone('stock', 2, 2),
  ],
  adjacentPairs: [['racks', 'bench']],
};

const CLOTHES_SHOP: ZoneRequirements = {
  zones: [
    requireZone('racks', 6, 7),
    requireZone('counter', 1.5, 0.8),
    requireZone('trialRoom', 1.2, 0.5),
    allowZone('display', 1.2, 1),
    allowZone('stock', 2, 1.5),
  ],
  adjacentPairs: [['racks', 'trialRoom']],
};

const OPTICIAN: ZoneRequirements = {
  zones: [
    requireZone('display', 3, 5),
    requireZone('counter', 1.5, 1),
    requireZone('eyeTest', 4.5, 1.5),
    allowZone('bench', 1, 1),
    allowZone('worktop', 1.5, 1),
  ],
  adjacentPairs: [['display', 'counter']],
};

export const RETAIL_REQUIREMENTS = {
  vegetable_cart: OPEN_STALL,
  flower_stall: OPEN_STALL,
  flour_mill: MILL,
  meat_shop: BUTCHER,
  dairy_booth: DAIRY,
  kirana: GROCER,
  mini_supermarket: SUPERMARKET,
  cosmetics_shop: RETAILER,
  stationery_shop: RETAILER,
  gift_shop: RETAILER,
  hardware_shop: RETAILER,
  mobile_store: RETAILER,
  pharmacy: PHARMACY,
  footwear_shop: SHOE_SHOP,
  garment_shop: CLOTHES_SHOP,
  optician: OPTICIAN,
};
