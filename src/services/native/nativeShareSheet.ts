import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedFileType, ShareSheet } from '../device/shareSheet';
import { getNativeFile } from './nativeFileStore';

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const nativeShareSheet: ShareSheet = {
  shareFile: (path, fileType) => shareAsync(getNativeFile(path).uri, SHARING_OPTIONS[fileType]),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
