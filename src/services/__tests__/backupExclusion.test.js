import '../../../test/nativeModules';

import { NativeModules, Platform } from 'react-native';

import { excludeStorageFromBackup } from '../backupExclusion';

const { ReactNativeFs } = NativeModules;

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
