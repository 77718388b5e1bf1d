import { createSnapshot, requireTemplate } from '../../../dev/samples/support/seedLetter';
import { builtInContent } from '../../../src/services/content/contentRepository';
import { fillFollowUp } from '../../../src/utils/letters/fillLetter';
import { renderLetterHtml } from '../../../src/utils/letters/renderLetterHtml';
import { renderLetterText } from '../../../src/utils/letters/renderLetterText';
import {
  createCompleteFields,
  LETTER_DATE,
  listChoiceVariants,
  reduceToRequiredFields,
} from '../../support/letterVariants';

function fillTemplate(templateId, fields = {}) {
  const template = requireTemplate(templateId);
  return createSnapshot(template, { ...createCompleteFields(template), ...fields }, LETTER_DATE);
}

function renderGermanText(templateId, fields) {
  return renderLetterText(fillTemplate(templateId, fields).german);
}

function renderVariants(template, variants, language) {
  return variants.map((fields) => renderLetterText(createSnapshot(template, fields, LETTER_DATE)[language]));
}

describe.each(builtInContent.letters)('every variant of $id', (template) => {
  const pluralVariants = listChoiceVariants(template);
  const singularVariants = pluralVariants.map((fields) => reduceToRequiredFields(template, fields));
  const variants = [...pluralVariants, ...singularVariants];

  test.each(['german', 'english'])('has no placeholder left in %s', (language) => {
    expect(renderVariants(template, variants, language).filter((text) => /[{}⟦⟧|]/.test(text))).toEqual([]);
  });

  test.each(['german', 'english'])('has no misplaced punctuation in %s', (language) => {
    const texts = renderVariants(template, variants, language);

    expect(texts.filter((text) => / [,.;)]|[,.]{2}|[a-z][.,][A-Z]/.test(text))).toEqual([]);
  });

  test('uses the singular for one signer', () => {
    const texts = renderVariants(template, singularVariants, 'german');

    expect(texts.filter((text) => /\b(wir|uns|unser\w*)\b/i.test(text))).toEqual([]);
  });

  test('uses the plural for two signers', () => {
    const texts = renderVariants(template, pluralVariants, 'german');

    expect(texts.filter((text) => /\b(ich|mir|mich|mein\w*)\b/i.test(text))).toEqual([]);
  });

  test('translates paragraph by paragraph', () => {
    const snapshots = variants.map((fields) => createSnapshot(template, fields, LETTER_DATE));

    expect(
      snapshots.filter(({ german, english }) => german.paragraphs.length !== english.paragraphs.length),
    ).toEqual([]);
  });

  test('keeps umlauts and markup characters in text', () => {
    const text = renderGermanText(template.id, { provider: 'Müller & Söhne <Verwaltung>' });

    expect(text).toContain('Müller & Söhne <Verwaltung>');
  });

  test('escapes markup characters in every text field for HTML', () => {
    const textFields = template.fields.filter(({ type }) =>
      ['text', 'address', 'names', 'numberOrDate'].includes(type),
    );
    const fields = Object.fromEntries(textFields.map(({ id }) => [id, '<Söhne> 67655']));

    const html = renderLetterHtml(fillTemplate(template.id, fields).german);

    expect(new Set(html.match(/.{4}Söhne.{4}/g))).toEqual(new Set(['&lt;Söhne&gt;']));
  });
});

describe.each(builtInContent.letters.filter(({ category }) => category === 'cancellation'))(
  'every variant of the cancellation $id',
  (template) => {
    const texts = renderVariants(template, listChoiceVariants(template), 'german');

    test.each([
      [
        'cites the proof of the move by date',
        /gemäß (Versetzungsbefehl|Arbeitgeberschreiben) vom 23\. April 2027/i,
      ],
      [
        'falls back to ordinary notice not before a named date',
        /hilfsweise.* ordentlich.* nicht vor dem \d+\. \S+ 202\d/i,
      ],
      ['asks for written confirmation', /Bitte bestätigen Sie.* schriftlich/],
    ])('%s', (_behavior, pattern) => {
      expect(texts.filter((text) => !pattern.test(text))).toEqual([]);
    });

    test('claims no termination without notice', () => {
      expect(texts.filter((text) => /fristlos|außerordentlich|§ 314|§ 543|SCRA/.test(text))).toEqual([]);
    });
  },
);

