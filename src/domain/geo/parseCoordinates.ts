import inRange from 'lodash/inRange';

import type { LatLng } from './distance';
import { normaliseText } from '../text/normaliseText';

type ParsedCoordinates =
  | { status: 'valid'; position: LatLng }
  /** `invalid` looks like coordinates but is not a position; `text` does not look like them. */
  | { status: 'invalid' | 'linkWithoutCoordinates' | 'text' };

const DECIMAL = String.raw`[-+]?\d+(?:\.\d+)?`;
const LINK_PATTERN = /\b(?:https?:\/\/|geo:|www\.|maps\.|goo\.gl\/|google\.[a-z.]+\/)\S+/i;
/** In order of precedence: a Google Maps link holds its marker and also the centre of its view. */
const LINK_POSITION_PATTERNS = [
  new RegExp(`.*!3d(${DECIMAL})!4d(${DECIMAL})`),
  /[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?([^&#(]+)/,
  /\/(?:place|search)\/([^/?]+)/,

  new RegExp(`[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`),
  new RegExp(String.raw`(?:@|geo:|[?&]ll=|#map=\d+/)(${DECIMAL})[,/](${DECIMAL})`),
];
const LABEL_PATTERN = /\b(?:latitude|longitude|lat|long|lng|lon)(?![a-z])\.?/g;
const COORDINATE_TEXT_PATTERN = /^[\d\s.,;:=/()[\]+\-°'"NSEW]+$/;
const DECIMAL_COMMA_PATTERN = /^([^\d.]*\d+),(\d+[^\d.]+\d+),(\d+[^\d.]*)$/;
const NUMBER_PATTERN = new RegExp(String.raw`(${DECIMAL})\s*(°?)`, 'g');
/** The limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;
// India's latitudes and longitudes do not overlap, so a swapped pair is recognisable.
const INDIA = { south: 6, north: 38, west: 68, east: 98 };

function normaliseSymbols(text: string): string {
  // These come first, because Unicode normalisation turns º into a letter and ″ into two primes.
  const withPlainSymbols = text.replace(/[º˚]/g, '°').replace(/[′’‘]/g, "'").replace(/[″”“]/g, '"');
  return normaliseText(withPlainSymbols)
    .replace(LABEL_PATTERN, ' ')
    .replace(/north|south|east|west/g, (word) => word[0])
    .replace(DECIMAL_COMMA_PATTERN, '$1.$2.$3')
    .toUpperCase();
}

/** Combines degrees with optional minutes and seconds; returns NaN when they are malformed. */
function toDegrees(parts: string[]): number {
  const [degrees, ...fractions] = parts.map(Number);
  const [minutes = 0, seconds = 0] = fractions;
  const isMalformed =
    parts.length > 3 ||
    parts.slice(0, -1).some((part) => part.includes('.')) ||
    fractions.some((value) => !inRange(value, 60));
  if (isMalformed) return NaN;
  const sign = parts[0]?.startsWith('-') ? -1 : 1;
  return sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600);
}

/** Splits the numbers in `text` at the second degree sign, or else into equal halves. */
function readAngles(text: string): [number, number] {
  const matches = Array.from(text.matchAll(NUMBER_PATTERN));
  const secondDegreeIndex = matches.findIndex((match, index) => index > 0 && match[2] === '°');
  const splitIndex = secondDegreeIndex > 0 ? secondDegreeIndex : matches.length / 2;
  if (!Number.isInteger(splitIndex)) return [NaN, NaN];
  const parts = matches.map((match) => match[1]);
  return [toDegrees(parts.slice(0, splitIndex)), toDegrees(parts.slice(splitIndex))];
}

function orientAngles([first, second]: [number, number], hemispheres: string): LatLng | null {
  if (hemispheres === '') {
    const isSwapped =
      inRange(first, INDIA.west, INDIA.east) && inRange(second, INDIA.south, INDIA.north);
    return isSwapped ? { lat: second, lng: first } : { lat: first, lng: second };
  }
  if (!/^(?:[NS][EW]|[EW][NS])$/.test(hemispheres)) return null;
  const [lat, lng] = /^[NS]/.test(hemispheres) ? [first, second] : [second, first];
  return {
    lat: hemispheres.includes('S') ? -Math.abs(lat) : lat,
    lng: hemispheres.includes('W') ? -Math.abs(lng) : lng,
  };
}

function parsePair(input: string): ParsedCoordinates {
  const text = normaliseSymbols(input);
  if (!COORDINATE_TEXT_PATTERN.test(text) || !/\d[.°]|\d\D+\d/.test(text))
    return { status: 'text' };
  const position = orientAngles(readAngles(text), text.replace(/[^NSEW]/g, ''));
  const isValid =
    position && Math.abs(position.lat) <= MAX_LATITUDE && Math.abs(position.lng) <= 180;
  return isValid ? { status: 'valid', position } : { status: 'invalid' };
}

/** A link cut short may end inside an escape, which `decodeURIComponent` rejects. */
function decodeLink(link: string): string | null {
  try {
    return decodeURIComponent(link.replace(/\+/g, ' '));
  } catch {
    return null;
  }
}

function parseLink(link: string): ParsedCoordinates {
  const decodedLink = decodeLink(link);
  for (const pattern of LINK_POSITION_PATTERNS) {
    const match = decodedLink?.match(pattern);
    const result = match && parsePair(match.slice(1).join(' '));
    if (result?.status === 'valid') return result;
  }
  return { status: 'linkWithoutCoordinates' };
}

/** Reads a position from decimal degrees, degrees with minutes and seconds, or a map link. */
export function parseCoordinates(input: string): ParsedCoordinates {
  const link = input.match(LINK_PATTERN);
  return link ? parseLink(link[0]) : parsePair(input);
}
