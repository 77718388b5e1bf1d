import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { openPreview } from '../support/previewPage';

const SAMPLES_BY_STATE = {
  countdown: ['seedIncomingFamily'],
  'short-notice': ['seedShortNoticeFamily'],
  'no-date': ['seedContractorWithoutDate'],
  'arrival-day': ['seedArrivalDay'],
  'after-arrival': ['seedArrivedCivilian'],
  settled: ['seedSettledNafEmployee'],
  outbound: ['seedOutboundFamily'],
  'after-departure-all-done': ['seedDepartedFamily', 'seedAllTasksDone'],
};

for (const [stateName, samples] of Object.entries(SAMPLES_BY_STATE)) {
  test(`home: ${stateName}`, async ({ page }) => {
    await openPreview(page, '/', { samples });
    await captureScreen(page, `home-${stateName}`);
  });
}
