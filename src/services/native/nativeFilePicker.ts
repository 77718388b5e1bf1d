import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from '../device/filePicker';
import { getNativeFile } from './nativeFileStore';

export const nativeFilePicker: FilePicker = {
  async pickFile(outputPath, maxByteCount) {
    // There is no type filter, because mail and cloud apps give a ZIP various MIME types.
    const pick = await File.pickFileAsync({ multipleFiles: false });
    if (pick.canceled) return 'canceled';
    try {
      if (pick.result.size > maxByteCount) return 'tooLarge';
      await pick.result.copy(getNativeFile(outputPath), { overwrite: true });
      return 'saved';
    } finally {
      // iOS returns a temporary copy. Android returns the content URI of the user's original.
      if (Platform.OS === 'ios') pick.result.delete();
    }
  },
};
