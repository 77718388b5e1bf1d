import content from '../../src/config/contentBundle.json';
import { addCalendarMonths, getMonthEnd, listConsecutiveDates } from '../../src/utils/calendar/isoDate';
import { calculateTemplateDates } from '../../src/utils/checklist/dueDate';
import { STATUSES } from '../../src/utils/checklist/household';
import { findTask, listIds } from '../support/checklistFixtures';

const MAX_TITLE_LENGTH = 38;

function listTemplateIds(predicate) {
  return listIds(content.tasks.filter(predicate));
}

function listTemplates(phase, status) {
  return content.tasks.filter(({ phases, statuses }) => phases.includes(phase) && statuses.includes(status));
}

function countMatches(text, pattern) {
  return [...text.matchAll(pattern)].length;
}

function joinVisibleText({ title, topic, bring, body }) {
  return [title, topic, ...bring, body].join('\n');
}

function calculateDates(taskId, dates) {
  return calculateTemplateDates(findTask(content.tasks, taskId), {
    keyDate: null,
    inputDate: null,
    ...dates,
  });
}

describe('coverage', () => {
  test('there are at least 120 templates', () => {
    expect(content.tasks.length).toBeGreaterThanOrEqual(120);
  });

  describe.each([
    ['incoming', 30],
    ['settled', 10],
    ['outbound', 20],
  ])('%s', (phase, minTemplateCount) => {
    test.each(STATUSES)(`%s has at least ${minTemplateCount} templates`, (status) => {
      expect(listTemplates(phase, status).length).toBeGreaterThanOrEqual(minTemplateCount);
    });

    test.each(STATUSES)('%s has no duplicate title', (status) => {
      const titles = listTemplates(phase, status).map(({ title }) => title);
      expect(titles.filter((title, index) => titles.indexOf(title) !== index)).toEqual([]);
    });
  });

  test.each(listIds(content.taskSections))('section %s belongs to exactly one phase', (sectionId) => {
    const templates = content.tasks.filter(({ section }) => section === sectionId);
    expect(new Set(templates.flatMap(({ phases }) => phases)).size).toBe(1);
  });

  test('every input field is referenced by a template', () => {
    const referencedIds = content.tasks.map(({ inputField }) => inputField);
    expect(listIds(content.inputFields).filter((id) => !referencedIds.includes(id))).toEqual([]);
  });
});

