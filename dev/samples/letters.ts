import { getToday } from '../../src/services/device/clock';
import { saveDraft } from '../../src/services/letters/letterRepository';
import { addCalendarDays } from '../../src/utils/calendar/isoDate';
import type { SeedDependencies } from './support/seedHousehold';
import { seedLetter } from './support/seedLetter';

/** For seedOutboundFamily: two drafts, and letters that are sent, overdue for a reply, and confirmed. */
export function seedLetters(dependencies: SeedDependencies): void {
  const yearEndDate = `${getToday(dependencies.clock).slice(0, 4)}-12-31`;
  seedLetter(dependencies, { templateId: 'lease' });
  seedLetter(dependencies, {
    templateId: 'car-insurance',
    fields: {
      provider: 'Muster Versicherung AG',
      contractNumber: '',
      licensePlate: 'KL-AE 417',
      carEvent: 'shipped',
      eventDate: addCalendarDays(getToday(dependencies.clock), 61),
      termEndDate: yearEndDate,
    },
  });
  seedLetter(dependencies, {
    templateId: 'internet',
    fields: { provider: 'Musternetz GmbH', contractNumber: '2048 5531' },
    status: 'sent',
    sentOffsetDays: -16,
  });
  seedLetter(dependencies, {
    templateId: 'phone',
    fields: { provider: 'Beispiel Mobilfunk GmbH', contractNumber: 'M-770 214' },
    status: 'sent',
    sentOffsetDays: -3,
  });
  seedLetter(dependencies, {
    templateId: 'gym',
    fields: { provider: 'Beispiel Fitness GmbH', contractNumber: '5120', membership: 'openEnded' },
    status: 'confirmed',
    sentOffsetDays: -20,
  });
}

/** A lease notice written 40 days before departure, when the statutory period can no longer be met. */
export function seedLateLeaseLetter(dependencies: SeedDependencies): void {
  const today = getToday(dependencies.clock);
  seedLetter(dependencies, {
    templateId: 'lease',
    fields: { moveOutDate: addCalendarDays(today, 35), departureDate: addCalendarDays(today, 40) },
  });
}

/** A draft whose template a content update has removed. */
export function seedRetiredDraft(dependencies: SeedDependencies): void {
  saveDraft(dependencies, { id: 'sample-retired', templateId: 'retired', fields: {} });
}
