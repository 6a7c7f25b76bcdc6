import { MINUTES_PER_DAY } from '@/constants/time';
import type { OpeningHours } from '@/domain/scan/types';

/** A part of the day, as shares from midnight (0) to midnight (1). */
interface DaySegment {
  start: number;
  end: number;
}

/** Returns the open parts of a day: two when the shop closes after midnight. */
export function getDaySegments({ opensAt, closesAt }: OpeningHours): DaySegment[] {
  const start = opensAt / MINUTES_PER_DAY;
  const end = closesAt / MINUTES_PER_DAY;
  if (end - start >= 1) return [{ start: 0, end: 1 }];
  if (end <= 1) return [{ start, end }];
  return [
    { start: 0, end: end - 1 },
    { start, end: 1 },
  ];
}