describe('wording', () => {
  test(`no title exceeds ${MAX_TITLE_LENGTH} characters`, () => {
    expect(listTemplateIds(({ title }) => title.length > MAX_TITLE_LENGTH)).toEqual([]);
  });

  test('every topic is one word', () => {
    expect(listTemplateIds(({ topic }) => topic.includes(' '))).toEqual([]);
  });

  test('every body has one paragraph before its steps', () => {
    expect(listTemplateIds(({ body }) => !/^.+\n\n## Steps\n\n1\. /.test(body))).toEqual([]);
  });

  test('every body has 3 to 6 steps', () => {
    const invalidIds = listTemplateIds(({ body }) => {
      const stepCount = countMatches(body, /^\d+\. /gm);
      return stepCount < 3 || stepCount > 6;
    });
    expect(invalidIds).toEqual([]);
  });

  test('no body has more than one warning', () => {
    expect(listTemplateIds(({ body }) => countMatches(body, /^> \*\*Watch out/gm) > 1)).toEqual([]);
  });

  test.each(['DOCPER', 'DoDEA', 'FMS', 'LQA', 'OHA', 'PCS', 'SOFA', 'TLA', 'TMO', 'TQSA', 'UTAP', 'VAT'])(
    'every template that uses %s spells it out',
    (acronym) => {
      const invalidIds = listTemplateIds(
        (template) => joinVisibleText(template).includes(acronym) && !template.body.includes(`(${acronym})`),
      );
      expect(invalidIds).toEqual([]);
    },
  );

  test.each([
    /\borders\b/i,
    /\b(PCS|TMO|FMS|TLA|TQSA|OHA|LQA)\b/,
    /no-fee/i,
    /Housing Office/,
    /unit sponsor/i,
  ])('no contractor template matches %s', (pattern) => {
    const invalidIds = listTemplateIds(
      (template) => template.statuses.includes('contractor') && pattern.test(joinVisibleText(template)),
    );
    expect(invalidIds).toEqual([]);
  });
});

describe('sources', () => {
  test('no template cites the unofficial community checklist', () => {
    expect(listTemplateIds(({ sourceIds }) => sourceIds.includes('community'))).toEqual([]);
  });

  test('no deadline has general guidance as its primary source', () => {
    const invalidIds = listTemplateIds(
      ({ isDeadline, sourceIds }) => isDeadline && sourceIds[0] === 'general-guidance',
    );
    expect(invalidIds).toEqual([]);
  });
});

describe('order', () => {
  test("a contractor's list starts with the application and what has to wait for it", () => {
    expect(listIds(listTemplates('incoming', 'contractor')).slice(0, 2)).toEqual([
      'start-docper-application',
      'agree-what-waits-for-approval',
    ]);
  });

  test.each([
    'book-flights-contractor',
    'book-movers-contractor',
    'reserve-temporary-lodging-contractor',
    'search-for-home-contractor',
    'ship-car-contractor',
  ])('%s depends on the DOCPER approval', (taskId) => {
    expect(findTask(content.tasks, taskId).dependsOn).toContain('get-docper-approval');
  });

  test.each(['start-housing-allowance', 'report-hhg-damage', 'file-hhg-claim'])(
    'no template depends on %s, which would pull its due date earlier',
    (taskId) => {
      expect(listTemplateIds(({ dependsOn }) => dependsOn.includes(taskId))).toEqual([]);
    },
  );
});

describe('dates', () => {
  test.each([
    ['view-housing-briefing', '2027-06-17'],
    ['buy-vat-forms-for-lodging', '2027-06-22'],
    ['register-pets', '2027-06-29'],
    ['confirm-base-housing-application', '2027-07-15'],
    ['decide-on-air-force-advance-pay', '2027-08-14'],
    ['decide-on-salary-advance', '2027-08-15'],
    ['end-or-extend-tqsa', '2027-09-12'],
    ['confirm-family-tricare-plan', '2027-09-13'],
  ])('an arrival on 2027-06-15 sets the deadline of %s to %s', (taskId, expectedDate) => {
    expect(calculateDates(taskId, { keyDate: '2027-06-15' }).deadlineDate).toBe(expectedDate);
  });

  test.each([
    ['start-housing-allowance', '2027-03-01', '2027-05-30'],
    ['report-hhg-damage', '2027-05-31', '2027-11-27'],
    ['file-hhg-claim', '2027-05-31', '2028-02-29'],
    ['renew-vehicle-registration', '2027-06-30', '2027-06-30'],
    ['check-running-costs-statement', '2027-03-15', '2028-03-15'],
    ['file-rita-claim', '2026-12-31', '2027-04-30'],
    ['file-rita-claim', '2027-12-31', '2028-04-29'],
    ['give-base-housing-notice', '2027-07-12', '2027-06-02'],
    ['notify-school', '2027-05-28', '2027-05-14'],
    ['request-early-school-credit', '2027-05-28', '2027-04-28'],
    ['clear-with-employer', '2027-07-14', '2027-07-14'],
  ])('%s with the input date %s has the deadline %s', (taskId, inputDate, expectedDate) => {
    expect(calculateDates(taskId, { inputDate }).deadlineDate).toBe(expectedDate);
  });

  test('the 10-day window of the pet health certificate includes the arrival day', () => {
    const { notBeforeDate } = calculateDates('get-pet-health-certificate', { keyDate: '2027-06-15' });
    expect(notBeforeDate).toBe('2027-06-06');
  });

  test('registration renewal opens 75 days before expiry', () => {
    const { notBeforeDate } = calculateDates('renew-vehicle-registration', { inputDate: '2027-06-30' });
    expect(notBeforeDate).toBe('2027-04-16');
  });

  test.each(['give-standard-lease-notice', 'give-standard-lease-notice-contractor'])(
    '%s is suggested before the statutory notice month for every move-out date',
    (taskId) => {
      const lateMoveOutDates = listConsecutiveDates('2027-01-01', 731).filter(
        (inputDate) =>
          calculateDates(taskId, { inputDate }).dueDate > getMonthEnd(addCalendarMonths(inputDate, -3)),
      );
      expect(lateMoveOutDates).toEqual([]);
    },
  );
});
