import type { Language, LetterDocument } from './letter';

export function formatEnclosureHeading(enclosureCount: number, language: Language): string {
  if (language === 'german') return enclosureCount === 1 ? 'Anlage' : 'Anlagen';
  return enclosureCount === 1 ? 'Enclosure' : 'Enclosures';
}

export function listSenderLines({ signerNames, senderAddressLines, email }: LetterDocument): string[] {
  return [signerNames.join(', '), ...senderAddressLines, email].filter(Boolean);
}

/** Renders a German document as plain text. The receipt is omitted, because it is signed on paper. */
export function renderLetterText(document: LetterDocument): string {
  const { enclosures } = document;
  const blocks = [
    listSenderLines(document).join('\n'),
    document.recipientLines.join('\n'),
    document.date,
    document.subject,
    ...document.paragraphs,
    document.signerNames.join('\n'),
  ];
  if (enclosures.length > 0) {
    blocks.push([formatEnclosureHeading(enclosures.length, 'german'), ...enclosures].join('\n'));
  }
  return blocks.join('\n\n');
}
