import { PAGE_CSS } from '../../config/printPage';
import { formatDateWithYear } from '../calendar/formatDate';
import type { AllowanceRules } from '../content/allowanceSchema';
import { formatMoney } from '../money/formatMoney';
import { RECEIPT_KIND_LABELS, type Receipt } from '../receipts/receipt';
import { listDistinctReceipts } from '../receipts/receiptEntries';
import { escapeHtml } from '../text/escapeHtml';
import { joinDetails } from '../text/joinDetails';
import { listReportedDays, type Claim } from './buildClaim';
import { buildDayGrid } from './dayGrid';
import { ALLOWANCE_TERMS, describeClaimAmount, formatClaimTitle, formatDateRange } from './describeClaim';
import { describeOccupancy } from './describeStay';
import { explainWholePeriod, listCalculationSteps } from './explainClaim';
import { STAY_TYPE_LABELS } from './stay';
import { getOccupancyOnDate, listChangesWithin } from './stayChanges';

/** Base64 JPEG data by photo path. A photo whose file is gone has no key. */
type PhotoDataByPath = ReadonlyMap<string, string>;

const CLAIM_CSS = `${PAGE_CSS}
  body { font: 9pt/1.35 Helvetica, Arial, sans-serif; color: #000; overflow-wrap: break-word; }
  h1 { margin: 0 0 1mm; font-size: 18pt; }
  h2 { margin: 5mm 0 1.5mm; font-size: 11pt; page-break-after: avoid; }
  h3 { margin: 1.5mm 0 0.5mm; font-size: 9pt; page-break-after: avoid; }
  p { margin: 0 0 0.5mm; }
  .name { margin-top: 4mm; }
  .amount { margin: 4mm 0 1mm; font-size: 14pt; font-weight: bold; }
  .footnote { margin-top: 1.5mm; font-size: 7.5pt; color: #444; }
  table { width: 100%; margin-top: 3mm; border-collapse: collapse; font-size: 7pt; }
  table.tla { font-size: 9pt; }
  th, td { padding: 0.6mm 0.7mm; border-bottom: 0.2mm solid #bbb; text-align: right; vertical-align: top; white-space: pre-line; }
  tr > :nth-child(-n + 2) { text-align: left; white-space: nowrap; }
  tr { page-break-inside: avoid; }
  th { border-bottom: 0.4mm solid #000; }
  .photos { page-break-before: always; }
  figure { display: inline-block; box-sizing: border-box; width: 50%; margin: 0; padding: 0 2mm 3mm 0; vertical-align: top; page-break-inside: avoid; }
  figcaption { margin-bottom: 1mm; font-size: 8pt; font-weight: bold; }
  img { display: block; width: 100%; height: 114mm; object-fit: contain; object-position: left top; }
  figure.lodging { width: 100%; }
  figure.lodging img { height: 240mm; }
`;

function renderText(tagName: string, text: string | null, className = ''): string {
  return text === null ? '' : `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>`;
}

/** The occupancy on the first day of `claim`, then each change within it. */
function listOccupancyTexts(claim: Claim): string[] {
  const { allowance, occupancyChanges } = claim.stay;
  if (allowance === 'none') return [];
  return [
    describeOccupancy(allowance, getOccupancyOnDate(claim.stay, claim.startDate)),
    ...listChangesWithin(occupancyChanges, claim).map(
      (change) => `From ${formatDateWithYear(change.startDate)}: ${describeOccupancy(allowance, change)}`,
    ),
  ];
}

function renderSummary(claim: Claim): string {
  const { allowance, stayType, checkInDate, checkOutDate } = claim.stay;
  const { amount, caption, euroNote } = describeClaimAmount(claim);
  const periodText = `${formatDateWithYear(claim.startDate)} to ${formatDateWithYear(claim.endDate)}`;
  const stayText = joinDetails([
    STAY_TYPE_LABELS[stayType],
    `Check-in ${formatDateWithYear(checkInDate)}`,
    checkOutDate && `Check-out ${formatDateWithYear(checkOutDate)}`,
  ]);
  return [
    renderText('h1', formatClaimTitle(claim)),
    renderText('p', joinDetails([ALLOWANCE_TERMS[allowance].fullName, periodText])),
    renderText('p', stayText),
    ...listOccupancyTexts(claim).map((text) => renderText('p', text)),
    renderText('p', `Name: ${'_'.repeat(48)}`, 'name'),
    renderText('p', `${amount} ${caption}`, 'amount'),
    renderText('p', euroNote),
  ].join('');
}

