import type { Offset } from '../../src/domain/geo/distance';

export interface Random {
  getNumber: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns an offset within `radiusM` of the origin; near offsets are likelier. */
  getOffset: (radiusM: number) => Offset;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Creates a Park-Miller generator, so that a `seed` from 1 to 2^31 - 2 always gives one map. */
export function createRandom(seed: number): Random {
  let state = seed;
  const getNumber = (min: number, max: number): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem: (items) => items[Math.floor(getNumber(0, items.length))],
    getOffset: (radiusM) => {
      const angle = getNumber(0, 2 * Math.PI);
      const distanceM = radiusM * getNumber(0, 1) ** 0.75;
      return { x: distanceM * Math.cos(angle), y: distanceM * Math.sin(angle) };
    },
  };
}
