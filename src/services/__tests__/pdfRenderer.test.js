import '../../../test/nativeModules';

import { NativeModules } from 'react-native';

import { pdfRenderer } from '../pdfRenderer';

const { HtmlToPdf, ReactNativeFs } = NativeModules;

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
