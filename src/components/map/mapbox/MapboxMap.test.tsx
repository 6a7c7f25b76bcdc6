import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import 'expo-router/testing-library';
import { NativeModules } from 'react-native';

import { AppProviders } from '@/components/screens/Root/AppProviders';
import { createProjection } from '@/domain/geo/distance';
import { ServicesContext } from '@/hooks/useServices';
import { queryClient } from '@/http/queryClient';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { layOutMap } from '@/testing/mapActions';
import { setConnected } from '@/testing/network';
import { pressButton } from '@/testing/press';
import { buildCompetitors, getPosition, PIN } from '@/testing/scanBuilders';

import { AreaMap } from '../AreaMap';
import { loadMapboxMap } from './loadMapboxMap';
import { LOAD_TIMEOUT_MS, MAX_ERROR_COUNT } from './useLoadMonitor';

const { EventTypes } = NativeModules.RNMBXModule;
// The library's Jest set-up omits these events.
Object.assign(EventTypes, { MapLoadingError: 'MapLoadingError', CameraChanged: 'CameraChanged' });

const focus = { ...PIN, radiusM: 1000 };
const buildStyle = (worldview) => ({
  layers: [{ filter: ['all', ['match', ['get', 'worldview'], ['all', worldview], true, false]] }],
});

const getNativeViews = (type) => screen.root.queryAll((element) => element.type === type);
const getMapView = () => getNativeViews('RNMBXMapView')[0];
const getFeatures = (id) =>
  JSON.parse(getNativeViews('RNMBXShapeSource').find(({ props }) => props.id === id).props.shape)
    .features;
const toPointPayload = ({ lat, lng }) => ({ geometry: { type: 'Point', coordinates: [lng, lat] } });
const sendMapEvent = (type, payload = {}) =>
  act(async () => getMapView().props.onMapChange({ nativeEvent: { type, payload } }));
const tapMapView = (position) =>
  act(async () =>
    getMapView().props.onPress({ nativeEvent: { payload: toPointPayload(position) } }),
  );
const isGridShown = () => screen.queryByTestId('grid-map') !== null;

async function renderMap(props) {
  const TileMap = loadMapboxMap('pk.test');
  const buildTree = () => (
    <ServicesContext value={{ TileMap }}>
      <AreaMap label="Map" focus={focus} pin={PIN} {...props} />
    </ServicesContext>
  );
  await render(buildTree(), { wrapper: AppProviders });
  await layOutMap('tile-map');
  await act(() => jest.advanceTimersByTimeAsync(10));
  // The library mounts its native view after its own first layout.
  const [, container] = screen.container.queryAll(({ props }) => props.onLayout).slice(-2);
  if (!isGridShown()) await fireEvent(container, 'layout', { nativeEvent: { layout: {} } });
  return { rerender: () => screen.rerender(buildTree()) };
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
  // The library addresses its native views by handle, and Jest's renderer has none.
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
  setConnected(true);
  jest.spyOn(axios, 'get').mockResolvedValue({ data: buildStyle('US') });
});

describe('loadMapboxMap', () => {
  test('gives no renderer without a token', () => {
    expect(loadMapboxMap(undefined)).toBeNull();
  });

  test('gives no renderer without the native module', () => {
    const nativeModule = jest.replaceProperty(NativeModules, 'RNMBXModule', undefined);

    expect(loadMapboxMap('pk.test')).toBeNull();
    nativeModule.restore();
  });
});

describe('base map', () => {
  test("uses India's worldview and keeps the attribution", async () => {
    await renderMap();

    expect(JSON.parse(getMapView().props.styleURL)).toEqual(buildStyle('IN'));
    expect(getMapView().props).toMatchObject({ attributionEnabled: true, logoEnabled: true });
    expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  });

  test.each(['light', 'dark'])('follows the %s theme', async (theme) => {
    useSettingsStore.setState({ theme });

    await renderMap();

    expect(axios.get.mock.lastCall[0]).toContain(`/${theme}-v11`);
  });

  test('opens on the focus at street level', async () => {
    await renderMap();

    const { defaultStop } = getNativeViews('RNMBXCamera')[0].props;
    expect(JSON.parse(defaultStop.centerCoordinate).geometry.coordinates).toEqual([
      expect.closeTo(PIN.lng, 2),
      expect.closeTo(PIN.lat, 2),
    ]);
    expect(defaultStop.zoom).toBeCloseTo(13.6, 1);
  });
});

