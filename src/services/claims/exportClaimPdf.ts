import { MAX_PDF_BASE64_LENGTH, PDF_PHOTO_LONG_EDGE_PIXELS } from '../../config/moneyLimits';
import type { Claim } from '../../utils/claims/buildClaim';
import { formatClaimFileStem } from '../../utils/claims/describeClaim';
import { renderClaimHtml } from '../../utils/claims/renderClaimHtml';
import type { AllowanceRules } from '../../utils/content/allowanceSchema';
import { listDistinctReceipts } from '../../utils/receipts/receiptEntries';
import type { Dependencies } from '../dependencies';
import type { FilePath } from '../device/fileStore';
import type { PhotoResizer } from '../device/photoResizer';
import { getExportPath } from '../files/exportDirectory';
import type { ExportResult } from '../files/exportResult';
import type { ProgressListener } from '../files/progress';
import { getPhotoFilePath, hasPhotoFile } from '../receipts/photoStorage';

/** Returns the photo at the largest size that is within `maxLength`, or else at the smallest size. */
async function readFittingBase64(
  photoResizer: PhotoResizer,
  filePath: FilePath,
  maxLength: number,
): Promise<string> {
  let base64 = '';
  for (const longEdgePixels of PDF_PHOTO_LONG_EDGE_PIXELS) {
    base64 = await photoResizer.readResizedBase64(filePath, longEdgePixels);
    if (base64.length <= maxLength) break;
  }
  return base64;
}

export async function exportClaimPdf(
  { fileStore, photoResizer, printer }: Pick<Dependencies, 'fileStore' | 'photoResizer' | 'printer'>,
  rules: AllowanceRules,
  claim: Claim,
  onProgress: ProgressListener,
): Promise<ExportResult> {
  const photos = listDistinctReceipts(claim.entries).flatMap(({ kind, photoPaths }) =>
    photoPaths.map((photoPath) => ({ photoPath, isFullPage: kind === 'lodging' })),
  );
  // Full-page photos keep their size, so they come first. The others share the remaining length.
  const existingPhotos = photos
    .filter(({ photoPath }) => hasPhotoFile(fileStore, photoPath))
    .sort((left, right) => Number(right.isFullPage) - Number(left.isFullPage));
  const stepCount = existingPhotos.length + 1; // The last step renders the document.

  const photoData = new Map<string, string>();
  let base64Length = 0;
  for (const { photoPath, isFullPage } of existingPhotos) {
    const filePath = getPhotoFilePath(photoPath);
    const maxLength = (MAX_PDF_BASE64_LENGTH - base64Length) / (existingPhotos.length - photoData.size);
    const base64 = isFullPage
      ? await fileStore.readBase64(filePath)
      : await readFittingBase64(photoResizer, filePath, maxLength);
    base64Length += base64.length;
    if (base64Length > MAX_PDF_BASE64_LENGTH) return 'tooManyPhotos';
    photoData.set(photoPath, base64);
    onProgress(photoData.size / stepCount);
  }

  const path = getExportPath(`${formatClaimFileStem(claim)}.pdf`);
  await printer.writePdf(renderClaimHtml(rules, claim, photoData), path);
  onProgress(1);
  return { path, fileType: 'pdf', missingPhotoCount: photos.length - existingPhotos.length };
}
