import type { MapArea, MapObject } from './osmXml';
import { TOWN_OUTLET, TOWN_PIN } from './pins';
import type { Random } from './random';
import { buildStreet, type Street } from './streets';
import { createProjection } from '../../src/domain/geo/distance';

const STREETS: Street[] = [
  { from: { x: -700, y: -60 }, to: { x: 800, y: 40 }, shopCount: 30 },
  { from: { x: -80, y: -500 }, to: { x: 20, y: 450 }, shopCount: 12 },
];

const LANDMARKS: MapObject[] = [
  { x: 0, y: 0, tags: { place: 'town', name: 'Samplepet' } },
  { x: -160, y: -70, tags: { amenity: 'bus_station', name: 'Samplepet Bus Stand' } },
  { x: 90, y: 180, tags: { amenity: 'marketplace', name: 'Samplepet Vegetable Market' } },
  { x: 340, y: 90, tags: { amenity: 'hospital', name: 'Samplepet Taluk Hospital' } },
  { x: -300, y: 260, sideM: 90, tags: { amenity: 'school', name: 'Samplepet High School' } },
  { x: 120, y: -240, tags: { office: 'government', name: 'Samplepet Taluk Office' } },
];

export function buildTown(random: Random): MapArea {
  const outlet = {
    ...createProjection(TOWN_PIN).toOffset(TOWN_OUTLET),
    tags: { amenity: 'pharmacy', name: 'Jan Aushadhi Kendra' },
  };
  const streetObjects = STREETS.flatMap((street) => buildStreet(random, street));
  return { centre: TOWN_PIN, objects: [...LANDMARKS, outlet, ...streetObjects] };
}
