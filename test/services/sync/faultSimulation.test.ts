import { runFaultSchedule } from './support/runFaultSchedule';
import { createTwoPhones } from './support/twoPhones';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 60);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);

let phones;

beforeAll(async () => {
  const { host, joiner } = await createTwoPhones();
  phones = [host, joiner];
});

test.each(SEEDS)('converges and loses no edit under the fault schedule with seed=%i', async (seed) => {
  expect(await runFaultSchedule(phones, seed)).toEqual({ hasConverged: true, lostEdits: [] });
});
