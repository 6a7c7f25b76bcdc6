import { act, render, screen } from '@testing-library/react-native';
import 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppProviders } from '@/components/screens/Root/AppProviders';
import { getDistanceM } from '@/domain/geo/distance';
import { getMapPoint, layOutMap, tapMap } from '@/testing/mapActions';
import { pressButton } from '@/testing/press';
import { getPosition, PIN } from '@/testing/scanBuilders';

import { GridMap } from './GridMap';

const focus = { ...PIN, radiusM: 1000 };
const HIDDEN = { includeHiddenElements: true };

const buildMap = (props) => <GridMap label="Map" focus={focus} pin={PIN} {...props} />;
const buildName = (name, eastM, northM) => ({ id: name, name, ...getPosition(eastM, northM) });
const getDrawnNames = (names) =>
  names.map(({ name }) => name).filter((name) => screen.queryByText(name, HIDDEN));

async function renderMap(props) {
  await render(buildMap(props), { wrapper: AppProviders });
  await layOutMap();
}

test('shows the credit, the scale and the radius', async () => {
  await renderMap({ radiusCircle: focus });

  expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  expect(screen.getByText('500 m', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText('1 km')).toBeOnTheScreen();
});

test('a tap places the pin at the tapped position', async () => {
  const onPinMove = jest.fn();
  await renderMap({ onPinMove });

  await tapMap(getMapPoint(getPosition(400, -300), focus));

  expect(getDistanceM(onPinMove.mock.lastCall[0], getPosition(400, -300))).toBeLessThan(1);
});

test('a drag moves the pin by the dragged distance', async () => {
  const onPinMove = jest.fn();
  await renderMap({ onPinMove });
  const translationX = getMapPoint(getPosition(250), focus).x - getMapPoint(PIN, focus).x;

  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-pin-drag'), [
      {},
      {},
      { translationX },
      { translationX },
    ]),
  );

  expect(getDistanceM(onPinMove.mock.lastCall[0], getPosition(250))).toBeLessThan(1);
});

test('a tap selects the nearest dot, or none when all are out of reach', async () => {
  const onDotPress = jest.fn();
  const dots = [300, 360].map((eastM) => ({
    id: `dot-${eastM}`,
    color: 'ochre',
    ...getPosition(eastM),
  }));
  await renderMap({ dots, onDotPress });

  await tapMap(getMapPoint(getPosition(345), focus));
  await tapMap(getMapPoint(getPosition(-500), focus));

  expect(onDotPress.mock.calls).toEqual([['dot-360'], [null]]);
});

test('a marker reports its rank, and shows when it is selected', async () => {
  const onMarkerPress = jest.fn();
  const markers = [1, 2].map((rank) => ({
    rank,
    label: `Spot ${rank}`,
    ...getPosition(rank * 300),
  }));
  await renderMap({ markers, selectedMarkerRank: 1, onMarkerPress });

  await pressButton('Spot 2');

  expect(onMarkerPress).toHaveBeenCalledWith(2);
  expect(screen.getByRole('button', { name: 'Spot 1' })).toBeSelected();
});

test('the zoom buttons change the scale', async () => {
  await renderMap();

  await pressButton('Zoom out');

  expect(await screen.findByText('1 km', HIDDEN)).toBeOnTheScreen();
});

test("new padding keeps the user's zoom, and a new focus resets it", async () => {
  await renderMap();
  await pressButton('Zoom in');

  await screen.rerender(buildMap({ padding: { top: 0, bottom: 40 } }));
  expect(screen.getByText('200 m', HIDDEN)).toBeOnTheScreen();

  await screen.rerender(buildMap({ focusKey: 'again' }));
  expect(await screen.findByText('500 m', HIDDEN)).toBeOnTheScreen();
});

test('a map that is not interactive has no zoom buttons', async () => {
  await renderMap({ isInteractive: false });

  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});

test('a name is left out when it would cover the pin, an earlier name or a control', async () => {
  const areaNames = [
    buildName('Clear', -400, 600),
    buildName('On the first name', -400, 600),
    buildName('On the pin', 0, 130),
    buildName('On the scale', -850, -2030),
    buildName('Out of view', 3000, 0),
  ];

  await renderMap({ areaNames });

  expect(getDrawnNames(areaNames)).toEqual(['Clear']);
});
