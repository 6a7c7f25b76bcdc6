import { fireEvent, screen } from '@testing-library/react-native';

import type { IdeaId } from '@/domain/ideas/catalogue';
import { restartApp, seedScan, seedSubscription } from '@/testing/appState';
import { mockApi } from '@/testing/mockApi';
import { pressButton, pressRadio } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildBusyScan } from '@/testing/scanBuilders';
import { getIdeaPath } from '@/utils/navigation';

const SCAN = buildBusyScan();

const getFirstStep = () => screen.getByRole('checkbox', { name: 'Count the crowd at the spot' });

async function openChecklist(ideaId: IdeaId) {
  seedSubscription();
  seedScan(SCAN);
  await renderApp(getIdeaPath(SCAN.id, ideaId, 'checklist'));
  await screen.findByText('Steps done');
}

beforeEach(() => {
  mockApi({});
});

test('a pharmacy has its own licence and equipment steps', async () => {
  await openChecklist('pharmacy');

  expect(screen.getByRole('checkbox', { name: 'Get a retail drug licence' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /medicine fridge/ })).toBeOnTheScreen();
});

test('a tick survives a restart', async () => {
  await openChecklist('kirana');
  await fireEvent.press(getFirstStep());

  await restartApp();
  await openChecklist('kirana');

  expect(getFirstStep()).toBeChecked();
  expect(screen.getByText(/^Next: Visit your competitors/)).toBeOnTheScreen();
});

test('a tick belongs to one idea', async () => {
  await openChecklist('kirana');
  await fireEvent.press(getFirstStep());

  await screen.unmount();
  await openChecklist('pharmacy');

  expect(getFirstStep()).not.toBeChecked();
});

test('a second tap removes the tick', async () => {
  await openChecklist('kirana');

  await fireEvent.press(getFirstStep());
  await fireEvent.press(getFirstStep());

  expect(getFirstStep()).not.toBeChecked();
});

test('ticking every step completes the list', async () => {
  await openChecklist('tailor');

  for (const step of screen.getAllByRole('checkbox')) await fireEvent.press(step);

  expect(screen.getByText('Ready to open')).toBeOnTheScreen();
});

test('clearing the ticks can be undone', async () => {
  await openChecklist('kirana');
  await fireEvent.press(getFirstStep());

  await pressButton('Clear all ticks');
  expect(getFirstStep()).not.toBeChecked();

  await pressButton('Undo');
  expect(getFirstStep()).toBeChecked();
});

test('a supplier is listed with its distance', async () => {
  await openChecklist('kirana');

  await pressRadio('Suppliers (1)');

  expect(screen.getByText('Ganesh Wholesale')).toBeOnTheScreen();
  expect(screen.getByText('720 m east')).toBeOnTheScreen();
});

test('a trade with no mapped supplier says that the map may miss some', async () => {
  await openChecklist('pharmacy');

  await pressRadio('Suppliers (0)');

  expect(screen.getByText(/most wholesalers are not mapped/)).toBeOnTheScreen();
});
