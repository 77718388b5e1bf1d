import { isRunningInExpoGo } from 'expo';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { SystemBackup } from '../device/systemBackup';

export const nativeSystemBackup: SystemBackup = {
  async excludeDocuments() {
    // Android's exclusion is in the manifest. The library is linked only into the app's own iOS build.
    if (Platform.OS === 'ios' && !isRunningInExpoGo()) {
      const { default: blobUtil } = await import('react-native-blob-util');
      // The library prepends the scheme again, so the path stays percent-encoded.
      await blobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
    }
  },
};
