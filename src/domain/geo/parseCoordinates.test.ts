import * as fc from 'fast-check';

import { getDistanceM } from './distance';
import { parseCoordinates } from './parseCoordinates';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };
const INDIRANAGAR = { lat: 12.974, lng: 77.64 };

function expectPosition(text, expected) {
  const result = parseCoordinates(text);
  expect(result).toMatchObject({ status: 'valid' });
  expect(getDistanceM(result.position, expected)).toBeLessThan(3);
}

test.each([
  '12.974, 77.640',
  '12.974,77.64',
  '  12.974\t77.64\r\n',
  '(12.974, 77.64)',
  '+12.974; +77.64',
  '12,974 77,640',
  '12,974, 77,640',
  '77.64, 12.974',
  '12.974° N, 77.64° E',
  '12.974n 77.64e',
  'N12.974 E77.64',
  '77.64°E 12.974°N',
  '12.974 North, 77.64 East',
  'Lat 12.974° Long 77.64°',
  'latitude: 12.974, longitude: 77.64',
  `12°58'26.4"N 77°38'24.0"E`,
  '12° 58′ 26.4″ N, 77° 38′ 24″ E',
  '12º58’26.4”N 77º38’24”E',
  '12 58 26.4 N 77 38 24 E',
  `N 12° 58.44' E 77° 38.4'`,
  `12°58'26.4"N 77°38.4'E`,
  '\u202A12.974,\u00A077.64\u202C',
  '१२.९७४, ७७.६४',
])('reads %j', (text) => expectPosition(text, INDIRANAGAR));

test.each([
  'https://www.google.com/maps/@12.974,77.64,15z',
  'https://maps.google.com/?q=12.974,77.64',
  'https://maps.google.com/maps?q=12.974%2C77.64&z=17&hl=en',
  'https://maps.google.com/maps?q=loc:12.974,77.64',
  'https://www.google.com/maps/search/?api=1&query=12.974,77.64',
  'https://www.google.com/maps/search/12.974,+77.64?entry=tts',
  `https://www.google.com/maps/place/12%C2%B058'26.4%22N+77%C2%B038'24.0%22E/@12.9,77.6,17z`,
  'google.co.in/maps/place/100+Feet+Road/@12.974,77.64,17z',
  'https://maps.apple.com/?ll=12.974,77.64&q=Dropped%20Pin',
  'https://maps.apple.com/?q=Dropped%20Pin&ll=12.974,77.64',
  'https://www.openstreetmap.org/#map=17/12.974/77.64',
  'geo:12.974,77.64?z=17',
  'Come here: https://maps.google.com/?q=12.974,77.64 by 5',
])('reads the link %s', (text) => expectPosition(text, INDIRANAGAR));

test("prefers a link's marker to the centre of its view", () => {
  expectPosition(
    'https://www.google.com/maps/place/Toit/@12.95,77.61,14z/data=!4m6!3m5!8m2!3d12.974!4d77.64!16s',
    INDIRANAGAR,
  );
});

test('keeps the southern and western hemispheres', () => {
  expectPosition('33.9 S, 70.6 W', { lat: -33.9, lng: -70.6 });
  expectPosition('−33.9, −70.6', { lat: -33.9, lng: -70.6 });
});

test.each([
  'https://maps.app.goo.gl/abc123',
  'https://www.google.com/maps/place/Jhansi',
  'https://maps.google.com/?q=12%C2',
])('reports that %s has no coordinates', (text) =>
  expect(parseCoordinates(text).status).toBe('linkWithoutCoordinates'),
);

test.each([
  '12.974',
  '12.974, ',
  '12.974, 77.64, 15',
  '12.9, 77.6, 13.1, 77.7',
  '112.974, 77.64',
  '12.974, 277.64',
  `12°68'00"N 77°38'24"E`,
  '12.974 N, 77.64 N',
])('rejects %j', (text) => expect(parseCoordinates(text).status).toBe('invalid'));

test.each([
  '',
  'Indiranagar',
  'Sector 17',
  'Sector 17 Phase 2',
  '560038',
  'Lonavala',
  'Latur',
  'Sen',
  'झाँसी',
])('leaves %j to the search by name', (text) => expect(parseCoordinates(text).status).toBe('text'));

describe('properties', () => {
  const degrees = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
  const positionInIndia = fc.record({ lat: degrees(7, 37), lng: degrees(69, 97) });

  function toDms(value) {
    const tenths = Math.round(value * 36_000);
    return `${Math.floor(tenths / 36_000)}°${Math.floor(tenths / 600) % 60}'${(tenths % 600) / 10}"`;
  }

  const formatters = fc.constantFrom(
    ({ lat, lng }) => `${lat}, ${lng}`,
    ({ lat, lng }) => `${lng} ${lat}`,
    ({ lat, lng }) => `${lat}° N, ${lng}° E`,
    ({ lat, lng }) => `E ${lng} N ${lat}`,
    ({ lat, lng }) => `${toDms(lat)}N ${toDms(lng)}E`,
    ({ lat, lng }) => `${toDms(lng)}, ${toDms(lat)}`,
    ({ lat, lng }) => `https://www.google.com/maps/@${lat},${lng},17z`,
    ({ lat, lng }) =>
      `https://maps.google.com/?q=${encodeURIComponent(`${toDms(lat)}N ${toDms(lng)}E`)}`,
  );

  test('every notation of a position in India gives that position', async () => {
    await fc.assert(
      fc.property(positionInIndia, formatters, (position, format) =>
        expectPosition(format(position), position),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('no text throws or gives a position off the globe', async () => {
    const fragment = fc.constantFrom(
      ...`0 7 12 77 91 . , - ° ' " N E S % @ geo: https://x/?q=`.split(' '),
      ' ',
    );
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragment }));
    await fc.assert(
      fc.property(text, (input) => {
        const { position } = parseCoordinates(input);
        return !position || (Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 5000 },
    );
  });
});