function renderDayGrid(claim: Claim): string {
  const columns = buildDayGrid(claim);
  const renderRow = (tagName: string, texts: string[]): string =>
    `<tr>${texts.map((text) => renderText(tagName, text)).join('')}</tr>`;
  const titles = columns.map(({ title }) => title);
  const totals = columns.map(({ total }) => total);
  const dayRows = listReportedDays(claim).map((_, dayIndex) =>
    columns.map(({ cells }) => cells[dayIndex] ?? ''),
  );
  const footnote = joinDetails([
    '# is the receipt’s number',
    claim.checkOutDay !== null && '“Out” is the check-out day',
    claim.stay.allowance !== 'none' && 'This is a supporting log with an estimate, not the official form',
  ]);
  return `<table class="${claim.stay.allowance}"><thead>${renderRow('th', titles)}</thead>
    <tbody>${dayRows.map((texts) => renderRow('td', texts)).join('')}${renderRow('th', totals)}</tbody></table>
    ${renderText('p', footnote, 'footnote')}`;
}

function renderCalculation(rules: AllowanceRules, claim: Claim): string {
  const paragraphs = listCalculationSteps(rules, claim).flatMap((step) => [
    renderText('h3', formatDateRange(step)),
    ...step.lines.map(({ label, formula, result }) => renderText('p', `${label} · ${formula} = ${result}`)),
  ]);
  if (paragraphs.length === 0) return '';
  return [
    renderText('h2', 'How it was calculated'),
    ...paragraphs,
    renderText('p', explainWholePeriod(claim)),
  ].join('');
}

function describeReceipt(
  { kind, date, nightCount, amountCents, currency, note }: Receipt,
  receiptNumber: number,
): string {
  return joinDetails([
    `#${receiptNumber}`,
    RECEIPT_KIND_LABELS[kind],
    nightCount > 1 ? `${nightCount} nights from ${formatDateWithYear(date)}` : formatDateWithYear(date),
    formatMoney(amountCents, currency),
    note,
  ]);
}

function renderReceiptsWithoutPhoto(receipts: Receipt[], photoData: PhotoDataByPath): string {
  const paragraphs = receipts.flatMap((receipt, index) => {
    const isPhotoMissing = receipt.photoPaths.some((photoPath) => !photoData.has(photoPath));
    if (receipt.photoPaths.length > 0 && !isPhotoMissing) return [];
    return renderText(
      'p',
      joinDetails([describeReceipt(receipt, index + 1), isPhotoMissing && 'Photo missing']),
    );
  });
  return paragraphs.length === 0 ? '' : renderText('h2', 'Receipts without a photo') + paragraphs.join('');
}

function renderPhotos(receipts: Receipt[], photoData: PhotoDataByPath): string {
  const figures = receipts.flatMap((receipt, index) =>
    receipt.photoPaths.flatMap((photoPath, photoIndex, { length: photoCount }) => {
      const base64 = photoData.get(photoPath);
      if (base64 === undefined) return [];
      const caption = joinDetails([
        describeReceipt(receipt, index + 1),
        photoCount > 1 && `Photo ${photoIndex + 1} of ${photoCount}`,
      ]);
      return `<figure class="${receipt.kind}">${renderText('figcaption', caption)}<img alt="" src="data:image/jpeg;base64,${base64}"></figure>`;
    }),
  );
  return figures.length === 0 ? '' : `<div class="photos">${figures.join('')}</div>`;
}

/** The document of one period: the day grid, its calculation, then the numbered receipt photos. */
export function renderClaimHtml(rules: AllowanceRules, claim: Claim, photoData: PhotoDataByPath): string {
  const receipts = listDistinctReceipts(claim.entries);
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <title>${formatClaimTitle(claim)}</title><style>${CLAIM_CSS}</style></head><body>
    ${renderSummary(claim)}
    ${renderDayGrid(claim)}
    ${renderCalculation(rules, claim)}
    ${renderReceiptsWithoutPhoto(receipts, photoData)}
    ${renderPhotos(receipts, photoData)}
    </body></html>`;
}
