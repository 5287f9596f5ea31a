import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** Keeps the database out of iOS backups. Android declares this in its manifest. */
export const excludeStorageFromBackup = async () => {
  if (Platform.OS === 'ios') {
    await mkdir(`${LibraryDirectoryPath}/Application Support`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
};
