import '../../../test/nativeModules';

import { NativeModules, Platform } from 'react-native';

import { excludeStorageFromBackup } from '../backupExclusion';
import { fileCache } from '../fileCache';
import { fileSharing } from '../fileSharing';
import { pdfRenderer } from '../pdfRenderer';

const { HtmlToPdf, ReactNativeFs, RNShare } = NativeModules;

describe('fileCache', () => {
  test('creates the parent directory of a file', async () => {
    await fileCache.writeFile('exports/id/code.csv', '', 'utf8');

    expect(ReactNativeFs.mkdir).toHaveBeenCalledWith('/cache/exports/id', {});
  });

  test('writes a byte order mark and an emoji as UTF-8', async () => {
    await fileCache.writeFile('exports/id/code.csv', '\uFEFF🫀', 'utf8');

    const [, base64] = ReactNativeFs.writeFile.mock.lastCall;
    expect(Buffer.from(base64, 'base64').toString('hex')).toBe(
      'efbbbff09fab80',
    );
  });

  test('does not unlink a missing path', async () => {
    await fileCache.removePath('exports');

    expect(ReactNativeFs.unlink).not.toHaveBeenCalled();
  });
});

describe('fileSharing', () => {
  const url = 'file:///cache/code.csv';

  test('passes the file URL and its type', async () => {
    await fileSharing.shareFile(url, 'text/csv');

    expect(RNShare.open).toHaveBeenCalledWith({
      type: 'text/csv',
      failOnCancel: false,
      ...Platform.select({ ios: { urls: [url] }, android: { url } }),
    });
  });

  test('resolves when the user closes the sheet', async () => {
    RNShare.open.mockResolvedValueOnce({ success: false });

    await expect(fileSharing.shareFile(url, 'text/csv')).resolves.toMatchObject(
      { dismissedAction: true },
    );
  });

  test('rejects when sharing is unavailable', async () => {
    RNShare.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(fileSharing.shareFile(url, 'text/csv')).rejects.toThrow(
      'not_available',
    );
  });
});

describe('pdfRenderer', () => {
  test('prints on a white page', async () => {
    await pdfRenderer.renderPdf('exports/id/code.pdf', '<p>');

    expect(HtmlToPdf.convert).toHaveBeenCalledWith({
      html: '<p>',
      bgColor: '#FFFFFF',
      padding: 36,
    });
  });

  test('replaces an earlier export with the result', async () => {
    ReactNativeFs.exists.mockResolvedValueOnce(true);

    await pdfRenderer.renderPdf('exports/id/code.pdf', '<p>');

    expect(ReactNativeFs.unlink).toHaveBeenCalledWith(
      '/cache/exports/id/code.pdf',
    );
    expect(ReactNativeFs.moveFile).toHaveBeenCalledWith(
      '/tmp/PDF_8f2c.pdf',
      '/cache/exports/id/code.pdf',
      {},
    );
  });
});

test('excludeStorageFromBackup marks the database directory on iOS only', async () => {
  await excludeStorageFromBackup();

  expect(ReactNativeFs.mkdir.mock.calls).toEqual(
    Platform.select({
      ios: [
        [
          '/Library/Application Support',
          { NSURLIsExcludedFromBackupKey: true },
        ],
      ],
      android: [],
    }),
  );
});
