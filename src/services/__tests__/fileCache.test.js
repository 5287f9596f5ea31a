import '../../../test/nativeModules';

import { NativeModules } from 'react-native';

import { fileCache } from '../fileCache';

const { ReactNativeFs } = NativeModules;

test('creates the parent directory of a file', async () => {
  await fileCache.writeFile('exports/id/code.csv', '', 'utf8');

  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith('/cache/exports/id', {});
});

test('writes a byte order mark and an emoji as UTF-8', async () => {
  await fileCache.writeFile('exports/id/code.csv', '\uFEFF🫀', 'utf8');

  const [, base64] = ReactNativeFs.writeFile.mock.lastCall;
  expect(Buffer.from(base64, 'base64').toString('hex')).toBe('efbbbff09fab80');
});

test('does not unlink a missing path', async () => {
  await fileCache.removePath('exports');

  expect(ReactNativeFs.unlink).not.toHaveBeenCalled();
});
