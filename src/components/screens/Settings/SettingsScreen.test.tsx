import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MS_PER_HOUR } from '@/constants/time';
import { NO_ENTITLEMENT, storeBilling } from '@/services/billing';
import { restartApp, seedStoredScan, seedSubscription, simulateRestart } from '@/testing/appState';
import { pressButton, pressRadio } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildScan } from '@/testing/scanBuilders';

async function openAsSubscriber(remainingHours: number) {
  seedSubscription(new Date(Date.now() + remainingHours * MS_PER_HOUR).toISOString());
  await simulateRestart();
  await renderApp('/settings');
}

test('feet apply to other screens, also after a restart', async () => {
  await seedStoredScan(buildScan({ radiusM: 500 }), 'Corner shop');
  await renderApp('/settings');

  await pressRadio('Feet');
  await restartApp();
  await renderApp('/saved');

  expect(await screen.findByText(/1,640 ft/)).toBeOnTheScreen();
});

test('the disclaimer and the data credits are shown', async () => {
  await renderApp('/settings');

  expect(await screen.findByText(/modelled estimates, not guarantees/)).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('cancelling clear-all keeps the data', async () => {
  await seedStoredScan(buildScan(), 'Corner shop');
  await renderApp('/settings');

  await pressButton('Clear all data');
  await pressButton('Cancel');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Saved' }));

  expect(await screen.findByText('Corner shop')).toBeOnTheScreen();
});

test('clear-all removes every key and the live state', async () => {
  seedSubscription();
  await seedStoredScan(buildScan(), 'Corner shop');
  await renderApp('/settings');
  await pressRadio('Dark');

  await pressButton('Clear all data');
  await pressButton('Delete all');

  await screen.findByText('All data cleared');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

test('a stored subscription holds while the store is unreachable', async () => {
  await openAsSubscriber(48);

  expect(await screen.findByText(/Premium until/)).toBeOnTheScreen();
});

test('a subscription that expired while the app was closed has lapsed', async () => {
  await openAsSubscriber(-1);

  expect(await screen.findByText(/Premium ended on/)).toBeOnTheScreen();
});

test('a subscription ends at its expiry while the app is open', async () => {
  await openAsSubscriber(2.5);
  await act(() => jest.advanceTimersByTimeAsync(2.4 * MS_PER_HOUR));
  expect(screen.getByText(/Premium until/)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(0.1 * MS_PER_HOUR));

  expect(screen.getByText(/Premium ended on/)).toBeOnTheScreen();
});

test('a subscription that expired in the background ends on return', async () => {
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  await openAsSubscriber(48);
  await screen.findByText(/Premium until/);

  jest.setSystemTime(Date.now() + 49 * MS_PER_HOUR);
  await act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText(/Premium ended on/)).toBeOnTheScreen();
});

test('a store that reports no subscription ends the stored one', async () => {
  seedSubscription();

  await renderApp('/settings', {
    billing: { ...storeBilling, getEntitlement: async () => NO_ENTITLEMENT },
  });

  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});
