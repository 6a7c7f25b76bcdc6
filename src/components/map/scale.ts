import { FEET_PER_MILE, METRES_PER_FOOT, type UnitSystem } from '@/domain/geo/units';

const MAX_SCALE_WIDTH = 88;
const SCALE_LENGTHS_M: Record<UnitSystem, number[]> = {
  metres: [20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10],
  feet: [
    ...[10, 5, 2, 1].map((miles) => miles * FEET_PER_MILE),
    ...[2000, 1000, 500, 200, 100, 50],
  ].map((feet) => feet * METRES_PER_FOOT),
};

/** Returns the longest round length that fits the scale bar, and its width in points. */
export function getScale(
  metresPerPoint: number,
  unitSystem: UnitSystem,
): { lengthM: number; width: number } {
  const lengthsM = SCALE_LENGTHS_M[unitSystem];
  const lengthM =
    lengthsM.find((candidateM) => candidateM <= MAX_SCALE_WIDTH * metresPerPoint) ??
    Math.min(...lengthsM);
  return { lengthM, width: lengthM / metresPerPoint };
}
