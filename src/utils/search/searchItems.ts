import type { Checklist, Task } from '../checklist/task';
import type { ContentBundle } from '../content/bundleSchema';
import type { Contact } from '../content/emergencySchema';
import type { GlossaryTerm } from '../content/glossarySchema';
import type { Guide } from '../content/guideSchema';
import type { LetterTemplate } from '../content/letterSchema';
import type { Place } from '../content/placeSchema';
import { filterGuidesByStatus } from '../guides/selectGuides';
import { listWasteEntries, type WasteEntry } from '../guides/wasteEntries';
import { getPlaceSearchFields } from '../places/placeSearchFields';
import type { SearchFields } from './textIndex';

export type SearchItem =
  | { kind: 'guide'; record: Guide }
  | { kind: 'task'; record: Task }
  | { kind: 'contact'; record: Contact }
  | { kind: 'letter'; record: LetterTemplate }
  | { kind: 'place'; record: Place }
  | { kind: 'term'; record: GlossaryTerm }
  | { kind: 'waste'; record: WasteEntry };

const MARKDOWN_LINK_TARGET_PATTERN = /\]\([^)]*\)/g;

/** Returns everything that this household can find: its own checklist, and only the guides for its status. */
export function listSearchItems(
  content: ContentBundle,
  { household, tasks }: Pick<Checklist, 'household' | 'tasks'>,
): SearchItem[] {
  return [
    ...filterGuidesByStatus(content.guides, household.status).map((record) => ({
      kind: 'guide' as const,
      record,
    })),
    ...tasks.map((record) => ({ kind: 'task' as const, record })),
    ...content.contacts.map((record) => ({ kind: 'contact' as const, record })),
    ...content.letters.map((record) => ({ kind: 'letter' as const, record })),
    ...content.places.map((record) => ({ kind: 'place' as const, record })),
    ...content.glossary.map((record) => ({ kind: 'term' as const, record })),
    ...listWasteEntries(content.wasteBins).map((record) => ({ kind: 'waste' as const, record })),
  ];
}

function removeLinkTargets(markdown: string): string {
  return markdown.replace(MARKDOWN_LINK_TARGET_PATTERN, '');
}

function getGuideSearchFields({ title, keywords, summary, answer, body }: Guide): SearchFields {
  return {
    title,
    keywords: keywords.join(' '),
    summary: `${summary} ${answer}`,
    body: removeLinkTargets(body),
  };
}

function getTaskSearchFields({ title, template }: Task): SearchFields {
  return template ? { title, summary: template.topic, body: removeLinkTargets(template.body) } : { title };
}

export function getTermSearchFields({ term, meaning, definition }: GlossaryTerm): SearchFields {
  return { title: term, summary: meaning, body: definition };
}

export function getWasteSearchFields({ name, keywords }: WasteEntry): SearchFields {
  return { title: name, keywords: keywords.join(' ') };
}

export function getItemSearchFields({ kind, record }: SearchItem): SearchFields {
  switch (kind) {
    case 'guide':
      return getGuideSearchFields(record);
    case 'task':
      return getTaskSearchFields(record);
    case 'contact':
      return {
        title: record.label,
        keywords: [record.phone, ...record.keywords].join(' '),
        summary: record.whenToCall,
      };
    case 'letter':
      return { title: record.title, summary: record.summary };
    case 'place':
      return getPlaceSearchFields(record);
    case 'term':
      return getTermSearchFields(record);
    case 'waste':
      // As a title, a common word such as "deposit" would outrank the tasks on that subject.
      return { title: '', summary: [record.name, ...record.keywords].join(' ') };
  }
}
