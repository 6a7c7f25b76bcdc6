import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/stores/useSettingsStore';
import { restartApp, seedScan, seedSubscription } from '@/testing/appState';
import { buildBrand, buildOutlet, buildSweep } from '@/testing/franchiseBuilders';
import { mockApi } from '@/testing/mockApi';
import { pressButton, pressRadio } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildBusyScan, buildPopulation, buildScan } from '@/testing/scanBuilders';
import { getBrandPath } from '@/utils/navigation';

const busyScan = buildBusyScan();
const findHeading = (name) => screen.findByRole('heading', { name });

async function openBrand(
  overrides = {},
  { scan = busyScan, outletDistanceM = 300, ...sweep } = {},
) {
  const brand = buildBrand(overrides);
  const outlets = [buildOutlet(brand, outletDistanceM)];
  mockApi({
    '/franchise/brands': () => ({ data: [brand] }),
    '/franchise/outlets': () => ({ data: buildSweep({ outlets, ...sweep }) }),
  });
  seedSubscription();
  seedScan(scan);
  await renderApp(getBrandPath(scan.id, brand.id));
  await findHeading(brand.name);
}

async function enterRadius(text) {
  await pressButton('Enter the quoted radius');
  await fireEvent.changeText(screen.getByLabelText('Radius quoted'), text);
  await pressButton('Save');
}

test('a free user who follows a link sees the Paywall', async () => {
  seedScan(busyScan);
  await renderApp(getBrandPath(busyScan.id, 'amul'));

  expect(await findHeading('Know more before you invest')).toBeOnTheScreen();
});

test('a pin 300 m from an outlet with a 1 km radius overlaps', async () => {
  await openBrand({ protectedRadiusM: 1000 });

  expect(await findHeading('Overlaps')).toBeOnTheScreen();
  expect(
    screen.getByText('Your pin is inside the 1 km circle of an outlet 300 m away.'),
  ).toBeOnTheScreen();
});

test('Free says that it rests on mapped outlets', async () => {
  await openBrand({ protectedRadiusM: 1000 }, { outletDistanceM: 2500 });

  expect(await findHeading('Free')).toBeOnTheScreen();
  expect(screen.getByText(/rests on outlets in OpenStreetMap, November 2026/)).toBeOnTheScreen();
});

test('Free carries a warning where the map is thin or partial', async () => {
  await openBrand(
    { protectedRadiusM: 1000 },
    { scan: buildScan(), outlets: [], isFullyCovered: false },
  );

  expect(screen.getByText(/could easily be missing.*only part of the 10 km/)).toBeOnTheScreen();
});

test('an unknown radius gives the distance to the nearest outlet', async () => {
  await openBrand();

  expect(await findHeading('Unknown radius')).toBeOnTheScreen();
  expect(screen.getByText('The nearest mapped outlet is 300 m away.')).toBeOnTheScreen();
});

test('a quoted radius decides the verdict and outlives a restart', async () => {
  await openBrand();
  await enterRadius('1,000');
  await findHeading('Overlaps');

  await restartApp();
  await openBrand();

  expect(await findHeading('Overlaps')).toBeOnTheScreen();
});

test('a quoted radius is read in feet when the units are feet', async () => {
  await openBrand();
  await act(() => useSettingsStore.setState({ unitSystem: 'feet' }));

  await enterRadius('900');

  expect(await findHeading('Free')).toBeOnTheScreen();
  expect(screen.getByText('Using the 900 ft radius that you entered.')).toBeOnTheScreen();
});

test('an invalid radius gets a message and stays as typed', async () => {
  await openBrand();

  await enterRadius('2');

  expect(screen.getByText('That is less than 50 m. Write it like 1,000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Radius quoted')).toHaveDisplayValue('2');
});

test('a quoted radius can be removed', async () => {
  await openBrand();
  await enterRadius('1000');

  await pressButton('Change the quoted radius');
  await pressButton('Remove my figure');

  expect(await findHeading('Unknown radius')).toBeOnTheScreen();
});

test("the modelled payback stands beside the brand's claim, with its working", async () => {
  await openBrand();

  await pressRadio('Payback');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Show the working' })[0]);

  expect(screen.getByText('18–24 months')).toBeOnTheScreen();
  expect(screen.getByText(/₹20,00,000, the middle of the investment/)).toBeOnTheScreen();
});

test('ranked sites say that they avoid the protected circles', async () => {
  await openBrand({ protectedRadiusM: 500 });

  await pressRadio('Sites');

  expect(screen.getByText(/Every site is outside the 500 m circle/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan this spot' })).toBeOnTheScreen();
});

test('a circle that covers the scan leaves no site', async () => {
  await openBrand({ protectedRadiusM: 2000 });

  await pressRadio('Sites');

  expect(await findHeading('No clear site in this scan')).toBeOnTheScreen();
});

test('a brand that is closed to individuals shows the flag and no payback', async () => {
  await openBrand({ individualsAllowed: false, note: 'The company runs every store.' });

  expect(screen.getByText('Not open to individuals')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Payback' })).toBeNull();
});

test('a scan without real demand shows no rank or score for the brand', async () => {
  await openBrand({}, { scan: buildScan(buildPopulation(0)) });

  await pressRadio('Payback');

  expect(await screen.findByText('Too few customers here')).toBeOnTheScreen();
  expect(screen.queryByText(/No\. 1/)).toBeNull();
  expect(screen.queryByLabelText(/^Score /)).toBeNull();
});
