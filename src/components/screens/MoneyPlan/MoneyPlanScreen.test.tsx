import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import type { IdeaId } from '@/domain/ideas/catalogue';
import { rankIdeas } from '@/domain/ideas/rankIdeas';
import type { ScanResult } from '@/domain/scan/types';
import { useLoanTablesStore } from '@/stores/useLoanTablesStore';
import { restartApp, seedScan, seedStoredScan, seedSubscription } from '@/testing/appState';
import { mockApi } from '@/testing/mockApi';
import { setConnected } from '@/testing/network';
import { LOAN_TABLES } from '@/testing/planBuilders';
import { pressButton, pressRadio } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildBusyScan, buildPopulation, buildScan } from '@/testing/scanBuilders';
import { getIdeaPath } from '@/utils/navigation';

const SCAN = buildBusyScan();
const RENT = 'Rent a month';

function serveLoanTables(data: unknown = LOAN_TABLES) {
  mockApi({ '/loan-tables': () => ({ data }) });
}

async function openPlan(scan: ScanResult = SCAN, ideaId: IdeaId = 'print_shop') {
  seedSubscription();
  seedScan(scan);
  await renderApp(getIdeaPath(scan.id, ideaId, 'money'));
  await screen.findByLabelText(RENT);
}

function typeInto(label: string, text: string) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

beforeEach(() => {
  setConnected(true);
  serveLoanTables();
});

describe('the form', () => {
  test('a rent above revenue shows a loss and no break-even', async () => {
    await openPlan();

    await typeInto(RENT, '50 lakh');

    expect(screen.getByText(/^−₹\d+ lakh( to .*)?$/)).toBeOnTheScreen();
    expect(screen.getByText('Not within 12 months')).toBeOnTheScreen();
    expect(screen.getAllByRole('row')).toHaveLength(12);
  });

  test('the customers needed follow the typed figures', async () => {
    await openPlan();

    await typeInto(RENT, '₹ १३,०००');
    await typeInto('Staff, besides you', '0');
    await typeInto('Average bill', '50');
    await typeInto('Days open a month', '26');
    await typeInto('Margin', '50');

    expect(screen.getByText('20 paying customers')).toBeOnTheScreen();
  });

  test('an invalid field keeps its text, gets a message and hides the result', async () => {
    await openPlan();

    await typeInto('Days open a month', '45');

    expect(screen.getByLabelText('Days open a month')).toHaveDisplayValue('45');
    expect(screen.getByText('Enter 1 to 31 days.')).toBeOnTheScreen();
    expect(screen.queryByText(/paying customer|^Month \d|Not within/)).toBeNull();
    expect(screen.queryAllByRole('row')).toEqual([]);
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  test('an edit survives a restart', async () => {
    await seedStoredScan(SCAN);
    await openPlan();
    await typeInto(RENT, '12,345');

    await restartApp();
    await openPlan();

    expect(screen.getByLabelText(RENT)).toHaveDisplayValue('12,345');
  });

  test('an edit belongs to one idea', async () => {
    await openPlan();
    await typeInto(RENT, '12,345');

    await act(() => router.replace(getIdeaPath(SCAN.id, 'kirana', 'money')));

    expect(await screen.findByLabelText(RENT)).not.toHaveDisplayValue('12,345');
  });

  test('an edit belongs to one scan', async () => {
    await openPlan();
    await typeInto(RENT, '12,345');

    await screen.unmount();
    await openPlan(buildBusyScan());

    expect(screen.getByLabelText(RENT)).not.toHaveDisplayValue('12,345');
  });

  test('a reset restores the defaults, and can be undone', async () => {
    await openPlan();
    const defaultRent = screen.getByLabelText(RENT).props.value;
    await typeInto(RENT, '12,345');

    await pressButton('Reset to defaults');
    expect(screen.getByLabelText(RENT)).toHaveDisplayValue(defaultRent);

    await pressButton('Undo');
    expect(screen.getByLabelText(RENT)).toHaveDisplayValue('12,345');
  });

  test('the working shows the typed figures', async () => {
    await openPlan();
    await typeInto(RENT, '12,345');

    await pressButton('Show the working');

    expect(screen.getByText(/^₹12,345 rent \+/)).toBeOnTheScreen();
  });

  test('a profit is never labelled high confidence', async () => {
    const idea = rankIdeas(SCAN).find(({ confidence }) => confidence === 'high')!;

    await openPlan(SCAN, idea.id);

    expect(screen.queryByText(/confidence/)).toBeNull();
  });

  test('a scan with no demand gets a warning and low confidence', async () => {
    await openPlan(buildScan(buildPopulation(0)), 'tailor');

    expect(screen.getByText(/Do not count on any profit/)).toBeOnTheScreen();
    expect(screen.getByText('Low confidence')).toBeOnTheScreen();
  });
});

describe('loan schemes', () => {
  test('a match links to its official site', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openPlan();

    await fireEvent.press(await screen.findByRole('link', { name: /mudra\.org\.in/ }));

    expect(openUrl).toHaveBeenCalledWith('https://www.mudra.org.in');
  });

  test('choosing another state replaces the state schemes', async () => {
    await openPlan();

    await pressButton(/Karnataka/);
    await pressRadio('Tamil Nadu');

    expect(screen.getByText('Tamil Nadu UYEGP')).toBeOnTheScreen();
    expect(screen.queryByText('Karnataka CMEGP')).toBeNull();
  });

  test('an amount outside every band says so', async () => {
    serveLoanTables({ ...LOAN_TABLES, schemes: LOAN_TABLES.schemes.slice(0, 1) });
    await openPlan(SCAN, 'gym');

    expect(await screen.findByText('No scheme covers this amount')).toBeOnTheScreen();
  });

  test('the table fetched when a scan opens is used offline after a restart', async () => {
    await renderApp('/settings');
    await screen.findByRole('tab', { name: 'Settings' });
    await act(() => seedScan(SCAN));
    await waitFor(() => expect(useLoanTablesStore.getState().tables).not.toBeNull());

    await restartApp();
    mockApi({});
    setConnected(false);
    await openPlan();

    expect(await screen.findByText('Mudra Kishor')).toBeOnTheScreen();
    expect(screen.getByText(/saved on this phone/)).toBeOnTheScreen();
  });

  test('a response that is not a table keeps the stored one', async () => {
    useLoanTablesStore.setState({ tables: LOAN_TABLES });
    serveLoanTables('<html>Sign in to Wi-Fi</html>');
    await openPlan();

    expect(await screen.findByText(/saved on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Mudra Kishor')).toBeOnTheScreen();
  });

  test('a failed first download says so, and Retry loads the schemes', async () => {
    mockApi({});
    await openPlan();
    await screen.findByText('Loan schemes are not downloaded yet');

    serveLoanTables();
    await pressButton('Retry');

    expect(await screen.findByText('Mudra Kishor')).toBeOnTheScreen();
  });
});
