import { builtInContent } from '../../../src/services/content/contentRepository';
import { getToday } from '../../../src/services/device/clock';
import { saveDraftEdit } from '../../../src/services/letters/draftEditing';
import { saveLetter } from '../../../src/services/letters/letterRepository';
import { addCalendarDays, type IsoDate } from '../../../src/utils/calendar/isoDate';
import type { LetterTemplate } from '../../../src/utils/content/letterSchema';
import { fillLetter } from '../../../src/utils/letters/fillLetter';
import type { Letter, LetterFields, LetterSnapshot } from '../../../src/utils/letters/letter';
import { calculateSchedule, createNoticeCalendar } from '../../../src/utils/letters/letterSchedule';
import { validateFields } from '../../../src/utils/letters/validateFields';
import type { SeedDependencies } from './seedHousehold';

type LetterSeed = {
  templateId: string;
  fields?: LetterFields;
  status?: Letter['status'];
  sentOffsetDays?: number;
};

export function requireTemplate(templateId: string): LetterTemplate {
  const template = builtInContent.letters.find(({ id }) => id === templateId);
  if (!template) throw new Error(`requireTemplate: no template with templateId=${templateId}`);
  return template;
}

/** The answers that cancellations share, for a couple who move out in 100 days and fly three days later. */
export function createSampleFields(today: IsoDate): LetterFields {
  return {
    provider: 'Erika Mustermann',
    providerAddress: 'Beispielstraße 12\n67655 Kaiserslautern',
    recipientRegion: 'local',
    contractNumber: '0417',
    leaseTerms: 'statutory',
    moveProof: 'orders',
    ordersDate: addCalendarDays(today, -30),
    departureDate: addCalendarDays(today, 103),
    moveOutDate: addCalendarDays(today, 100),
    destination: 'usa',
    signerNames: 'Alex Example\nJamie Example',
    street: 'Musterweg 4',
    postalCode: '66877',
    city: 'Ramstein-Miesenbach',
    email: 'alex@example.com',
  };
}

export function createSnapshot(
  template: LetterTemplate,
  fields: LetterFields,
  today: IsoDate,
): LetterSnapshot {
  const { values } = validateFields(template, fields, today);
  const schedule = calculateSchedule(template, values, createNoticeCalendar(builtInContent.holidays, today));
  return fillLetter({ template, values, schedule, today });
}

/** Stores a letter with the id `sample-<templateId>`. `seed.fields` override the sample answers. */
export function seedLetter(dependencies: SeedDependencies, seed: LetterSeed): void {
  const { templateId, status = 'draft', sentOffsetDays = 0 } = seed;
  const id = `sample-${templateId}`;
  const template = requireTemplate(templateId);
  const today = getToday(dependencies.clock);
  const fields = { ...createSampleFields(today), ...seed.fields };
  saveDraftEdit(dependencies, { id, template, fields, previousFields: {} });
  if (status === 'draft') return;

  const sentDate = addCalendarDays(today, sentOffsetDays);
  saveLetter(dependencies.database, {
    id,
    templateId,
    fields,
    status,
    snapshot: createSnapshot(template, fields, sentDate),
    sentDate,
    followUpDate: null,
    createdAt: new Date(sentDate).toISOString(),
  });
}
