import { requireTemplate } from '../../../dev/samples/support/seedLetter';
import { builtInContent } from '../../../src/services/content/contentRepository';
import { calculateSchedule, createNoticeCalendar } from '../../../src/utils/letters/letterSchedule';

function scheduleLetter(templateId, today, values) {
  return calculateSchedule(
    requireTemplate(templateId),
    values,
    createNoticeCalendar(builtInContent.holidays, today),
  );
}

function scheduleLease(today, values) {
  return scheduleLetter('lease', today, { leaseTerms: 'statutory', recipientRegion: 'local', ...values });
}

describe('lease', () => {
  test.each([
    ['2027-03-31', '2027-01-05'],
    ['2027-04-30', '2027-02-03'],
    ['2027-05-31', '2027-03-03'],
    ['2027-06-30', '2027-04-02'],
    ['2027-07-31', '2027-05-05'],
    ['2027-08-31', '2027-06-03'],
    ['2027-09-30', '2027-07-02'],
    ['2027-10-31', '2027-08-04'],
    ['2027-11-30', '2027-09-03'],
    ['2027-12-31', '2027-10-04'],
    ['2028-01-31', '2027-11-04'],
    ['2028-02-29', '2027-12-03'],
    ['2028-03-31', '2028-01-05'],
    ['2028-12-31', '2028-10-05'],
    ['2029-06-30', '2029-04-05'],
    ['2030-01-31', '2029-11-05'],
  ])('for an end on %s, must be delivered by %s', (moveOutDate, expectedDate) => {
    expect(scheduleLease('2026-12-01', { moveOutDate }).arriveByDate).toBe(expectedDate);
  });

  test('must be mailed ten days before it has to arrive', () => {
    expect(scheduleLease('2027-05-20', { moveOutDate: '2027-08-31' }).mailByDate).toBe('2027-05-24');
  });

  test.each([
    ['2027-05-24', false],
    ['2027-05-25', true],
  ])('on %s, has isTooLateToMail=%s for a mail-by date of 24 May', (today, expected) => {
    expect(scheduleLease(today, { moveOutDate: '2027-08-31' }).isTooLateToMail).toBe(expected);
  });

  test('uses the statutory period if the terms are unknown', () => {
    const schedule = scheduleLease('2027-05-20', { leaseTerms: 'unknown', moveOutDate: '2027-06-30' });

    expect(schedule.end.date).toBe('2027-08-31');
  });

  test('promises no date for a fixed term', () => {
    expect(scheduleLease('2027-05-20', { leaseTerms: 'fixedTerm', moveOutDate: '2027-08-31' })).toBeNull();
  });

  test('ends after a mid-month move-out, not before it', () => {
    const { deviation } = scheduleLease('2027-01-09', { moveOutDate: '2027-07-15' });

    expect(deviation).toEqual({ type: 'monthEnd', date: '2027-07-15', endDate: '2027-07-31' });
  });

  test('reports the earliest end if the requested one is missed', () => {
    const { deviation } = scheduleLease('2027-06-04', { moveOutDate: '2027-08-31' });

    expect(deviation).toEqual({ type: 'missedEnd', date: '2027-08-31', endDate: '2027-09-30' });
  });

  test('can still be handed over on a Saturday that is the third working day', () => {
    const schedule = scheduleLease('2027-04-03', { moveOutDate: '2027-06-30' });

    expect(schedule).toMatchObject({ arriveByDate: '2027-04-03', end: { date: '2027-06-30' } });
  });

  test('counts Labor Day as a working day', () => {
    expect(scheduleLease('2029-06-01', { moveOutDate: '2029-11-30' }).arriveByDate).toBe('2029-09-04');
  });

  test.each(['otherState', undefined])(
    'counts 1 November as a working day for recipientRegion=%s',
    (recipientRegion) => {
      const schedule = scheduleLease('2027-09-01', { recipientRegion, moveOutDate: '2028-01-31' });

      expect(schedule.arriveByDate).toBe('2027-11-03');
    },
  );

  test('must reach a landlord abroad before the month begins', () => {
    const schedule = scheduleLease('2027-05-01', { recipientRegion: 'abroad', moveOutDate: '2027-08-31' });

    expect(schedule.arriveByDate).toBe('2027-05-31');
  });

  describe('with a military clause, 40 days before move-out', () => {
    const values = { leaseTerms: 'clause', clausePeriod: 'days30', moveOutDate: '2027-07-02' };

    test('ends on the move-out day', () => {
      expect(scheduleLease('2027-05-23', values)).toMatchObject({
        arriveByDate: '2027-06-02',
        end: { date: '2027-07-02' },
      });
    });

    test('also gives the statutory dates', () => {
      expect(scheduleLease('2027-05-23', values).note).toContain(
        'ends Tue, Aug 31, as long as this letter arrives by Thu, Jun 3',
      );
    });
  });
});

