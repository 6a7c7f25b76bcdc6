import { type MapObject, SAMPLE_DATE, type Tags } from './osmXml';
import type { Random } from './random';
import { SHOP_KINDS } from './shopKinds';
import type { Offset } from '../../src/domain/geo/distance';

export interface Street {
  from: Offset;
  to: Offset;
  shopCount: number;
}

export interface ScatterOptions {
  count: number;
  radiusM: number;
  tags: Tags;
  suffix: string;
}

/** Trees, rivers and the like, so that no place is named after a person. */
const NAME_PREFIXES = (
  'Banyan,Gulmohar,Neem,Lotus,Jasmine,Marigold,Tamarind,Sandal,Mango Leaf,Peepal,Cardamom,' +
  'Saffron,Monsoon,Sunrise,Nilgiri,Malnad,Deccan,Coastal,Lakeview,Hilltop,Parkside,Corner,' +
  'Royal,Classic,Golden,Silver,Emerald,Coral,Peacock,Kingfisher,New City,Crossroads'
).split(',');

const WEIGHTED_KINDS = Object.values(SHOP_KINDS).flatMap((kind) =>
  Array.from({ length: kind.weight }, () => kind),
);
const HOURS_SHARE = 0.3;
const SURVEYED_SHARE = 0.4;
const CLOSED_SHARE = 0.025;
const STREET_HALF_WIDTH_M = 18;
const STOP_SPACING_M = 550;

function buildName(random: Random, suffix: string): string {
  return `${random.pickItem(NAME_PREFIXES)} ${suffix}`;
}

function buildShopTags(random: Random): Tags {
  const { tag, suffix, hours } = random.pickItem(WEIGHTED_KINDS);
  const [key, value] = tag.split('=');
  return {
    [key]: value,
    name: buildName(random, suffix),
    ...(random.getBoolean(HOURS_SHARE) && { opening_hours: `Mo-Su ${hours}` }),
    ...(random.getBoolean(SURVEYED_SHARE) && { check_date: SAMPLE_DATE }),
    ...(random.getBoolean(CLOSED_SHARE) && { disused: 'yes' }),
  };
}

/** Returns a position beside the street, at `fraction` of its length. */
function getKerbOffset(random: Random, { from, to }: Street, fraction: number): Offset {
  const getSetback = (): number => random.getNumber(-STREET_HALF_WIDTH_M, STREET_HALF_WIDTH_M);
  return {
    x: from.x + (to.x - from.x) * fraction + getSetback(),
    y: from.y + (to.y - from.y) * fraction + getSetback(),
  };
}

/** Builds a street's bus stops and shops; the shops are densest at its middle. */
export function buildStreet(random: Random, street: Street): MapObject[] {
  const shops = Array.from({ length: street.shopCount }, () => ({
    ...getKerbOffset(random, street, (random.getNumber(0, 1) + random.getNumber(0, 1)) / 2),
    tags: buildShopTags(random),
  }));
  const lengthM = Math.hypot(street.to.x - street.from.x, street.to.y - street.from.y);
  const stopCount = Math.round(lengthM / STOP_SPACING_M);
  const stops = Array.from({ length: stopCount }, (_, index) => ({
    ...getKerbOffset(random, street, (index + 0.5) / stopCount),
    tags: { highway: 'bus_stop', name: buildName(random, 'Circle') },
  }));
  return [...shops, ...stops];
}

/** Builds `count` shops away from the main streets. */
export function scatterShops(random: Random, count: number, radiusM: number): MapObject[] {
  return Array.from({ length: count }, () => ({
    ...random.getOffset(radiusM),
    tags: buildShopTags(random),
  }));
}

/** Builds `count` objects with `tags`, whose names end in `suffix`. */
export function scatterObjects(random: Random, options: ScatterOptions): MapObject[] {
  return Array.from({ length: options.count }, () => ({
    ...random.getOffset(options.radiusM),
    tags: { ...options.tags, name: buildName(random, options.suffix) },
  }));
}
