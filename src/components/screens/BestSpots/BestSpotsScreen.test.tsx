import { act, screen } from '@testing-library/react-native';

import { CATALOGUE } from '@/domain/ideas/catalogue';
import { findBestSpots } from '@/domain/spots/findBestSpots';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { seedScan, seedSubscription } from '@/testing/appState';
import { mockApi } from '@/testing/mockApi';
import { pressButton, pressRadio } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import {
  buildBusyScan,
  buildCompetitor,
  buildPoi,
  buildScan,
  getPosition,
} from '@/testing/scanBuilders';
import { getIdeaPath } from '@/utils/navigation';

const busyScan = buildBusyScan();
const oneMarketScan = buildScan({
  competitors: Array.from({ length: 12 }, () => buildCompetitor(getPosition(10, 310))),
  pois: [buildPoi({ type: 'mall', name: 'Orion Mall', ...getPosition(10, 310) })],
});

async function openSpots(scan = busyScan) {
  seedSubscription();
  seedScan(scan);
  await renderApp(getIdeaPath(scan.id, 'pharmacy', 'spots'));
  await screen.findByRole('heading', { name: 'Best spots' });
}

test('a free user who follows a link sees the Paywall', async () => {
  seedScan(busyScan);
  await renderApp(getIdeaPath(busyScan.id, 'pharmacy', 'spots'));

  expect(
    await screen.findByRole('heading', { name: 'Know more before you invest' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Nearest competitor/)).toBeNull();
});

test('choosing a spot shows its score', async () => {
  const spots = findBestSpots(busyScan, CATALOGUE.pharmacy);
  await openSpots();
  expect(screen.getByLabelText(`Score ${spots[0].score} out of 100`)).toBeOnTheScreen();

  await pressRadio('5');

  expect(screen.getByLabelText(`Score ${spots[4].score} out of 100`)).toBeOnTheScreen();
});

test('a spot is named by its landmark and placed from the pin', async () => {
  await openSpots(oneMarketScan);

  expect(screen.getByRole('heading', { name: 'Near Orion Mall' })).toBeOnTheScreen();
  expect(screen.getByText('300 m north of your pin')).toBeOnTheScreen();
});

test('a missing competitor reads as none mapped, in the chosen units', async () => {
  await openSpots(oneMarketScan);
  expect(screen.getByText(/none mapped within 600 m/)).toBeOnTheScreen();

  await act(() => useSettingsStore.setState({ unitSystem: 'feet' }));

  expect(screen.getByText(/none mapped within 1,970 ft/)).toBeOnTheScreen();
});

test('fewer than five spots are explained', async () => {
  await openSpots(oneMarketScan);

  expect(screen.getAllByRole('radio')).toHaveLength(1);
  expect(screen.getByText(/Only one spot/)).toBeOnTheScreen();
});

test('a scan without places says why there is no spot', async () => {
  await openSpots(buildScan());

  expect(screen.getByRole('heading', { name: 'No spot to suggest' })).toBeOnTheScreen();
});

test('"Scan this spot" scans the chosen spot and opens its report', async () => {
  const { lat, lng } = findBestSpots(busyScan, CATALOGUE.pharmacy)[1];
  const handleScan = jest.fn(() => ({ data: buildBusyScan({ address: 'Domlur, Bengaluru' }) }));
  mockApi({ '/scan': handleScan });
  await openSpots();

  await pressRadio('2');
  await pressButton('Scan this spot');

  expect(await screen.findByRole('heading', { name: 'Domlur' })).toBeOnTheScreen();
  expect(JSON.parse(handleScan.mock.calls[0][0].data)).toEqual({ lat, lng, radiusM: 1000 });
});
