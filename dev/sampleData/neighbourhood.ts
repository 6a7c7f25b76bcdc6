import type { MapArea, MapObject, Tags } from './osmXml';
import { METRO_PIN } from './pins';
import type { Random } from './random';
import {
  buildStreet,
  scatterObjects,
  type ScatterOptions,
  scatterShops,
  type Street,
} from './streets';

const STREETS: Street[] = [
  { from: { x: -60, y: -1500 }, to: { x: 130, y: 1400 }, shopCount: 210 },
  { from: { x: -1300, y: 520 }, to: { x: 1200, y: 400 }, shopCount: 150 },
  { from: { x: -700, y: -260 }, to: { x: 950, y: -340 }, shopCount: 100 },
  { from: { x: 620, y: -1100 }, to: { x: 720, y: 700 }, shopCount: 70 },
  { from: { x: -1100, y: -950 }, to: { x: -520, y: 300 }, shopCount: 45 },
  { from: { x: -2600, y: 1250 }, to: { x: 300, y: 1700 }, shopCount: 70 },
  { from: { x: 300, y: -1900 }, to: { x: 2500, y: -1100 }, shopCount: 70 },
];

const LOCALITIES: MapObject[] = [
  { x: 0, y: 0, tags: { place: 'suburb', name: 'Sample Nagar' } },
  { x: -950, y: 900, tags: { place: 'neighbourhood', name: 'Sample Colony' } },
  { x: 1000, y: 850, tags: { place: 'neighbourhood', name: 'Sample Gardens' } },
  { x: -900, y: -1000, tags: { place: 'neighbourhood', name: 'Sample Layout' } },
  { x: 1400, y: -1450, tags: { place: 'suburb', name: 'Sample Bazaar' } },
  { x: -1700, y: 1650, tags: { place: 'suburb', name: 'Sample Vihar' } },
];

const METRO_STATION = { railway: 'station', station: 'subway' };
const OFFICE_BUILDING = { building: 'office', 'building:levels': '5' };
const LANDMARKS: MapObject[] = [
  { x: -330, y: 190, sideM: 150, tags: { amenity: 'college', name: 'Sample Degree College' } },
  { x: -1500, y: -300, sideM: 260, tags: { amenity: 'college', name: 'Sample Polytechnic' } },
  { x: 330, y: 130, sideM: 90, tags: { amenity: 'school', name: 'Sample Public School' } },
  { x: -380, y: -620, sideM: 100, tags: { amenity: 'school', name: 'Lakeview High School' } },
  { x: 360, y: 640, sideM: 90, tags: { amenity: 'hospital', name: 'Sample General Hospital' } },
  { x: 200, y: -170, sideM: 45, tags: { ...OFFICE_BUILDING, name: 'Banyan Business Centre' } },
  { x: 850, y: -600, sideM: 60, tags: { ...OFFICE_BUILDING, name: 'Deccan Towers' } },
  { x: 1700, y: 200, sideM: 300, tags: { landuse: 'commercial', name: 'Sample Tech Park' } },
  { x: -110, y: 460, tags: { ...METRO_STATION, name: 'Sample Nagar Metro' } },
  { x: 1150, y: 405, tags: { ...METRO_STATION, name: 'Sample Gardens Metro' } },
  { x: -20, y: -1150, tags: { amenity: 'bus_station', name: 'Sample Nagar Bus Station' } },
  { x: 780, y: 220, sideM: 80, tags: { shop: 'mall', name: 'Sample Mall' } },
];

const buildWholesaler = (goods: string, name: string): Tags => ({
  shop: 'wholesale',
  wholesale: goods,
  name,
});
const SUPPLIERS: MapObject[] = [
  { x: -620, y: -180, tags: { amenity: 'marketplace', name: 'Sample Vegetable Market' } },
  { x: 1350, y: -1500, tags: { amenity: 'marketplace', name: 'Sample Flower Market' } },
  { x: 560, y: -330, tags: buildWholesaler('food', 'Deccan Wholesale Provisions') },
  { x: -740, y: 480, tags: buildWholesaler('dairy', 'Nilgiri Milk Distributors') },
  { x: 660, y: -640, tags: buildWholesaler('paper', 'Lotus Paper Traders') },
  { x: -780, y: -330, tags: buildWholesaler('clothes', 'Peacock Textile Traders') },
  { x: 690, y: 120, tags: buildWholesaler('medicines', 'Neem Pharma Distributors') },
  { x: 640, y: -720, tags: { shop: 'motorcycle_parts', name: 'Crossroads Spares' } },
];

const buildOutlet = (brand: string, tags: Tags): Tags => ({ ...tags, brand, name: brand });
const OUTLETS: MapObject[] = [
  { x: -820, y: 500, tags: buildOutlet('Jan Aushadhi Kendra', { amenity: 'pharmacy' }) },
  { x: 1500, y: -1470, tags: buildOutlet('Jan Aushadhi Kendra', { amenity: 'pharmacy' }) },
  { x: 300, y: 455, tags: buildOutlet('MedPlus', { amenity: 'pharmacy' }) },
  { x: 10, y: -420, tags: buildOutlet('Apollo Pharmacy', { amenity: 'pharmacy' }) },
  { x: 60, y: 210, tags: buildOutlet("Domino's", { amenity: 'fast_food' }) },
  { x: -1400, y: 1440, tags: buildOutlet("Domino's", { amenity: 'fast_food' }) },
  { x: 20, y: -120, tags: buildOutlet('Café Coffee Day', { amenity: 'cafe' }) },
  { x: -350, y: -285, tags: buildOutlet('Amul', { shop: 'dairy' }) },
  { x: 1900, y: -1320, tags: buildOutlet('Amul', { shop: 'dairy' }) },
  { x: 85, y: 700, tags: buildOutlet('Lenskart', { shop: 'optician' }) },
  { x: 670, y: -90, tags: buildOutlet('DTDC', { office: 'courier' }) },
];

const SCATTERED_OBJECTS: ScatterOptions[] = [
  { count: 110, radiusM: 3000, tags: { building: 'apartments' }, suffix: 'Apartments' },
  { count: 70, radiusM: 2500, tags: { office: 'company' }, suffix: 'Software' },
  { count: 30, radiusM: 2500, tags: { amenity: 'clinic' }, suffix: 'Clinic' },
  { count: 8, radiusM: 3000, tags: { amenity: 'school' }, suffix: 'School' },
];
const SIDE_STREET_SHOP_COUNT = 140;
const NEIGHBOURHOOD_RADIUS_M = 3200;

export function buildNeighbourhood(random: Random): MapArea {
  return {
    centre: METRO_PIN,
    objects: [
      ...LOCALITIES,
      ...LANDMARKS,
      ...SUPPLIERS,
      ...OUTLETS,
      ...STREETS.flatMap((street) => buildStreet(random, street)),
      ...scatterShops(random, SIDE_STREET_SHOP_COUNT, NEIGHBOURHOOD_RADIUS_M),
      ...SCATTERED_OBJECTS.flatMap((options) => scatterObjects(random, options)),
    ],
  };
}
