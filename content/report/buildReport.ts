import { addCalendarMonths, type IsoDate } from '../../src/utils/calendar/isoDate';
import { groupItems } from '../../src/utils/collections/groupItems';
import type { ContentBundle } from '../../src/utils/content/bundleSchema';
import { formatSourceLabel } from '../../src/utils/content/formatSourceLabel';
import type { Source } from '../../src/utils/content/sourceSchema';
import { formatPhoneNumber } from '../../src/utils/emergency/formatPhoneNumber';
import { listCitations } from '../build/listCitations';

/** `itemNames` lists the content that depends on the finding. */
type Finding = { summary: string; itemNames?: string[] };
export type ReportSection = { title: string; findings: Finding[] };

const CONFIRMATION_VALIDITY_MONTHS = 12;
const MAX_SOURCE_AGE_MONTHS = 24;
const MIN_CALENDAR_COVERAGE_MONTHS = 12;
const UNSOURCED_SOURCE_ID = 'general-guidance';

function listPhoneSections({ contacts, places }: ContentBundle, today: IsoDate): ReportSection[] {
  const cutoffDate = addCalendarMonths(today, -CONFIRMATION_VALIDITY_MONTHS);
  const entries = [
    ...contacts.map((contact) => ({ ...contact, kind: 'contacts', isMilitary: contact.group !== 'german' })),
    ...places.map((place) => ({ ...place, kind: 'places', label: place.name, isMilitary: place.onBase })),
  ];
  const listFindings = (isMilitary: boolean): Finding[] =>
    entries
      .filter((entry) => entry.isMilitary === isMilitary && (entry.confirmedOn ?? '') < cutoffDate)
      .flatMap(({ kind, id, label, phone }) =>
        phone ? { summary: `${formatPhoneNumber(phone)}: ${label} (${kind}/${id})` } : [],
      );
  return [
    { title: 'Unconfirmed military and US numbers', findings: listFindings(true) },
    { title: 'Other unconfirmed numbers', findings: listFindings(false) },
  ];
}

function listCalendarSections(
  { holidays, specialDays, events }: ContentBundle,
  today: IsoDate,
): ReportSection[] {
  const horizonDate = addCalendarMonths(today, MIN_CALENDAR_COVERAGE_MONTHS);
  const datesByCalendar = {
    'German holidays': holidays.filter(({ country }) => country === 'DE').map(({ date }) => date),
    'US federal holidays': holidays.filter(({ country }) => country === 'US').map(({ date }) => date),
    'Special days': specialDays.flatMap(({ dates }) => dates),
    Events: events.map(({ end }) => end),
  };
  const endingCalendars = Object.entries(datesByCalendar).filter(([, dates]) =>
    dates.every((date) => date < horizonDate),
  );
  const unconfirmedEvents = events.filter(
    (event) => !event.isConfirmed && event.end >= today && event.start < horizonDate,
  );
  return [
    {
      title: `Calendars that end within ${MIN_CALENDAR_COVERAGE_MONTHS} months`,
      findings: endingCalendars.map(([name, dates]) => ({
        summary: `${name}: last date ${dates.toSorted().at(-1) ?? 'missing'}`,
      })),
    },
    {
      title: `Unconfirmed event dates in the next ${MIN_CALENDAR_COVERAGE_MONTHS} months`,
      findings: unconfirmedEvents.map((event) => ({
        summary: `${event.title}: ${event.season ?? event.start}`,
      })),
    },
  ];
}

function buildPinSection({ places }: ContentBundle): ReportSection {
  const placesByPin = groupItems(
    places.filter(({ pinAccuracy }) => pinAccuracy !== 'exact'),
    ({ lat, lon, pinAccuracy }) => `${lat}, ${lon} (${pinAccuracy})`,
  );
  return {
    title: 'Approximate pins',
    findings: [...placesByPin].map(([summary, group]) => ({
      summary,
      itemNames: group.map(({ id }) => `places/${id}`),
    })),
  };
}

function listSourceSections(bundle: ContentBundle, today: IsoDate): ReportSection[] {
  const cutoffDate = addCalendarMonths(today, -MAX_SOURCE_AGE_MONTHS);
  const citationsBySourceId = groupItems(listCitations(bundle), ({ sourceId }) => sourceId);
  const listItemNames = (sourceId: string): string[] => [
    ...new Set(citationsBySourceId.get(sourceId)?.map(({ itemName }) => itemName)),
  ];
  const describeSource = (source: Source): Finding => ({
    summary: `${source.id}: ${formatSourceLabel(source)} ${source.url ?? ''}`.trim(),
    itemNames: listItemNames(source.id),
  });
  // A date of only a year or month is compared at its own precision.
  const isOld = ({ date }: Source): boolean => date !== undefined && date < cutoffDate.slice(0, date.length);
  const sources = bundle.sources.filter(({ id }) => id !== UNSOURCED_SOURCE_ID);
  return [
    {
      title: 'Items with a fact that has no published source',
      findings: listItemNames(UNSOURCED_SOURCE_ID).map((summary) => ({ summary })),
    },
    { title: 'Undated sources', findings: sources.filter(({ date }) => !date).map(describeSource) },
    {
      title: `Sources older than ${MAX_SOURCE_AGE_MONTHS} months`,
      findings: sources.filter(isOld).map(describeSource),
    },
  ];
}

/** Returns what the publisher should confirm before a release, most urgent first. */
export function buildReport(bundle: ContentBundle, today: IsoDate): ReportSection[] {
  return [
    ...listPhoneSections(bundle, today),
    ...listCalendarSections(bundle, today),
    buildPinSection(bundle),
    ...listSourceSections(bundle, today),
  ];
}
