import type { IsoDate } from '../calendar/isoDate';
import type { LetterTemplate, LetterText } from '../content/letterSchema';
import { formatFieldValue } from './formatFieldValue';
import type { Language, LetterDocument, LetterFields, LetterSnapshot } from './letter';
import { formatLetterDate } from './letterDates';
import type { LetterSchedule } from './letterSchedule';
import { collapseWhitespace } from './parseFieldValue';
import { fillTemplateText, selectApplicableItems, type TemplateContext } from './templateText';

/** `values` are validated field values. */
type LetterInput = {
  template: LetterTemplate;
  values: LetterFields;
  schedule: LetterSchedule | null;
  today: IsoDate;
};

/** Matches an unfilled placeholder in a document and captures its label. */
export const UNFILLED_PLACEHOLDER_PATTERN = /⟦([^⟧]*)⟧/;

function markUnfilled(label: string): string {
  return `⟦${label}⟧`;
}

function formatPlaceholder(
  name: string,
  { template, values, schedule }: LetterInput,
  language: Language,
): string {
  if (name === 'endDate') {
    return schedule?.end ? formatLetterDate(schedule.end.date, language) : markUnfilled('End date');
  }
  const field = template.fields.find(({ id }) => id === name);
  const value = values[name];
  return field && value !== undefined
    ? formatFieldValue(field, value, language)
    : markUnfilled(field?.label ?? name);
}

/** A blank line in a body starts a paragraph; a single line break is a space. */
function fillText(
  text: LetterText,
  language: Language,
  context: TemplateContext,
): Pick<LetterDocument, 'subject' | 'paragraphs'> {
  const body = fillTemplateText(text[`${language}Body`], context);
  return {
    subject: collapseWhitespace(fillTemplateText(text[`${language}Subject`], context)),
    paragraphs: body.split('\n\n').map(collapseWhitespace).filter(Boolean),
  };
}

function fillDocument(input: LetterInput, language: Language): LetterDocument {
  const { template, values, today } = input;
  const formatField = (fieldId: string): string => formatPlaceholder(fieldId, input, language);
  const listLines = (fieldId: string): string[] => values[fieldId]?.split('\n') ?? [formatField(fieldId)];
  const signerNames = listLines('signerNames');
  const context = { values, isPlural: signerNames.length > 1, formatPlaceholder: formatField };
  return {
    signerNames,
    senderAddressLines: template.senderAddressField
      ? listLines(template.senderAddressField)
      : [formatField('street'), `${formatField('postalCode')} ${formatField('city')}`],
    email: values.email ?? '',
    recipientLines: [formatField('provider'), ...listLines('providerAddress')],
    date: formatLetterDate(today, language),
    ...fillText(template, language, context),
    enclosures: selectApplicableItems(template.enclosures, values).map((enclosure) =>
      fillTemplateText(enclosure[language], context),
    ),
    receipt: template.receipt ? fillTemplateText(template.receipt[language], context) : null,
  };
}

export function fillLetter(input: LetterInput): LetterSnapshot {
  return {
    title: input.template.title,
    delivery: input.template.delivery,
    letterDate: input.today,
    arriveByDate: input.schedule?.arriveByDate ?? null,
    end: input.schedule?.end ?? null,
    german: fillDocument(input, 'german'),
    english: fillDocument(input, 'english'),
  };
}

/** Returns a reminder from the same signers to the same recipient as `snapshot`. */
export function fillFollowUp(
  text: LetterText,
  snapshot: LetterSnapshot,
  today: IsoDate,
): Record<Language, LetterDocument> {
  function fillLanguage(language: Language): LetterDocument {
    const original = snapshot[language];
    const context = {
      values: {},
      isPlural: original.signerNames.length > 1,
      formatPlaceholder: (name: string) => (name === 'letterDate' ? original.date : original.subject),
    };
    const date = formatLetterDate(today, language);
    return { ...original, ...fillText(text, language, context), date, enclosures: [], receipt: null };
  }
  return { german: fillLanguage('german'), english: fillLanguage('english') };
}
