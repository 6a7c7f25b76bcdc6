import { useNetInfo } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';

import { useScanStore } from '@/stores/useScanStore';
import { mockApi } from '@/testing/mockApi';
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

async function search(text) {
  await renderApp('/search');
  await fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

beforeEach(() => {
  useNetInfo.mockReturnValue({ isConnected: true });
  handleSearch.mockReset().mockReturnValue({ data: [locality] });
  mockApi({
    '/localities': ({ params }) =>
      params.query === undefined ? { data: [locality] } : handleSearch(params.query),
  });
});

test('choosing a town puts the pin on it and returns to the map', async () => {
  await search(' jhansi ');

  await fireEvent.press(await screen.findByRole('button', { name: /Jhansi/ }));

  expect(handleSearch).toHaveBeenCalledWith('jhansi');
  expect(useScanStore.getState().pin).toEqual(JHANSI);
  expect(await screen.findByText('Jhansi, Uttar Pradesh')).toBeOnTheScreen();
});

test('pasted coordinates work offline', async () => {
  useNetInfo.mockReturnValue({ isConnected: false });
  await search('25.456° N, 78.536° E');

  await fireEvent.press(screen.getByRole('button', { name: /25.4560, 78.5360/ }));

  expect(useScanStore.getState().pin).toEqual(JHANSI);
});

test.each([
  ['25.456, 278.5', 'Check the coordinates'],
  ['https://maps.app.goo.gl/abc123', 'This link has no coordinates'],
])('%s is explained and not sent to the server', async (text, title) => {
  await search(text);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(handleSearch).not.toHaveBeenCalled();
});

test('a name without a match says so', async () => {
  handleSearch.mockReturnValue({ data: [] });

  await search('Qzx');

  expect(await screen.findByText('No place by that name')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  handleSearch.mockReturnValueOnce({ status: 503 });
  await search('Jhansi');

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: /Jhansi/ })).toBeOnTheScreen();
});

test('a search by name needs a connection', async () => {
  useNetInfo.mockReturnValue({ isConnected: false });

  await search('Jhansi');

  expect(screen.getByText('Searching needs a connection')).toBeOnTheScreen();
});
