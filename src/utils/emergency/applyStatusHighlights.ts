import type { Status } from '../checklist/household';
import type { Contact } from '../content/emergencySchema';

/**
 * Clears the `urgentCare` highlight of each contact whose `highlightStatuses` lacks `status` (null if unknown).
 * No contact is removed: a civilian employee can have TRICARE as a retiree or a military spouse.
 */
export function applyStatusHighlights(
  contacts: readonly Contact[],
  status: Status | null,
): readonly Contact[] {
  if (status === null) return contacts;
  return contacts.map((contact) => {
    const matchesStatus = contact.highlightStatuses?.includes(status) ?? true;
    return contact.highlight === 'urgentCare' && !matchesStatus
      ? { ...contact, highlight: undefined }
      : contact;
  });
}
