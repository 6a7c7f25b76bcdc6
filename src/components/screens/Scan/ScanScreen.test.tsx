import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { AppState } from 'react-native';

import { useScanStore } from '@/stores/useScanStore';
import { createFakeLocation } from '@/testing/fakeLocation';
import { layOutMap, tapMap } from '@/testing/mapActions';
import { mockApi } from '@/testing/mockApi';
import { setConnected } from '@/testing/network';
import { pressButton, pressRadio } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildBusyScan } from '@/testing/scanBuilders';

const JHANSI = { lat: 25.456, lng: 78.536 };
const FOUND = { status: 'found', position: JHANSI, accuracyM: 15, isLastKnown: false };
const scan = buildBusyScan();
const handleScan = jest.fn();

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getLastRequest = () => JSON.parse(handleScan.mock.lastCall[0].data);
const findReport = () => screen.findByRole('button', { name: 'See ranked ideas' });
const renderWithLocation = (overrides) =>
  renderApp('/', { location: createFakeLocation(overrides) });
const renderWithPosition = (result) =>
  renderWithLocation({ getPermission: async () => 'granted', getPosition: async () => result });

beforeEach(() => {
  setConnected(true);
  handleScan.mockReset().mockReturnValue({ data: scan });
  mockApi({
    '/scan': handleScan,
    '/localities': () => ({ data: [{ ...scan.localities[0], address: scan.address }] }),
  });
});

describe('location', () => {
  test('a first launch explains the permission before asking for it', async () => {
    const requestPermission = jest.fn(async () => 'granted');
    await renderWithLocation({ requestPermission, getPosition: async () => FOUND });
    expect(await screen.findByText('Start from where you stand')).toBeOnTheScreen();
    expect(await screen.findByText('Indiranagar, Bengaluru')).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();

    await pressButton('Allow');
    await pressButton('Scan this spot');

    await findReport();
    expect(getLastRequest()).toEqual({ ...JHANSI, radiusM: 1000 });
  });

  test('a refusal is explained, with a way to the system settings', async () => {
    const openSettings = jest.fn();
    await renderWithLocation({ openSettings });

    await pressButton('Use my location');
    await pressButton('Settings');

    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledWith('permission');
  });

  test('a permission granted in the system settings takes effect on return', async () => {
    const getPermission = jest.fn(async () => 'denied');
    await renderWithLocation({ getPermission, getPosition: async () => FOUND });
    await screen.findByText('Location is not allowed');

    getPermission.mockResolvedValue('granted');
    await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));

    expect(useScanStore.getState().pin).toEqual(JHANSI);
  });

  test.each([
    ['Your position is approximate', { ...FOUND, accuracyM: 2000 }],
    ['This is your last known position', { ...FOUND, isLastKnown: true }],
    ['Location is switched off', { status: 'servicesOff' }],
    ['We could not find you', { status: 'unavailable' }],
  ])('"%s" leaves the pin ready to scan', async (title, result) => {
    await renderWithPosition(result);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan this spot' })).toBeEnabled();
  });

  test('a failure of the location service is shown', async () => {
    await renderWithLocation({ getPermission: () => Promise.reject(new Error('No activity')) });

    expect(await screen.findByText('We could not find you')).toBeOnTheScreen();
  });

  test('a slow position holds back the scan and offers the map', async () => {
    await renderWithPosition(new Promise(() => {}));
    await screen.findByRole('button', { name: 'Finding you…' });

    await advanceTime(5000);

    expect(screen.getByText('Still looking for you')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan this spot' })).toBeDisabled();
  });

  test('a late position does not move a pin that the user has placed', async () => {
    const position = Promise.withResolvers();
    await renderWithPosition(position.promise);
    await layOutMap();
    await tapMap({ x: 100, y: 300 });
    await advanceTime(1);
    const placedPin = useScanStore.getState().pin;

    await act(async () => position.resolve(FOUND));
    await pressButton('Scan this spot');

    await findReport();
    expect(getLastRequest()).toEqual({ ...placedPin, radiusM: 1000 });
  });
});

describe('scanning', () => {
  test('uses the chosen radius', async () => {
    await renderApp('/');

    await pressRadio('3 km');
    await pressButton('Scan this spot');

    await findReport();
    expect(getLastRequest().radiusM).toBe(3000);
  });

  test.each([
    ['Cancel', 'button'],
    ['2 km', 'radio'],
    ['Search a town or area', 'button'],
  ])('a response that arrives after "%s" opens nothing', async (name, role) => {
    const response = Promise.withResolvers();
    handleScan.mockReturnValue(response.promise);
    await renderApp('/');
    await pressButton('Scan this spot');
    await screen.findByRole('button', { name: 'Scanning…' });

    await fireEvent.press(await screen.findByRole(role, { name }));
    response.resolve({ data: scan });
    await advanceTime(1000);

    expect(handleScan.mock.lastCall[0].signal.aborted).toBe(true);
    expect(useScanStore.getState().currentScan).toBeNull();
    expect(screen.queryByRole('button', { name: 'See ranked ideas' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test.each([
    ['The scan took too long', () => Promise.reject(new AxiosError('', AxiosError.ETIMEDOUT))],
    ['We could not reach Mauka', () => Promise.reject(new AxiosError('', AxiosError.ERR_NETWORK))],
    ['The scan did not finish', () => ({ status: 503 })],
  ])('"%s" offers Retry', async (title, fail) => {
    handleScan.mockImplementationOnce(fail);
    await renderApp('/');
    await pressButton('Scan this spot');
    await screen.findByText(title);

    await pressButton('Retry');

    expect(await findReport()).toBeOnTheScreen();
  });

  test.each([
    ['This spot is outside India', 422, 'outside_india'],
    ['Too many scans just now', 429, 'rate_limited'],
    ['This spot could not be scanned', 422, 'invalid_request'],
  ])('"%s" is not retried', async (title, status, code) => {
    handleScan.mockReturnValue({ status, data: { code } });
    await renderApp('/');

    await pressButton('Scan this spot');
    await advanceTime(30_000);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(handleScan).toHaveBeenCalledTimes(1);
  });

  test('is disabled offline', async () => {
    setConnected(false);

    await renderApp('/');

    expect(await screen.findByText('Scanning needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scan this spot' })).toBeDisabled();
  });
});
