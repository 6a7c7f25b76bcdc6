import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useSettingsStore } from '@/stores/useSettingsStore';
import { seedScan, seedStoredScan } from '@/testing/appState';
import { mockApi } from '@/testing/mockApi';
import { setConnected } from '@/testing/network';
import { pressButton, pressRadio } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import {
  buildCompetitor,
  buildCompetitors,
  buildPoi,
  buildPois,
  buildScan,
  getPosition,
} from '@/testing/scanBuilders';
import { getReportPath } from '@/utils/navigation';

const FEW_BUSINESSES = 'Few mapped businesses here — estimates are low confidence.';
const competitors = [
  buildCompetitor({ name: 'Far Café', category: 'cafe', ...getPosition(0, 600) }),
  buildCompetitor({ name: 'Near Café', category: 'cafe', hours: { opensAt: 540, closesAt: 1260 } }),
  buildCompetitor({ name: '', category: 'bakery', ...getPosition(-300) }),
  ...buildCompetitors(12, { category: 'pharmacy', rating: 4.2, ...getPosition(0, -480) }),
];

const getShopRows = () => screen.getAllByRole('button', { name: / · \d+ m / });

async function renderReport(overrides = {}) {
  const scan = buildScan({ competitors, ...overrides });
  seedScan(scan);
  await renderApp(getReportPath(scan.id));
  await screen.findByRole('button', { name: 'See ranked ideas' });
}

beforeEach(() => setConnected(true));

describe('competitors', () => {
  test('sectors show their counts and ratings, without the shops beyond the radius', async () => {
    await renderReport({ bufferCompetitors: buildCompetitors(5, { category: 'cafe' }) });

    expect(screen.getByRole('heading', { name: '15 shops' })).toBeOnTheScreen();
    expect(screen.getByText('Cafés 2 · Bakeries 1 · No ratings')).toBeOnTheScreen();
    expect(screen.getByText('Pharmacies 12 · 4.2 ★ average')).toBeOnTheScreen();
    expect(screen.getByText('Thinly mapped')).toBeOnTheScreen();
    expect(screen.queryByText(FEW_BUSINESSES)).toBeNull();
  });

  test('a sector lists its shops, nearest first', async () => {
    await renderReport();

    await pressButton(/Food and drink/);

    const [first, second, third] = getShopRows();
    expect(first).toHaveTextContent(/^Near Café.*100 m east/);
    expect(second).toHaveTextContent(/^Unnamed bakery/);
    expect(third).toHaveTextContent(/^Far Café/);
  });

  test('a category narrows the list', async () => {
    await renderReport();
    await pressButton(/Food and drink/);

    await pressRadio('Bakeries 1');

    expect(getShopRows()).toHaveLength(1);
  });

  test('a long list renders only its first rows', async () => {
    await renderReport({
      competitors: buildCompetitors(4000, { category: 'cafe', ...getPosition(200) }),
    });

    await pressButton(/Food and drink/);

    expect(getShopRows().length).toBeLessThan(50);
  });

  test('a shop opens with its hours', async () => {
    await renderReport();
    await pressButton(/Food and drink/);

    await pressButton(/Near Café/);

    expect(
      within(screen.getByTestId('shop-card')).getByText('9 am – 9 pm · No ratings'),
    ).toBeOnTheScreen();
  });

  (Platform.OS === 'android' ? test : test.skip)(
    'the back button leaves a sector first',
    async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderReport();
      await pressButton(/Food and drink/);

      await act(async () => addListener.mock.lastCall[1]());

      expect(screen.getByRole('heading', { name: '15 shops' })).toBeOnTheScreen();
    },
  );
});

describe('people', () => {
  test('the population is a rounded, modelled estimate with its range and source', async () => {
    await renderReport({ pois: [...buildPois(7, { type: 'office' }), buildPoi()] });

    await pressRadio('People');

    expect(screen.getByText('47,000')).toBeOnTheScreen();
    expect(screen.getByText('Likely 28,000 to 80,000 · 15,000 per km²')).toBeOnTheScreen();
    expect(
      screen.getByText(/modelled estimate, not a head count.*November 2026/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Age 25-44: 33%')).toBeOnTheScreen();
    expect(screen.getByText('Offices').parent).toHaveTextContent('7Offices');
  });

  test('lengths and density follow the units', async () => {
    await renderReport();
    await act(async () => useSettingsStore.setState({ unitSystem: 'feet' }));

    await pressRadio('People');

    expect(screen.getByText('People living within 3,280 ft')).toBeOnTheScreen();
    expect(screen.getByText(/39,000 per sq mi/)).toBeOnTheScreen();
  });
});

describe('heatmap', () => {
  test('a zone is named in the list and selected on the map', async () => {
    await renderReport({
      heatCells: [{ ...getPosition(0, -480), weight: 1 }],
      pois: [buildPoi({ type: 'metro_station', name: 'Halasuru', ...getPosition(0, -500) })],
    });
    await pressRadio('Heatmap');

    await pressButton(/Near Halasuru metro/);

    expect(screen.getByText('12 shops, 1 other place · 480 m south')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Zone 1 on the map' })).toBeSelected();
  });

  test('without activity it says that too little is mapped', async () => {
    await renderReport();

    await pressRadio('Heatmap');

    expect(screen.getByText(/Too few places are mapped here/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  const { dataSources } = buildScan();

  test('an empty map does not read as free of competition', async () => {
    await renderReport({ competitors: [] });

    expect(screen.getByText(FEW_BUSINESSES)).toBeOnTheScreen();
    expect(screen.getByText(/An empty map does not mean an empty market/)).toBeOnTheScreen();
  });

  test('a region that is not loaded shows unknown counts, not zeros', async () => {
    await renderReport({ competitors: [], dataSources: { ...dataSources, mapDataDate: null } });

    await pressRadio('People');

    expect(screen.getByText('No shop data for this region yet')).toBeOnTheScreen();
    expect(screen.getByText('Offices').parent).toHaveTextContent('–Offices');
  });

  test.each(['Competitors', 'People', 'Heatmap'])('sample data is labelled in %s', async (view) => {
    await renderReport({ dataSources: { ...dataSources, isSample: true } });

    await pressRadio(view);

    expect(screen.getByText('Sample data')).toBeOnTheScreen();
  });

  test('a stored scan shows its date, and scanning again shows the fresh result', async () => {
    const storedScan = buildScan({ competitors });
    await seedStoredScan(storedScan);
    mockApi({ '/scan': () => ({ data: buildScan({ competitors: buildCompetitors(20) }) }) });
    await renderApp(getReportPath(storedScan.id));
    await screen.findByText(/Stored scan from 10 Jan 2027/);

    await pressButton('Scan again');

    expect(await screen.findByRole('heading', { name: '20 shops' })).toBeOnTheScreen();
    expect(screen.queryByText(/Stored scan from/)).toBeNull();
  });

  test('offline, a stored scan opens and cannot be scanned again', async () => {
    const storedScan = buildScan({ competitors });
    await seedStoredScan(storedScan);
    setConnected(false);

    await renderApp(getReportPath(storedScan.id));

    expect(await screen.findByRole('button', { name: 'Scan again' })).toBeDisabled();
    expect(screen.getByRole('heading', { name: '15 shops' })).toBeOnTheScreen();
  });
});
