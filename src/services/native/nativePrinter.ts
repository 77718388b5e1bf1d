import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../device/printer';
import { getNativeFile, moveNativeFile } from './nativeFileStore';

/** In points. expo-print defaults to US Letter. */
const A4_PAGE_SIZE = { width: 595, height: 842 };

export const nativePrinter: Printer = {
  async writePdf(html, outputPath) {
    const { uri, numberOfPages } = await printToFileAsync({ html, ...A4_PAGE_SIZE });
    moveNativeFile(uri, outputPath);
    return { pageCount: numberOfPages };
  },
  async printPdf(path) {
    try {
      await printAsync({ uri: getNativeFile(path).uri });
    } catch (error) {
      // iOS rejects with this code when the user dismisses the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
