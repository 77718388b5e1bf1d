import { seedHousehold } from '../../../dev/samples/support/seedHousehold';
import { readWidgetTimeline } from '../../../src/services/widgets/readWidgetTimeline';
import { createStorageDependencies, openEmptyDatabase } from '../../support/testDatabase';

test('counts from the current date three days after the last write', async () => {
  const dependencies = await createStorageDependencies('2027-01-09T10:00+01:00');
  seedHousehold(dependencies, { keyDate: '2027-02-14' });
  dependencies.clock.setTime('2027-01-12T00:10+01:00');

  expect(readWidgetTimeline(dependencies)[0].content.figure).toBe('33');
});

test('returns the not-set-up state if the app has never been opened', async () => {
  const dependencies = { ...(await createStorageDependencies()), database: await openEmptyDatabase() };

  expect(readWidgetTimeline(dependencies)[0].content.summary).toBe('Tap to set up');
});
