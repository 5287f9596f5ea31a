import '../../../test/nativeModules';

import { NativeModules, Platform } from 'react-native';

import { fileSharing } from '../fileSharing';

const { RNShare } = NativeModules;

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

  await expect(fileSharing.shareFile(url, 'text/csv')).resolves.toMatchObject({
    dismissedAction: true,
  });
});

test('rejects when sharing is unavailable', async () => {
  RNShare.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(fileSharing.shareFile(url, 'text/csv')).rejects.toThrow(
    'not_available',
  );
});
