import { buildCompetitors, PIN } from '@/testing/scanBuilders';

import { fitCamera, NO_PADDING, panCamera, toScreenPoint, zoomCamera } from '../camera';
import { getCanvas, getContentBounds, isRedrawDue } from './canvas';
import { buildDotPaths } from './paths';

const SIZE = { width: 390, height: 700 };
const radiusCircle = { ...PIN, radiusM: 3000 };
const content = getContentBounds({ radiusCircle });
const fitted = fitCamera(radiusCircle, SIZE, NO_PADDING);
const closeUp = zoomCamera(fitted, 8, { x: 0, y: 0 });
const dots = buildCompetitors(4000, {}, 3000).map((shop, index) => ({
  ...shop,
  color: index % 4 ? 'ochre' : 'pink',
}));

const countDots = ({ path }) => path.split('M').length - 1;

test('a pan draws nothing again while the whole scan is near the view', () => {
  expect(getCanvas(content, panCamera(fitted, { x: 150, y: -150 }), SIZE)).toEqual(
    getCanvas(content, fitted, SIZE),
  );
});

test('a close-up is drawn again before its edge comes into view', () => {
  const canvas = getCanvas(content, closeUp, SIZE);
  let camera = closeUp;
  while (!isRedrawDue(closeUp, camera)) camera = panCamera(camera, { x: 10, y: 0 });

  expect(toScreenPoint(camera, { x: canvas.left, y: canvas.top }).x).toBeLessThan(
    -SIZE.width / 2 - 50,
  );
});

test('nothing is drawn far from the content', () => {
  expect(getCanvas(content, panCamera(fitted, { x: 5000, y: 0 }), SIZE)).toBeNull();
});

test('4,000 dots make one path for each colour, the commonest underneath', () => {
  const { paths } = buildDotPaths(getCanvas(content, fitted, SIZE), dots);

  expect(paths.map((path) => [path.color, countDots(path)])).toEqual([
    ['ochre', 3000],
    ['pink', 1000],
  ]);
});

test('a close-up leaves out the dots beyond its canvas', () => {
  const { paths } = buildDotPaths(getCanvas(content, closeUp, SIZE), dots);

  expect(countDots(paths[0])).toBeGreaterThan(0);
  expect(countDots(paths[0])).toBeLessThan(1000);
});
