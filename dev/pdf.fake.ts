import noop from 'lodash/noop';

import type { PdfExporter } from '@/services/pdf';

const POLL_INTERVAL_MS = 200;

/** Opens the page in a new tab, to print from there. The tab stands in for the share sheet. */
export const browserPdfExporter: PdfExporter = {
  async sharePdf({ html }) {
    const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    try {
      const tab = window.open(url);
      if (!tab) throw new Error('window.open returned null: the browser blocked the new tab');
      while (!tab.closed) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    } finally {
      URL.revokeObjectURL(url);
    }
  },

  // A tab leaves no file behind.
  removeFiles: noop,
};
