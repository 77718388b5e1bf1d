import { PAGE_CSS, PAGE_MARGIN_MM } from '../../config/printPage';
import { escapeHtml } from '../text/escapeHtml';
import type { LetterDocument } from './letter';
import { formatEnclosureHeading, listSenderLines } from './renderLetterText';

/** Converts a distance from the sheet's edge, as DIN 5008 states it, to one from the page margin. */
function subtractMargin(distanceMm: number): string {
  return `${distanceMm - PAGE_MARGIN_MM}mm`;
}

// DIN 5008 form B. Heights are minimums, so oversized input moves the text down instead of overlapping it.
const LETTER_CSS = `${PAGE_CSS}
  * { box-sizing: border-box; }
  body { position: relative; font: 11pt/1.25 Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere; }
  main { padding: 0 ${subtractMargin(20)} 0 ${subtractMargin(25)}; }
  header { min-height: ${subtractMargin(45)}; text-align: right; }
  header::first-line { font-weight: bold; }
  .address-row { display: flex; justify-content: space-between; min-height: 45mm; margin-bottom: 8.5mm; }
  .address-field { width: 80mm; }
  .return-zone { display: flex; align-items: flex-end; min-height: 17.7mm; padding-bottom: 2mm; font-size: 7pt; text-decoration: underline; }
  .recipient { font-size: 10pt; }
  .date { align-self: flex-end; }
  h1 { margin: 0 0 6mm; font-size: inherit; }
  p { margin: 0 0 4mm; }
  .closing, .enclosures, .receipt { break-inside: avoid; }
  .signatures { display: flex; flex-wrap: wrap; column-gap: 6mm; }
  .signature { width: 51mm; margin-top: 11mm; padding-top: 1mm; border-top: 0.2mm solid; }
  .enclosures { margin: 4mm 0 0; font-size: 9.5pt; }
  .receipt { margin-top: 4mm; padding: 2mm 3mm; border: 0.2mm solid; font-size: 8.5pt; }
  .receipt .signature { width: 70mm; margin-top: 8mm; }
  .fold-mark { position: absolute; left: 0; width: 3mm; border-top: 0.2mm solid #777; }
`;

/** Keeps a section sign with its number, and a day with its month. */
const NON_BREAKING_PATTERN = /(§| \d\d?\.) /g;

function renderLines(lines: string[]): string {
  return lines.map(escapeHtml).join('<br>');
}

function renderParagraphs(paragraphs: string[]): string {
  return paragraphs
    .map((text) => `<p>${escapeHtml(text).replace(NON_BREAKING_PATTERN, '$1&nbsp;')}</p>`)
    .join('\n');
}

function renderSignatures(captions: string[]): string {
  const signatures = captions.map((caption) => `<div class="signature">${escapeHtml(caption)}</div>`);
  return `<div class="signatures">${signatures.join('')}</div>`;
}

function renderEnclosures(enclosures: string[]): string {
  if (enclosures.length === 0) return '';
  const heading = formatEnclosureHeading(enclosures.length, 'german');
  return `<p class="enclosures"><b>${heading}</b><br>${renderLines(enclosures)}</p>`;
}

function renderReceipt(receipt: string | null): string {
  if (receipt === null) return '';
  return `<div class="receipt">${escapeHtml(receipt)}${renderSignatures(['Ort, Datum', 'Unterschrift'])}</div>`;
}

/** Renders a German document for printing. The closing paragraph stays on the page of the signatures. */
export function renderLetterHtml(document: LetterDocument): string {
  const returnAddress = [document.signerNames[0], ...document.senderAddressLines].join(' · ');
  return `<!DOCTYPE html>
<html lang="de">
<head><meta charset="utf-8"><title>${escapeHtml(document.subject)}</title><style>${LETTER_CSS}</style></head>
<body>
<div class="fold-mark" style="top: ${subtractMargin(105)}"></div>
<div class="fold-mark" style="top: ${subtractMargin(210)}"></div>
<main>
<header>${renderLines(listSenderLines(document))}</header>
<div class="address-row">
  <div class="address-field">
    <div class="return-zone">${escapeHtml(returnAddress)}</div>
    <div class="recipient">${renderLines(document.recipientLines)}</div>
  </div>
  <div class="date">${escapeHtml(document.date)}</div>
</div>
<h1>${escapeHtml(document.subject)}</h1>
${renderParagraphs(document.paragraphs.slice(0, -1))}
<div class="closing">${renderParagraphs(document.paragraphs.slice(-1))}${renderSignatures(document.signerNames)}</div>
${renderEnclosures(document.enclosures)}
${renderReceipt(document.receipt)}
</main>
</body>
</html>`;
}
