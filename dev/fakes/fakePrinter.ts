import type { FilePath, FileStore } from '../../src/services/device/fileStore';
import type { Printer } from '../../src/services/device/printer';

export type FakePrinter = Printer & { renderedHtml: string[]; printedPaths: FilePath[] };

/** Writes the HTML itself in place of a PDF. */
export function createFakePrinter(fileStore: FileStore): FakePrinter {
  return {
    renderedHtml: [],
    printedPaths: [],
    async writePdf(html, outputPath) {
      fileStore.writeFile(outputPath, html);
      this.renderedHtml.push(html);
    },
    async printPdf(path) {
      this.printedPaths.push(path);
    },
  };
}
