import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { PAGE_HEIGHT_MM, PAGE_MARGIN_MM, PAGE_WIDTH_MM } from '../../config/printPage';
import type { Printer } from '../device/printer';
import { getNativeFile, moveNativeFile } from './nativeFileStore';

function convertToPoints(lengthMm: number): number {
  return (lengthMm * 72) / 25.4;
}

const MARGIN_POINTS = convertToPoints(PAGE_MARGIN_MM);

const A4_PRINT_OPTIONS: FilePrintOptions = {
  // The default size is US Letter. Android accepts integers only.
  width: Math.round(convertToPoints(PAGE_WIDTH_MM)),
  height: Math.round(convertToPoints(PAGE_HEIGHT_MM)),
  // iOS takes the margins from this option, Android from the @page rule in PAGE_CSS.
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
  // Without an explicit value, Android's WebView applies the system font scale to the document.
  textZoom: 100,
};

export const nativePrinter: Printer = {
  async writePdf(html, outputPath) {
    const { uri } = await printToFileAsync({ html, ...A4_PRINT_OPTIONS });
    moveNativeFile(uri, outputPath);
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
