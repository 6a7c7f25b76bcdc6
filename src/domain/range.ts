export interface Range {
  min: number;
  max: number;
}

export function getMiddle({ min, max }: Range): number {
  return (min + max) / 2;
}
