import { buildCodeCsv } from '../../domain/export/codeCsv';
import { buildCodeHtml } from '../../domain/export/codeHtml';
import {
  buildCodeListCsv,
  buildCodeListRow,
} from '../../domain/export/codeListCsv';
import { buildCodeText } from '../../domain/export/codeText';
import { getCodeFileName, getListFileName } from '../../domain/export/fileName';
import { parseStoredEvents } from '../../domain/storedFormat';
import { splitIntoBatches } from '../../utils/async';
import { getUtcOffsetMin } from '../../utils/time';
import { getCodeDirectory, LIST_DIRECTORY } from '../exportPaths';
import { selectClock24h, selectRecord } from '../selectors';
import { getEventsKey } from '../storageKeys';
import { readValues } from '../storageReader';

const EVENTS_BATCH_SIZE = 20;

const FORMATS = {
  csv: { mimeType: 'text/csv', buildContent: buildCodeCsv },
  txt: { mimeType: 'text/plain', buildContent: buildCodeText },
  pdf: { mimeType: 'application/pdf', buildContent: buildCodeHtml },
};

/** Resolves to the status: shared, writeFailed or sharingUnavailable. */
const writeAndShare = async (services, format, path, content) => {
  const { fileCache, fileSharing, pdfRenderer } = services;
  try {
    await (format === 'pdf'
      ? pdfRenderer.renderPdf(path, content)
      : fileCache.writeFile(path, content, 'utf8'));
  } catch {
    return 'writeFailed';
  }
  try {
    const url = fileCache.getFileUrl(path);
    await fileSharing.shareFile(url, FORMATS[format].mimeType);
  } catch {
    return 'sharingUnavailable';
  }
  return 'shared';
};

/** Exports a log from memory as csv, txt or pdf. Resolves to the status. */
export const exportCode =
  (codeId, format) =>
  async (_dispatch, getState, { services }) => {
    const record = selectRecord(getState(), codeId);
    const clock24h = selectClock24h(getState());
    const content = FORMATS[format].buildContent(record, clock24h);
    const path = `${getCodeDirectory(codeId)}/${getCodeFileName(record.code, format)}`;
    return writeAndShare(services, format, path, content);
  };

/**
 * Exports one row for each of `codes` and for each unreadable record, calling
 * `onProgress` with the number of codes done. Resolves to
 * `{ status, unreadableCodes, unreadableCodeIds }`; the status is cancelled
 * if `signal` aborts.
 */
export const exportCodeList =
  (codes, { onProgress, signal }) =>
  async (_dispatch, getState, { services }) => {
    const { eventsByCodeId, unreadableCodeIds } = getState().logs;
    const clock24h = selectClock24h(getState());
    const rows = [];
    const unreadableCodes = [];

    for (const batch of splitIntoBatches(codes, EVENTS_BATCH_SIZE)) {
      const results = await readValues(
        services.keyValueStorage,
        batch.map(code => getEventsKey(code.id)),
        parseStoredEvents,
      );
      if (signal.aborted) {
        return { status: 'cancelled', unreadableCodes, unreadableCodeIds };
      }
      batch.forEach((code, index) => {
        const events = eventsByCodeId[code.id] ?? results[index].value;
        rows.push(buildCodeListRow({ code, events }, clock24h));
        if (events === null) {
          unreadableCodes.push(code);
        }
      });
      onProgress(rows.length);
    }

    const nowMs = Date.now();
    const path = `${LIST_DIRECTORY}/${getListFileName(nowMs, getUtcOffsetMin(nowMs))}`;
    const content = buildCodeListCsv(rows, unreadableCodeIds);
    const status = await writeAndShare(services, 'csv', path, content);
    return { status, unreadableCodes, unreadableCodeIds };
  };
