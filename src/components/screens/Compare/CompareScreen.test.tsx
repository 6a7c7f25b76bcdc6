import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';

import type { ScanResult } from '@/domain/scan/types';
import { seedStoredScan, seedSubscription } from '@/testing/appState';
import { pressButton } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import {
  buildBusyScan,
  buildCompetitors,
  buildPopulation,
  buildScan,
} from '@/testing/scanBuilders';

async function saveScans(scans: ScanResult[]) {
  for (const [index, scan] of scans.entries()) await seedStoredScan(scan, `Place ${index + 1}`);
}

async function openCompare(scans: ScanResult[]) {
  await renderApp(`/compare?scanIds=${scans.map(({ id }) => id).join(',')}`);
}

async function compareScans(scans: ScanResult[]) {
  await saveScans(scans);
  await openCompare(scans);
  await screen.findByText('Best score');
}

const getCell = (rowName: string, label: string) =>
  within(screen.getByLabelText(rowName)).getByHintText(label);

beforeEach(() => seedSubscription());

test('two selected places open with their figures, and the best are marked', async () => {
  await saveScans([
    buildBusyScan({ competitors: buildCompetitors(700) }),
    buildBusyScan({ ...buildPopulation(5000), competitors: buildCompetitors(1200) }),
  ]);
  await renderApp('/saved');

  await pressButton('Select to compare');
  await fireEvent.press(screen.getByRole('checkbox', { name: /Place 1/ }));
  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  await fireEvent.press(screen.getByRole('checkbox', { name: /Place 2/ }));
  await pressButton('Compare 2 places');

  await screen.findByText('Best score');
  expect(getCell('People living here', 'Place 1')).toHaveTextContent('47,00015,000 per km²Most');
  expect(getCell('People living here', 'Place 2')).toHaveTextContent('16,0005,000 per km²');
  expect(getCell('Shops on the map', 'Place 1')).toHaveTextContent('700Well mappedFewest');
  expect(getCell('Shops on the map', 'Place 2')).toHaveTextContent('1,200Well mapped');
});

test('a fourth place cannot be selected', async () => {
  await saveScans([buildScan(), buildScan(), buildScan(), buildScan()]);
  await renderApp('/saved');
  await pressButton('Select to compare');

  for (const name of [/Place 1/, /Place 2/, /Place 3/])
    await fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(screen.getByRole('checkbox', { name: /Place 4/ })).toBeDisabled();
});

test('different radii get a warning', async () => {
  await compareScans([buildBusyScan(), buildBusyScan({ radiusM: 2000 })]);

  expect(screen.getByText(/cover different distances/)).toBeOnTheScreen();
});

test('open fields get no score and are not marked for few shops', async () => {
  await compareScans([buildBusyScan(), buildScan(buildPopulation(0))]);

  expect(screen.getByRole('heading', { name: 'Place 1 scores highest' })).toBeOnTheScreen();
  expect(screen.getByText('Too few customers')).toBeOnTheScreen();
  expect(screen.queryByText('Fewest')).not.toBeOnTheScreen();
});

test('a corrupt scan is named', async () => {
  const scans = [buildScan(), buildScan()];
  await saveScans(scans);
  await AsyncStorage.setItem(`mauka:scan:${scans[1].id}:body`, '{');

  await openCompare(scans);

  expect(await screen.findByText(/“Place 2” could not be read/)).toBeOnTheScreen();
});

test('a link that names one place twice asks for a selection', async () => {
  const scan = buildScan();
  await saveScans([scan]);

  await openCompare([scan, scan]);

  expect(await screen.findByText(/Pick two or three/)).toBeOnTheScreen();
});
