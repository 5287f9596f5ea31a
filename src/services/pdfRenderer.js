import { generatePDF } from 'react-native-html-to-pdf';

import { applyTimeout } from '../utils/async';
import { moveIntoCache } from './fileCache';

// On iOS a page that fails to load never settles the promise.
const RENDER_TIMEOUT_MS = 60_000;
// Read on iOS only, whose defaults are a cream page and a 10 pt margin.
const IOS_PAGE_OPTIONS = { bgColor: '#FFFFFF', padding: 36 };

export const pdfRenderer = {
  /** Prints `html` to `path` in the cache directory, where sharing can read it. */
  async renderPdf(path, html) {
    const { filePath } = await applyTimeout(
      generatePDF({ html, ...IOS_PAGE_OPTIONS }),
      RENDER_TIMEOUT_MS,
    );
    await moveIntoCache(filePath, path);
  },
};