test.each([
  ['lease', { leaseTerms: 'unknown' }, 'gesetzlichen Frist des § 573c Abs. 1 BGB zum 31. August 2027'],
  ['lease', { leaseTerms: 'clause', clauseNumber: '§ 12' }, 'Militärklausel (§ 12) zum 31. August 2027'],
  ['lease', { leaseTerms: 'fixedTerm' }, 'einvernehmlich zum 31. August 2027 zu beenden'],
  ['internet', {}, '§ 60 Abs. 2 TKG'],
  ['phone', {}, '§ 60 Abs. 2 TKG'],
  ['gym', {}, 'aus Kulanz'],
  ['insurance', {}, '§ 80 Abs. 2 VVG'],
  ['car-insurance', { carEvent: 'sold' }, '§ 97 VVG'],
  ['energy', { tariff: 'default', energyType: 'gas' }, '§ 20 Abs. 1 GasGVV'],
  ['energy', { tariff: 'chosen' }, '§ 41b Abs. 5 EnWG'],
])('bases %s with %j on "%s"', (templateId, fields, expectedText) => {
  expect(renderGermanText(templateId, fields)).toContain(expectedText);
});

test.each([
  ['lease', { leaseTerms: 'clause' }, 'zum ersten späteren Termin, den diese Klausel zulässt'],
  ['internet', {}, 'zum nächsten nach dieser Vorschrift zulässigen Termin'],
  ['phone', {}, 'zum nächsten nach dieser Vorschrift zulässigen Termin'],
  ['energy', { tariff: 'chosen' }, 'zum nächsten nach dieser Vorschrift zulässigen Termin'],
])('keeps the short notice period if the %s letter arrives late', (templateId, fields, expectedText) => {
  expect(renderGermanText(templateId, fields)).toContain(expectedText);
});

test('ends a gym membership on the departure date if its first term ends earlier', () => {
  const fields = { membership: 'firstTerm', termEndDate: '2027-07-31', departureDate: '2027-09-03' };

  expect(renderGermanText('gym', fields)).toContain('Zusatzleistungen zum 3. September 2027.');
});

test('identifies a lease without a number by its signing date', () => {
  const { subject } = fillTemplate('lease', { contractNumber: 'June 1, 2024' }).german;

  expect(subject).toBe('Kündigung des Mietvertrags vom 1. Juni 2024');
});

test.each(['{{provider}}', '$&', '{{#if iban}}'])('prints the input %s as typed', (contractNumber) => {
  expect(fillTemplate('lease', { contractNumber }).german.subject).toBe(
    `Kündigung des Mietvertrags Nr. ${contractNumber}`,
  );
});

test('marks an unfilled placeholder with the label of its field', () => {
  const { subject } = fillTemplate('lease', { contractNumber: ' ' }).german;

  expect(subject).toBe('Kündigung des Mietvertrags ⟦Contract number⟧');
});

test('writes an amount in German notation', () => {
  expect(renderGermanText('deposit', { depositAmount: '4,350.5' })).toContain('Kaution von 4.350,50 €');
});

test('prints one signature line per signer', () => {
  const html = renderLetterHtml(fillTemplate('internet').german);

  expect(html.match(/(?<=class="signature">)[^<]+/g)).toEqual(['Alex Example', 'Jamie Example']);
});

test('refers a follow-up to the date of the original letter', () => {
  const { german } = fillFollowUp(builtInContent.letterFollowUp, fillTemplate('internet'), '2027-06-07');

  expect(renderLetterText(german)).toContain('auf unser Schreiben vom 23. Mai 2027 haben wir');
});
