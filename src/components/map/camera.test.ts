import { getPosition, PIN } from '@/testing/scanBuilders';

import {
  fitCamera,
  fromScreenPoint,
  getMetresPerPoint,
  MIN_RESOLUTION,
  toLatLng,
  toScreenPoint,
  toWorldPoint,
  zoomCamera,
} from './camera';
import { getScale } from './scale';

const SIZE = { width: 390, height: 800 };
const camera = fitCamera({ ...PIN, radiusM: 1000 }, SIZE, { top: 0, bottom: 0 });

test('a position survives the round trip through the world', () => {
  const leh = { lat: 34.164, lng: 77.585 };

  expect(toLatLng(toWorldPoint(leh))).toEqual({
    lat: expect.closeTo(leh.lat, 9),
    lng: expect.closeTo(leh.lng, 9),
  });
});

test('a metre has the same length on screen eastwards and northwards', () => {
  const project = (position) => toScreenPoint(camera, toWorldPoint(position));
  const expectedLength = 1000 / getMetresPerPoint(camera);

  expect(project(getPosition(1000, 0)).x - project(PIN).x).toBeCloseTo(expectedLength, 1);
  expect(project(PIN).y - project(getPosition(0, 1000)).y).toBeCloseTo(expectedLength, 1);
});

test('the fitted circle stays clear of the padding', () => {
  const paddedCamera = fitCamera({ ...PIN, radiusM: 1000 }, SIZE, { top: 100, bottom: 450 });
  const getTop = (northM) =>
    toScreenPoint(paddedCamera, toWorldPoint(getPosition(0, northM))).y + SIZE.height / 2;

  expect(getTop(1000)).toBeGreaterThan(100);
  expect(getTop(-1000)).toBeLessThan(350);
});

test('zooming keeps the anchor in place', () => {
  const anchor = { x: 80, y: -120 };
  const { x, y } = toScreenPoint(zoomCamera(camera, 3, anchor), fromScreenPoint(camera, anchor));

  expect([x, y]).toEqual([expect.closeTo(80), expect.closeTo(-120)]);
});

test('zooming stops at the limit', () => {
  expect(zoomCamera(camera, 1e6, { x: 0, y: 0 }).resolution).toBe(MIN_RESOLUTION);
});

test('the scale is a round length in either unit system', () => {
  expect(getScale(6.25, 'metres')).toEqual({ lengthM: 500, width: 80 });
  expect(getScale(6.25, 'feet').lengthM).toBeCloseTo(304.8);
});
