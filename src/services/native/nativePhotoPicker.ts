import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { PHOTO_LONG_EDGE_PIXELS } from '../../config/moneyLimits';
import type { FilePath } from '../device/fileStore';
import type { PhotoPicker } from '../device/photoPicker';
import { moveNativeFile } from './nativeFileStore';
import { writeResizedJpeg } from './nativePhotoResizer';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images' };

async function saveAsset({ uri }: ImagePickerAsset, outputPath: FilePath): Promise<'saved'> {
  try {
    moveNativeFile(await writeResizedJpeg(uri, PHOTO_LONG_EDGE_PIXELS), outputPath);
    return 'saved';
  } finally {
    // A file URI is the picker's copy in the cache, which can contain location metadata. For a file of unknown
    // type Android returns the content URI of the user's original instead.
    if (uri.startsWith('file:')) new File(uri).delete();
  }
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source, outputPath) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    return asset ? saveAsset(asset, outputPath) : 'canceled';
  },
  async recoverPhoto(outputPath) {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? saveAsset(asset, outputPath) : 'unavailable';
  },
};
