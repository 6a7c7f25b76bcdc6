import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { rankIdeas } from '@/domain/ideas/rankIdeas';
import { ideaNames } from '@/locales/en/ideaNames';
import { devicePdfExporter } from '@/services/pdf';
import { seedScan, seedStoredScan, seedSubscription } from '@/testing/appState';
import { mockApi } from '@/testing/mockApi';
import { pressButton } from '@/testing/press';
import { renderApp } from '@/testing/renderApp';
import { buildBusyScan } from '@/testing/scanBuilders';
import { getIdeaPath } from '@/utils/navigation';

jest.mock('expo-print');
jest.mock('expo-sharing');

const SCAN = buildBusyScan();
const [FREE_IDEA] = rankIdeas(SCAN);

async function openPlan() {
  seedScan(SCAN);
  await renderApp(getIdeaPath(SCAN.id, FREE_IDEA.id, 'money'));
}

function readSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri).textSync();
}

beforeEach(() => {
  mockApi({});
  jest.mocked(shareAsync).mockReset();
  // The printed file holds the HTML, so a test can tell which page reached the share sheet.
  jest
    .mocked(printToFileAsync)
    .mockReset()
    .mockImplementation(async (options) => {
      const file = new File(Paths.cache, 'printed.pdf');
      await file.write(options!.html!);
      return { uri: file.uri, numberOfPages: 1 };
    });
});

test('the export prints on A4 and opens the share sheet with the printed file', async () => {
  await seedStoredScan(SCAN, 'Corner by the metro');
  seedSubscription();
  await openPlan();

  await pressButton('Export PDF');

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(decodeURI(uri)).toContain(`Business plan - ${ideaNames[FREE_IDEA.id]}.pdf`);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(readSharedFile()).toContain('Corner by the metro');
});

test('a second export shares the new figures', async () => {
  seedSubscription();
  await openPlan();
  await pressButton('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));

  await fireEvent.changeText(screen.getByLabelText('Rent a month'), '12345');
  await pressButton('Export PDF');

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(readSharedFile()).toContain('₹12,345');
});

test('removeFiles deletes the shared file', async () => {
  await devicePdfExporter.sharePdf({ html: '<p>Plan</p>', title: 'Plan', fileName: 'Plan.pdf' });
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(new File(uri).exists).toBe(true);

  devicePdfExporter.removeFiles();

  expect(new File(uri).exists).toBe(false);
});

test('a failed export says so, and Retry shares the file', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left on device'));
  seedSubscription();
  await openPlan();
  await pressButton('Export PDF');
  await screen.findByText(/The PDF could not be made/);

  await fireEvent.press(screen.getAllByRole('button', { name: 'Retry' }).at(-1)!);

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(screen.queryByText(/The PDF could not be made/)).toBeNull();
});

test('a free user gets the Paywall and no PDF', async () => {
  await openPlan();

  await pressButton('Export PDF');

  expect(await screen.findByRole('heading', { name: /Know more before/ })).toBeOnTheScreen();
  expect(printToFileAsync).not.toHaveBeenCalled();
});
