export const MINUTES_PER_DAY = 24 * 60;
export const MONTHS_PER_YEAR = 12;
export const MS_PER_HOUR = 60 * 60 * 1000;
