import type { FilePath } from './fileStore';

export type Printer = {
  /**
   * Renders `html`, whose styles must start with PAGE_CSS, on A4 pages. Images must be data URIs: the iOS
   * renderer loads no local file.
   */
  writePdf(html: string, outputPath: FilePath): Promise<void>;
  /** Opens the system print dialog. Dismissing it is not an error. */
  printPdf(path: FilePath): Promise<void>;
};
