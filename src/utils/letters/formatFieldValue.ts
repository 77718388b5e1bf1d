import type { LetterField } from '../content/letterSchema';
import type { Language } from './letter';
import { formatLetterDate } from './letterDates';

const LOCALES: Record<Language, string> = { german: 'de-DE', english: 'en-US' };

function formatNumberOrDate(value: string, language: Language): string {
  if (value.startsWith('#')) return `${language === 'german' ? 'Nr.' : 'no.'} ${value.slice(1)}`;
  return `${language === 'german' ? 'vom' : 'dated'} ${formatLetterDate(value, language)}`;
}

/** Converts a value that parseFieldValue returned to the text that its placeholder prints. */
export function formatFieldValue(field: LetterField, value: string, language: Language): string {
  switch (field.type) {
    case 'amount':
      return (Number(value) / 100).toLocaleString(LOCALES[language], { style: 'currency', currency: 'EUR' });
    case 'choice':
      return field.options?.find(({ id }) => id === value)?.[language] ?? value;
    case 'date':
    case 'expiryDate':
      return formatLetterDate(value, language);
    case 'numberOrDate':
      return formatNumberOrDate(value, language);
    default:
      return value.replaceAll('\n', ', ');
  }
}
