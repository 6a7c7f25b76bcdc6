import { fireEvent, screen } from '@testing-library/react-native';

import { useScanStore } from '@/stores/useScanStore';
import { mockApi } from '@/testing/mockApi';
import { setConnected } from '@/testing/network';
import { pressButton } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';

const JHANSI = { lat: 25.456, lng: 78.536 };
const locality = {
  id: 'g1',
  name: 'Jhansi',
  kind: 'city',
  parentName: 'Uttar Pradesh',
  address: 'Jhansi, Uttar Pradesh',
  ...JHANSI,
};
const handleSearch = jest.fn();

async function enterQuery(text) {
  await renderApp('/search');
  await fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

beforeEach(() => {
  setConnected(true);
  handleSearch.mockReset().mockReturnValue({ data: [locality] });
  mockApi({
    '/localities': ({ params }) =>
      params.query === undefined ? { data: [locality] } : handleSearch(params.query),
  });
});

test('choosing a town puts the pin on it and returns to the map', async () => {
  await enterQuery(' jhansi ');

  await pressButton(/Jhansi/);

  expect(handleSearch).toHaveBeenCalledWith('jhansi');
  expect(useScanStore.getState().pin).toEqual(JHANSI);
  expect(await screen.findByText('Jhansi, Uttar Pradesh')).toBeOnTheScreen();
});

test('pasted coordinates work offline', async () => {
  setConnected(false);
  await enterQuery('25.456° N, 78.536° E');

  await pressButton(/25.4560, 78.5360/);

  expect(useScanStore.getState().pin).toEqual(JHANSI);
});

test.each([
  ['25.456, 278.5', 'Check the coordinates'],
  ['https://maps.app.goo.gl/abc123', 'This link has no coordinates'],
])('%s is explained and not sent to the server', async (text, title) => {
  await enterQuery(text);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(handleSearch).not.toHaveBeenCalled();
});

test('a name without a match says so', async () => {
  handleSearch.mockReturnValue({ data: [] });

  await enterQuery('Qzx');

  expect(await screen.findByText('No place by that name')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  handleSearch.mockReturnValueOnce({ status: 503 });
  await enterQuery('Jhansi');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /Jhansi/ })).toBeOnTheScreen();
});

test('a search by name needs a connection', async () => {
  setConnected(false);

  await enterQuery('Jhansi');

  expect(screen.getByText('Searching needs a connection')).toBeOnTheScreen();
});
