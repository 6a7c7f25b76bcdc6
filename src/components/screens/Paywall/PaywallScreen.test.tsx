import { act, screen } from '@testing-library/react-native';

import { requirePremium } from '@/stores/premiumGate';
import { seedSubscription } from '@/testing/appState';
import { pressButton, pressRadio } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';

import {
  createFakeBilling,
  type FakeBillingMode,
  useFakeBillingMode,
} from '../../../../dev/billing.fake';

const HEADING = 'Know more before you invest';

/** Opens the Paywall as a tap on a premium feature does, and returns that feature's action. */
async function tapPremiumFeature(mode: FakeBillingMode = 'active', billing = createFakeBilling()) {
  const action = jest.fn();
  await renderApp('/saved', { billing });
  await screen.findByRole('heading', { name: 'Your saved places' });
  useFakeBillingMode.setState(mode);
  await act(() => requirePremium('pdf', action));
  return action;
}

beforeEach(() => useFakeBillingMode.setState('active'));

test('a subscriber goes straight to the feature', async () => {
  seedSubscription();

  const action = await tapPremiumFeature();

  expect(action).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Mauka Premium')).not.toBeOnTheScreen();
});

test('a purchase returns to the screen and runs what was tapped', async () => {
  const action = await tapPremiumFeature();
  expect(action).not.toHaveBeenCalled();

  await pressButton('Subscribe');

  expect(await screen.findByRole('heading', { name: 'Your saved places' })).toBeOnTheScreen();
  expect(action).toHaveBeenCalledTimes(1);
});

test('the chosen plan is the one bought', async () => {
  const billing = createFakeBilling();
  await tapPremiumFeature('active', billing);

  await pressRadio(/Monthly/);
  expect(screen.getByText('₹199 a month. Renews until you cancel.')).toBeOnTheScreen();
  await pressButton('Subscribe');

  expect(await billing.getEntitlement()).toMatchObject({ productId: 'premium_monthly' });
});

test.each([
  ['cancelled', /You have not been charged/],
  ['refused', /The store refused/],
] as const)(
  'a %s purchase leaves the user on the free tier with a message',
  async (mode, message) => {
    const action = await tapPremiumFeature(mode);

    await pressButton('Subscribe');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(action).not.toHaveBeenCalled();
  },
);

test('the production billing reports the store as unreachable', async () => {
  await renderApp('/paywall');

  expect(await screen.findByText(/The store cannot be reached/)).toBeOnTheScreen();
});

test('Retry loads the plans once the store is back', async () => {
  await tapPremiumFeature('unreachable');
  await screen.findByText(/The store cannot be reached/);
  useFakeBillingMode.setState('active');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('a slow purchase that the user left still unlocks, but runs nothing', async () => {
  const action = await tapPremiumFeature();
  await screen.findByRole('button', { name: 'Subscribe' });
  useFakeBillingMode.setState('slow');

  await pressButton('Subscribe');
  expect(await screen.findByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
  await pressButton('Back');
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.getByText(/Premium is on/)).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});

test('restoring without a subscription says so', async () => {
  await tapPremiumFeature();

  await pressButton('Restore');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('restoring a purchase made on another phone runs what was tapped', async () => {
  const billing = createFakeBilling();
  const action = await tapPremiumFeature('active', billing);
  await billing.purchase('premium_yearly');

  await pressButton('Restore');

  expect(await screen.findByText('Your subscription is restored.')).toBeOnTheScreen();
  expect(action).toHaveBeenCalledTimes(1);
});

test('a deep link to a premium screen shows the Paywall, then the screen', async () => {
  await renderApp('/compare', { billing: createFakeBilling() });
  expect(await screen.findByRole('heading', { name: HEADING })).toBeOnTheScreen();

  await pressButton('Subscribe');

  expect(await screen.findByRole('heading', { name: 'Compare' })).toBeOnTheScreen();
});
