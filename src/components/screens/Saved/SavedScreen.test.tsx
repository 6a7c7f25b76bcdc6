import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { rankIdeas } from '@/domain/ideas/rankIdeas';
import { MAX_SAVED_LOCATIONS } from '@/domain/saved/entries';
import { t } from '@/services/i18n';
import { restartApp, seedScan, seedStoredScan, simulateRestart } from '@/testing/appState';
import { pressButton } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildBusyScan, buildScan } from '@/testing/scanBuilders';
import { getReportPath } from '@/utils/navigation';

const EMPTY_TEXT = 'No saved places yet — scan one.';

async function openSaveDialog() {
  const scan = buildScan();
  seedScan(scan);
  await renderApp(getReportPath(scan.id));
  await pressButton('Save location');
}

async function openSavedTab(scan = buildBusyScan()) {
  await seedStoredScan(scan, 'Corner shop');
  await renderApp('/saved');
  await screen.findByText('Corner shop');
}

async function seedFullList() {
  for (let index = 0; index < MAX_SAVED_LOCATIONS; index++)
    await seedStoredScan(buildScan(), `Shop ${index}`);
}

test('a fresh install shows the empty state', async () => {
  await renderApp('/saved');

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a place saved from its report is listed with its note after a restart', async () => {
  await openSaveDialog();
  await fireEvent.changeText(screen.getByLabelText('Name'), '  शर्मा <b>Store</b> ');
  await fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Busy after six');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit saved location' });

  await restartApp();
  await renderApp('/saved');

  expect(await screen.findByRole('button', { name: 'Edit शर्मा <b>Store</b>' })).toBeOnTheScreen();
  expect(screen.getByText('Busy after six')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Give this place a name.'],
  ['x'.repeat(81), 'Keep this within 80 characters.'],
])('the name "%s" is refused', async (label, message) => {
  await openSaveDialog();

  await fireEvent.changeText(screen.getByLabelText('Name'), label);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failed save keeps the dialog open with what was typed', async () => {
  await openSaveDialog();
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Corner shop');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Save');

  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Corner shop');
});

test('the back button asks before it discards a typed note', async () => {
  await openSaveDialog();
  await fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Busy after six');

  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
  await fireEvent(modal, 'requestClose');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Busy after six');
});

test('at the limit, saving explains what to do', async () => {
  await seedFullList();

  await openSaveDialog();

  expect(screen.getByText(/You have 50 saved places/)).toBeOnTheScreen();
});

test('a full list draws only its first rows on opening', async () => {
  await seedFullList();

  await renderApp('/saved');

  expect(await screen.findByText('50 of 50 saved')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Edit Shop/ })).toHaveLength(4);
});

test('a row shows the best idea and its score', async () => {
  const scan = buildBusyScan();
  const [{ id, score }] = rankIdeas(scan);

  await openSavedTab(scan);

  expect(screen.getByText(t(`ideaNames.${id}`))).toBeOnTheScreen();
  expect(screen.getByLabelText(`Score ${score} out of 100`)).toBeOnTheScreen();
});

test('a row opens its report without the server, marked with its date', async () => {
  await openSavedTab();

  await fireEvent.press(screen.getByText('Corner shop'));

  expect(await screen.findByText(/Stored scan from 10 Jan 2027/)).toBeOnTheScreen();
});

test('a place can be renamed', async () => {
  await openSavedTab();

  await pressButton('Edit Corner shop');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Main road');
  await pressButton('Save');

  expect(await screen.findByText('Main road')).toBeOnTheScreen();
});

test('a place can be deleted without a swipe, and restored', async () => {
  await openSavedTab();

  await pressButton('Edit Corner shop');
  await pressButton('Delete this place');
  await screen.findByText(EMPTY_TEXT);
  await pressButton('Undo');

  expect(await screen.findByText('Corner shop')).toBeOnTheScreen();
});

test('a recent scan can be saved from the list', async () => {
  await seedStoredScan(buildScan());
  await renderApp('/saved');
  await screen.findByText('Recent scans');

  await pressButton('Save Indiranagar');
  await pressButton('Save');

  expect(await screen.findByText('1 of 50 saved')).toBeOnTheScreen();
  expect(screen.queryByText('Recent scans')).not.toBeOnTheScreen();
});

test('an unreadable entry is shown beside the others, and its scan still opens', async () => {
  const scan = buildScan();
  await seedStoredScan(scan, 'Back lane');
  await AsyncStorage.setItem(`mauka:scan:${scan.id}:entry`, '{');
  await openSavedTab();
  expect(screen.getByText('One place could not be read')).toBeOnTheScreen();

  await pressButton('Open');

  expect(await screen.findByRole('button', { name: 'Save location' })).toBeOnTheScreen();
});

test('a failed load offers Retry and never shows the empty state', async () => {
  await seedStoredScan(buildScan(), 'Corner shop');
  await simulateRestart();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Database locked'));
  await renderApp('/saved');
  await screen.findByText(/Nothing has been deleted/);
  expect(screen.queryByText(EMPTY_TEXT)).not.toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText('Corner shop')).toBeOnTheScreen();
});

test('a corrupt scan says so and offers to scan its spot again', async () => {
  const scan = buildScan();
  await seedStoredScan(scan, 'Corner shop');
  await AsyncStorage.setItem(`mauka:scan:${scan.id}:body`, '{');

  await renderApp(getReportPath(scan.id));

  expect(await screen.findByText('This scan could not be read')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan this spot again' })).toBeOnTheScreen();
});

test('a link to a scan that is not stored says so', async () => {
  await renderApp(getReportPath('unknown'));

  expect(await screen.findByText('This scan is not on your phone')).toBeOnTheScreen();
});

(Platform.OS === 'android' ? test : test.skip)('the back button ends selection mode', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await seedStoredScan(buildScan(), 'Back lane');
  await openSavedTab();
  await pressButton('Select to compare');

  await act(async () => addListener.mock.lastCall[1]());

  expect(screen.getByText('2 of 50 saved')).toBeOnTheScreen();
});
