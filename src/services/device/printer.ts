import type { FilePath } from './fileStore';

/** Renders HTML on A4 pages. Images must be data URIs: the iOS renderer loads no local file. */
export type Printer = {
  writePdf(html: string, outputPath: FilePath): Promise<{ pageCount: number }>;
  /** Opens the system print dialog. Dismissing it is not an error. */
  printPdf(path: FilePath): Promise<void>;
};
