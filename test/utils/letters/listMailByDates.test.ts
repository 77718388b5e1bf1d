import { createSampleFields } from '../../../dev/samples/support/seedLetter';
import { builtInContent } from '../../../src/services/content/contentRepository';
import { createNoticeCalendar } from '../../../src/utils/letters/letterSchedule';
import { listMailByDates } from '../../../src/utils/letters/listMailByDates';
import { summarizeLetters } from '../../../src/utils/letters/summarizeLetter';

function listDraftDates(today, fields = createSampleFields('2027-05-23')) {
  const draft = { id: 'draft-1', templateId: 'lease', status: 'draft', fields };
  const calendar = createNoticeCalendar(builtInContent.holidays, today);
  return listMailByDates(summarizeLetters([draft], builtInContent.letters, calendar));
}

test('lists the mail-by date of a draft', () => {
  expect(listDraftDates('2027-05-23')).toEqual([
    {
      id: 'draft-1',
      date: '2027-05-24',
      arriveByDate: '2027-06-03',
      isTooLateToMail: false,
      delivery: 'inkOnPaper',
      title: 'Letter: End your lease',
      route: '/letters/draft-1',
    },
  ]);
});

test('sets isTooLateToMail once the mail-by date has passed', () => {
  expect(listDraftDates('2027-05-25')).toMatchObject([{ isTooLateToMail: true }]);
});

test('omits a draft without a move-out day', () => {
  expect(listDraftDates('2027-05-23', { leaseTerms: 'statutory' })).toEqual([]);
});
