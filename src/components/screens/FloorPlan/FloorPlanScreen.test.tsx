import { fireEvent, screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/stores/useSettingsStore';
import { seedScan, seedSubscription } from '@/testing/appState';
import { pressButton } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildBusyScan } from '@/testing/scanBuilders';
import { getIdeaPath } from '@/utils/navigation';

const scan = buildBusyScan();

async function enterSize(width, depth) {
  seedSubscription();
  seedScan(scan);
  await renderApp(getIdeaPath(scan.id, 'cafe', 'floor-plan'));
  await fireEvent.changeText(await screen.findByLabelText('Width (shop front)'), width);
  await fireEvent.changeText(screen.getByLabelText('Depth'), depth);
}

test('a valid size is drawn', async () => {
  await enterSize('6', '9');

  expect(screen.getByLabelText('Floor plan, 6 m wide and 9 m deep')).toBeOnTheScreen();
});

test('sizes follow the units setting', async () => {
  useSettingsStore.setState({ unitSystem: 'feet' });

  await enterSize('20', '30');

  expect(screen.getByText('600 sq ft')).toBeOnTheScreen();
});

test('too small a shop can be redrawn at the size that the trade needs', async () => {
  await enterSize('2', '2');

  await pressButton('Draw it at that size');

  expect(screen.getByLabelText(/^Floor plan, /)).toBeOnTheScreen();
});

test('an invalid size gets a field error and no drawing', async () => {
  await enterSize('0', '9');

  expect(screen.getByText('Enter 1 m to 50 m.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Floor plan, /)).toBeNull();
});

test('a link to the floor plan shows a free user the paywall', async () => {
  seedScan(scan);

  await renderApp(getIdeaPath(scan.id, 'cafe', 'floor-plan'));

  expect(await screen.findByText(/Know more before/)).toBeOnTheScreen();
});
