import type { ZoneRequirements } from '../types';
import { allowZone, requireZone } from './zoneRules';

const TAILOR: ZoneRequirements = {
  zones: [
    requireZone('machines', 1.3, 3),
    requireZone('worktop', 1, 2),
    allowZone('trialRoom', 1.1, 0.5),
    allowZone('racks', 0.8, 1),
  ],
  adjacentPairs: [['machines', 'worktop']],
};

const BARBER: ZoneRequirements = {
  zones: [
    requireZone('chairs', 2.5, 6),
    requireZone('wash', 0.6, 1),
    allowZone('bench', 0.8, 1.5),
    allowZone('counter', 0.6, 0.5),
  ],
  adjacentPairs: [['chairs', 'wash']],
};

const PARLOUR: ZoneRequirements = {
  zones: [
    requireZone('chairs', 3, 5),
    requireZone('wash', 1, 1),
    requireZone('counter', 1, 0.7),
    allowZone('treatment', 3.5, 3),
    allowZone('bench', 1, 1),
  ],
  adjacentPairs: [['chairs', 'wash']],
};

const SALON: ZoneRequirements = {
  zones: [
    requireZone('chairs', 10, 6),
    requireZone('wash', 3, 1),
    requireZone('reception', 3, 1.2),
    allowZone('treatment', 4, 2),
    allowZone('toilet', 1.5, 0.3),
  ],
  adjacentPairs: [
    ['chairs', 'wash'],
    ['chairs', 'reception'],
  ],
};

const TUITION: ZoneRequirements = {
  zones: [
    requireZone('classroom', 10, 9),
    allowZone('reception', 2, 1),
    allowZone('toilet', 1.5, 0.3),
  ],
  adjacentPairs: [],
};

const PRESCHOOL: ZoneRequirements = {
  zones: [
    requireZone('classroom', 28, 5),
    requireZone('play', 20, 4),
    requireZone('reception', 4, 0.7),
    requireZone('toilet', 4, 0.5),
    allowZone('kitchen', 4, 0.5),
  ],
  adjacentPairs: [['classroom', 'play']],
};

const PRINT_SHOP: ZoneRequirements = {
  zones: [
    requireZone('machines', 1.6, 3),
    requireZone('counter', 1, 1.5),
    allowZone('worktop', 0.9, 2),
    allowZone('racks', 0.8, 1),
  ],
  adjacentPairs: [['machines', 'counter']],
};

const COLLECTION_CENTRE: ZoneRequirements = {
  zones: [
    requireZone('sampling', 3, 3),
    requireZone('reception', 2, 1.5),
    requireZone('fridges', 0.7, 0.4),
    allowZone('bench', 1.2, 2),
    allowZone('toilet', 1.5, 0.5),
  ],
  adjacentPairs: [['sampling', 'fridges']],
};

const LABORATORY: ZoneRequirements = {
  zones: [
    requireZone('machines', 10, 5),
    requireZone('sampling', 4, 2),
    requireZone('reception', 6, 2.5),
    requireZone('toilet', 2, 0.4),
    allowZone('stock', 2, 1),
  ],
  adjacentPairs: [['machines', 'sampling']],
};

const GYM: ZoneRequirements = {
  zones: [
    requireZone('weights', 32, 6),
    requireZone('cardio', 16, 3.5),
    requireZone('reception', 4, 0.5),
    requireZone('changing', 5, 1),
    requireZone('toilet', 2.5, 0.4),
  ],
  adjacentPairs: [
    ['weights', 'cardio'],
    ['changing', 'toilet'],
  ],
};

const SERVICE_COUNTER: ZoneRequirements = {
  zones: [
    requireZone('worktop', 0.7, 3),
    requireZone('counter', 0.6, 2),
    allowZone('racks', 0.7, 2),
    allowZone('bench', 0.8, 1),
  ],
  adjacentPairs: [['worktop', 'counter']],
};

const CYCLE_REPAIR: ZoneRequirements = {
  zones: [
    requireZone('repairBay', 1.6, 6),
    requireZone('worktop', 0.5, 1.5),
    allowZone('racks', 0.7, 1.5),
  ],
  adjacentPairs: [['repairBay', 'worktop']],
};

const GARAGE: ZoneRequirements = {
  zones: [
    requireZone('repairBay', 6, 7),
    requireZone('worktop', 1.2, 1),
    requireZone('racks', 1, 1.5),
    allowZone('counter', 0.8, 0.5),
    allowZone('wash', 0.6, 0.4),
  ],
  adjacentPairs: [['repairBay', 'worktop']],
};

const LAUNDRY: ZoneRequirements = {
  zones: [
    requireZone('machines', 5, 4),
    requireZone('worktop', 2.5, 2.5),
    requireZone('counter', 1.5, 1),
    requireZone('racks', 2, 2.5),
  ],
  adjacentPairs: [
    ['machines', 'worktop'],
    ['counter', 'racks'],
  ],
};

export const SERVICES_REQUIREMENTS = {
  tailor: TAILOR,
  barber: BARBER,
  beauty_parlour: PARLOUR,
  unisex_salon: SALON,
  tuition_centre: TUITION,
  preschool: PRESCHOOL,
  print_shop: PRINT_SHOP,
  sample_collection: COLLECTION_CENTRE,
  diagnostic_lab: LABORATORY,
  gym: GYM,
  ironing_stall: SERVICE_COUNTER,
  mobile_repair: SERVICE_COUNTER,
  courier_counter: SERVICE_COUNTER,
  cycle_repair: CYCLE_REPAIR,
  two_wheeler_garage: GARAGE,
  laundry: LAUNDRY,
};
