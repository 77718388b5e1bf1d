import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { PHOTO_LONG_EDGE_PIXELS } from '../../config/moneyLimits';
import type { PhotoPicker } from '../device/photoPicker';
import { moveNativeFile } from './nativeFileStore';
import { writeResizedJpeg } from './nativePhotoResizer';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images' };

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source, outputPath) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return 'canceled';
    try {
      moveNativeFile(await writeResizedJpeg(asset.uri, PHOTO_LONG_EDGE_PIXELS), outputPath);
      return 'saved';
    } finally {
      // A file URI is the picker's copy in the cache, which can contain location metadata. For a file of unknown
      // type Android returns the content URI of the user's original instead.
      if (asset.uri.startsWith('file:')) new File(asset.uri).delete();
    }
  },
};
