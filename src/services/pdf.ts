import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface PdfDocument {
  html: string;
  /** The share sheet's heading. */
  title: string;
  /** Ends in ".pdf". */
  fileName: string;
}

export interface PdfExporter {
  /** Prints `document` on A4 and opens the share sheet. Resolves when the sheet closes. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Removes the shared files, which stay on the device because a recipient may read one late. */
  removeFiles(): void;
}

// In points. Both platforms default to US Letter, and Android accepts integers only.
const A4_SIZE = { width: 595, height: 842 };
// Android's WebView otherwise applies the phone's font size, which would overflow the page.
const TEXT_ZOOM_PERCENT = 100;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'plans');
}

export const devicePdfExporter: PdfExporter = {
  async sharePdf({ html, title, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, textZoom: TEXT_ZOOM_PERCENT });
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    // expo-print names the file with a UUID, which is what its recipient would see.
    const namedFile = new File(directory, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },

  removeFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
