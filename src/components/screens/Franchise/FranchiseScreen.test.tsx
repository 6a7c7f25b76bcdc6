import { fireEvent, screen } from '@testing-library/react-native';

import { seedScan, seedStoredScan, seedSubscription } from '@/testing/appState';
import { buildBrand, buildOutlet, buildSweep } from '@/testing/franchiseBuilders';
import { mockApi } from '@/testing/mockApi';
import { setConnected } from '@/testing/network';
import { pressButton } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildBusyScan, buildPopulation, buildScan } from '@/testing/scanBuilders';

const chai = buildBrand({ name: 'Chai Adda', protectedRadiusM: 500 });
const dominos = buildBrand({ name: "Domino's", individualsAllowed: false });
const listBrands = jest.fn();
const findBrandCard = (name) => screen.findByRole('button', { name });

function mockFranchiseApi(sweep = buildSweep({ outlets: [buildOutlet(chai, 1200)] })) {
  mockApi({ '/franchise/brands': listBrands, '/franchise/outlets': () => ({ data: sweep }) });
}

async function openTab(scan = buildBusyScan()) {
  seedSubscription();
  seedScan(scan);
  await renderApp('/franchise');
}

beforeEach(() => {
  setConnected(true);
  listBrands.mockReset().mockReturnValue({ data: [dominos, chai] });
  mockFranchiseApi();
});

test('a free user sees the locked tab, and no request is made', async () => {
  seedScan(buildBusyScan());
  await renderApp('/franchise');

  expect(await screen.findByRole('button', { name: 'See Premium plans' })).toBeOnTheScreen();
  expect(listBrands).not.toHaveBeenCalled();
});

test('without a scan the tab asks for one', async () => {
  seedSubscription();
  await renderApp('/franchise');

  expect(await screen.findByRole('heading', { name: 'Scan a spot first' })).toBeOnTheScreen();
});

test('a brand shows its rank, payback, investment and territory', async () => {
  await openTab();

  expect(await findBrandCard(/Chai Adda/)).toHaveTextContent(
    /No\. 1.*\d+ months.*₹15–25 lakh.*1\.2 km away.*Free/,
  );
});

test('a scan without real demand shows a notice instead of ranks and scores', async () => {
  await openTab(buildScan(buildPopulation(0)));

  expect(await findBrandCard(/Chai Adda/)).not.toHaveTextContent(/No\. 1/);
  expect(screen.queryByLabelText(/^Score /)).toBeNull();
  expect(screen.getByText('Too few customers here')).toBeOnTheScreen();
});

test('a brand that is closed to individuals has the flag and no price', async () => {
  await openTab();

  const card = await findBrandCard(/Domino's/);
  expect(card).toHaveTextContent(/Not open to individuals/);
  expect(card).not.toHaveTextContent(/₹/);
});

test('the search forgives spelling', async () => {
  await openTab();

  await fireEvent.changeText(await screen.findByRole('searchbox'), 'dominoes');

  expect(await findBrandCard(/Domino's/)).toBeOnTheScreen();
  expect(screen.queryByText('Chai Adda')).toBeNull();
});

test('a search without a match says so', async () => {
  await openTab();

  await fireEvent.changeText(await screen.findByRole('searchbox'), 'zzzz');

  expect(screen.getByRole('heading', { name: 'No such brand in our list' })).toBeOnTheScreen();
});

test('a region without map data is never free', async () => {
  mockFranchiseApi(buildSweep({ mapDataDate: null }));
  await openTab();

  expect(await findBrandCard(/Chai Adda/)).toHaveTextContent(/No map data/);
  expect(screen.queryByText('Free')).toBeNull();
});

test('the latest stored scan is used, and another can be chosen', async () => {
  await seedStoredScan(
    buildBusyScan({ lat: 25.456, scannedAt: '2027-01-01T09:00:00Z' }),
    'Near home',
  );
  await seedStoredScan(buildBusyScan({ address: 'Domlur, Bengaluru' }));
  seedSubscription();
  await renderApp('/franchise');

  await pressButton('Change place: Domlur, Bengaluru');
  await pressButton(/Near home/);

  await screen.findByRole('button', { name: 'Change place: Near home' });
  await findBrandCard(/Chai Adda/);
  expect(listBrands.mock.lastCall[0].params.lat).toBe(25.456);
});

test('a server error can be retried', async () => {
  listBrands.mockReturnValueOnce({ status: 503 });
  await openTab();

  await pressButton('Retry');

  expect(await findBrandCard(/Chai Adda/)).toBeOnTheScreen();
});

test('a refused request offers no retry', async () => {
  listBrands.mockReturnValue({ status: 422 });
  await openTab();

  await screen.findByRole('heading', { name: 'The brands did not load' });
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('offline, the tab asks for a connection', async () => {
  setConnected(false);
  await openTab();

  expect(
    await screen.findByRole('heading', { name: 'Franchise checks need a connection' }),
  ).toBeOnTheScreen();
  expect(listBrands).not.toHaveBeenCalled();
});
