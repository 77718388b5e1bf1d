import type { LetterDocument } from '../../utils/letters/letter';
import { renderLetterHtml } from '../../utils/letters/renderLetterHtml';
import { renderLetterText } from '../../utils/letters/renderLetterText';
import type { Dependencies } from '../dependencies';
import { getExportPath } from '../files/exportDirectory';

export type ExportMethod = 'shareText' | 'sharePdf' | 'print';

const MAX_FILE_NAME_LENGTH = 100;

/** The recipient sees the file name, so it is the subject line, reduced to characters that are safe in a path. */
function createFileName(subject: string): string {
  const words = subject
    .normalize('NFD')
    .replaceAll('\u0308', 'e')
    .replaceAll('ß', 'ss')
    .match(/[A-Za-z\d]+/g);
  return `${(words ?? ['Brief']).join('-').slice(0, MAX_FILE_NAME_LENGTH)}.pdf`;
}

export async function exportLetter(
  { printer, shareSheet }: Pick<Dependencies, 'printer' | 'shareSheet'>,
  document: LetterDocument,
  method: ExportMethod,
): Promise<void> {
  if (method === 'shareText') return shareSheet.shareText(renderLetterText(document));
  const path = getExportPath(createFileName(document.subject));
  await printer.writePdf(renderLetterHtml(document), path);
  return method === 'print' ? printer.printPdf(path) : shareSheet.shareFile(path, 'pdf');
}