test.each([
  ['internet', '2027-05-10', '2027-07-15'],
  ['internet', '2027-07-01', '2027-08-01'],
  ['energy', '2027-05-10', '2027-07-15'],
  ['energy', '2027-07-01', '2027-08-12'],
])('ends %s received on %s, for a move-out on 15 July, on %s', (templateId, today, expectedDate) => {
  const schedule = scheduleLetter(templateId, today, { moveOutDate: '2027-07-15', tariff: 'chosen' });

  expect(schedule.end.date).toBe(expectedDate);
});

test.each([
  ['2027-05-10', 'Sat, Jul 31'],
  ['2027-07-01', 'Tue, Aug 31'],
])('warns that internet canceled on %s may be billed through %s', (today, expectedText) => {
  expect(scheduleLetter('internet', today, { moveOutDate: '2027-07-15' }).note).toContain(expectedText);
});

test('has no billing note if internet ends on the last day of a month', () => {
  expect(scheduleLetter('internet', '2027-05-10', { moveOutDate: '2027-06-30' }).note).toBeNull();
});

test('counts a late notice written on a Sunday as received on Monday', () => {
  expect(scheduleLetter('internet', '2027-07-04', { moveOutDate: '2027-07-15' }).end.date).toBe('2027-08-05');
});

test('gives default energy supply two weeks of notice', () => {
  const schedule = scheduleLetter('energy', '2027-05-10', { moveOutDate: '2027-07-15', tariff: 'default' });

  expect(schedule.arriveByDate).toBe('2027-07-01');
});

describe('gym', () => {
  const values = {
    membership: 'firstTerm',
    termEndDate: '2027-09-30',
    noticeMonths: '1',
    departureDate: '2027-07-02',
  };

  test('runs to the end of its term despite an earlier departure', () => {
    expect(scheduleLetter('gym', '2027-05-23', values).end.date).toBe('2027-09-30');
  });

  test('must be mailed by the departure date even if the deadline is later', () => {
    expect(scheduleLetter('gym', '2027-05-23', values).mailByDate).toBe('2027-07-02');
  });

  test('assumes three months if the notice period is unknown', () => {
    expect(scheduleLetter('gym', '2027-05-23', { ...values, noticeMonths: 'unknown' }).arriveByDate).toBe(
      '2027-06-30',
    );
  });

  test('meets the end of the first term on one month of notice once a longer period has passed', () => {
    const schedule = scheduleLetter('gym', '2027-07-01', { ...values, noticeMonths: '3' });

    expect(schedule).toMatchObject({ arriveByDate: '2027-08-31', end: { date: '2027-09-30' } });
  });

  test('ends before the departure rather than renewing for a year', () => {
    const yearlyValues = { ...values, membership: 'yearly', departureDate: '2027-10-15' };

    expect(scheduleLetter('gym', '2027-05-23', yearlyValues).end.date).toBe('2027-09-30');
  });

  test.each(['2028-03-31', '2022-03-31'])(
    'must be mailed by the departure date if it renews yearly from termEndDate=%s',
    (termEndDate) => {
      const yearlyValues = { ...values, membership: 'yearly', termEndDate };

      expect(scheduleLetter('gym', '2027-05-23', yearlyValues).mailByDate).toBe('2027-07-02');
    },
  );
});

test('requires mailing a car insurance letter today if the car has already been handed over', () => {
  const values = { termEndDate: '2027-12-31', eventDate: '2027-06-10', departureDate: '2027-07-02' };

  expect(scheduleLetter('car-insurance', '2027-06-14', values).mailByDate).toBe('2027-06-14');
});

describe('broadcast fee objection', () => {
  const values = { receivedLetter: 'assessment', receivedLetterDate: '2027-05-03' };

  test('must arrive within a month of the assessment', () => {
    expect(scheduleLetter('broadcast-fee', '2027-05-10', values).arriveByDate).toBe('2027-06-03');
  });

  test('reports a deadline that has passed', () => {
    expect(scheduleLetter('broadcast-fee', '2027-06-04', values).deviation.type).toBe('missedDeadline');
  });

  test('is still in time on the Saturday before a deadline on a Sunday', () => {
    const sundayValues = { ...values, receivedLetterDate: '2027-05-13' };

    expect(scheduleLetter('broadcast-fee', '2027-06-12', sundayValues).deviation).toBeNull();
  });
});

test('requires a debit revocation on the business day before it takes effect', () => {
  expect(scheduleLetter('direct-debit', '2027-04-20', { effectiveDate: '2027-05-18' }).arriveByDate).toBe(
    '2027-05-14',
  );
});

test('reports on Saturday that the deadline for a debit on Monday was Friday', () => {
  const { deviation } = scheduleLetter('direct-debit', '2027-02-27', { effectiveDate: '2027-03-01' });

  expect(deviation).toMatchObject({ type: 'missedDeadline', date: '2027-02-26' });
});