describe('layers', () => {
  test('4,000 dots are one source and no annotation views', async () => {
    const dots = buildCompetitors(4000).map((shop) => ({
      ...shop,
      id: shop.placeId,
      color: 'pink',
    }));

    await renderMap({ dots, selectedDotId: dots[7].id });

    expect(getFeatures('dots')).toHaveLength(4000);
    expect(getFeatures('selected-dot')).toMatchObject([toPointPayload(dots[7])]);
    expect(getNativeViews('RNMBXMarkerView')).toEqual([]);
  });

  test.each([
    ['radius', { radiusCircle: { ...PIN, radiusM: 750 } }],
    ['walking-ring', { walkingRing: { ...PIN, radiusM: 750 } }],
    ['circles', { circles: [{ ...PIN, radiusM: 750, color: 'red' }] }],
  ])('the %s source has its radius in metres', async (id, props) => {
    await renderMap(props);

    const { getDistanceM } = createProjection(PIN);
    const [ring] = getFeatures(id)[0].geometry.coordinates;
    expect(new Set(ring.map(([lng, lat]) => Math.round(getDistanceM({ lat, lng }))))).toEqual(
      new Set([750]),
    );
  });

  test('a hotter cell is more opaque', async () => {
    await renderMap({
      heat: { cells: [0.2, 0.9].map((weight) => ({ ...PIN, weight })), cellSizeM: 100 },
    });

    const [cool, hot] = getFeatures('heat');
    expect(hot.properties.opacity).toBeGreaterThan(cool.properties.opacity);
  });
});

describe('touches', () => {
  test('a tap or a drag moves the pin', async () => {
    const onPinMove = jest.fn();
    await renderMap({ onPinMove });

    await tapMapView(getPosition(100));
    const { onMapboxPointAnnotationDragEnd } = getNativeViews('RNMBXPointAnnotation')[0].props;
    onMapboxPointAnnotationDragEnd({ nativeEvent: { payload: toPointPayload(getPosition(200)) } });

    expect(onPinMove.mock.calls).toEqual([[getPosition(100)], [getPosition(200)]]);
  });

  test('the reach of a tap follows the zoom', async () => {
    const onDotPress = jest.fn();
    await renderMap({ dots: [{ id: 'shop', color: 'pink', ...PIN }], onDotPress });

    await tapMapView(getPosition(80));
    await sendMapEvent(EventTypes.MapIdle, {
      properties: { center: [PIN.lng, PIN.lat], zoom: 17 },
    });
    await tapMapView(getPosition(80));

    expect(onDotPress.mock.calls).toEqual([['shop'], [null]]);
  });

  test('a marker reports its rank', async () => {
    const onMarkerPress = jest.fn();
    await renderMap({ markers: [{ rank: 3, label: 'Spot 3', ...PIN }], onMarkerPress });

    await pressButton('Spot 3');

    expect(onMarkerPress).toHaveBeenCalledWith(3);
  });
});

describe('falling back to the grid', () => {
  test('when the style cannot be downloaded', async () => {
    axios.get.mockRejectedValue(new Error('401'));

    await renderMap();

    expect(isGridShown()).toBe(true);
  });

  test('when the style has no worldview to set', async () => {
    axios.get.mockResolvedValue({ data: { layers: [] } });

    await renderMap();

    expect(isGridShown()).toBe(true);
  });

  test('when loading times out', async () => {
    await renderMap();

    await act(() => jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS));

    expect(isGridShown()).toBe(true);
  });

  test('on an error before the map has loaded', async () => {
    await renderMap();

    await sendMapEvent(EventTypes.MapLoadingError);

    expect(isGridShown()).toBe(true);
    expect(screen.getByRole('img', { name: 'Your pin' })).toBeOnTheScreen();
  });

  test('after loading, on a run of errors but not on one', async () => {
    await renderMap();
    await sendMapEvent(EventTypes.DidFinishLoadingMap);

    await sendMapEvent(EventTypes.MapLoadingError);
    await act(() => jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS));
    expect(isGridShown()).toBe(false);

    for (let count = 0; count < MAX_ERROR_COUNT; count++)
      await sendMapEvent(EventTypes.MapLoadingError);
    expect(isGridShown()).toBe(true);
  });

  test('until the connection returns', async () => {
    const { rerender } = await renderMap();
    await sendMapEvent(EventTypes.MapLoadingError);

    setConnected(false);
    await rerender();
    setConnected(true);
    await rerender();

    expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
  });
});
