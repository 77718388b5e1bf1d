import { expect, test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, clickTab, openPreview } from '../support/previewPage';

const FULL_LENGTH = { isFullLength: true };
const RECEIPTS_ROUTE = '/money?section=receipts';

test('claims: a TLA stay', async ({ page }) => {
  await openPreview(page, RECEIPTS_ROUTE, { samples: ['seedArrivalDay', 'seedAllTasksDone', 'seedTlaStay'] });
  await captureScreen(page, 'claims-tla-log');
  await clickButton(page, 'Stays and claims');
  await captureScreen(page, 'claims-tla-stays', FULL_LENGTH);
  await clickButton(page, /^Check-out and extension/);
  await captureScreen(page, 'claims-form-length');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await clickTab(page, 'Home');
  await captureScreen(page, 'claims-tla-home', FULL_LENGTH);
  await clickButton(page, /^TLA claim 2 is ready/);
  await captureScreen(page, 'claims-tla-ready', FULL_LENGTH);
  await clickButton(page, 'Mark filed');
  await captureScreen(page, 'claims-tla-filed');
  await clickButton(page, 'How it’s calculated');
  await captureScreen(page, 'claims-tla-calculation', FULL_LENGTH);
});

test('claims: a family that arrives after the sponsor', async ({ page }) => {
  await openPreview(page, '/stays', { samples: ['seedArrivalDay', 'seedLateArrivalStay'] });
  await captureScreen(page, 'claims-late-arrival-stays', FULL_LENGTH);
  await clickButton(page, /^People at check-in/);
  await captureScreen(page, 'claims-form-occupancy');
  await clickButton(page, 'Close');
  await clickButton(page, /^People from/);
  await captureScreen(page, 'claims-form-occupancy-change', FULL_LENGTH);
  await clickButton(page, 'Close');
  await clickButton(page, /^TLA claim 2/);
  await clickButton(page, 'How it’s calculated');
  await captureScreen(page, 'claims-late-arrival-calculation', FULL_LENGTH);
});

test('claims: a TQSA stay', async ({ page }) => {
  await openPreview(page, RECEIPTS_ROUTE, { samples: ['seedArrivedCivilian', 'seedTqsaStay'] });
  await captureScreen(page, 'claims-tqsa-log');
  await clickButton(page, /^TQSA claim 1/);
  await captureScreen(page, 'claims-tqsa-running', FULL_LENGTH);
  await page.evaluate(() => (globalThis.fakes.printer.writePdf = () => new Promise(() => {})));
  await clickButton(page, 'Share PDF');
  await captureScreen(page, 'claims-tqsa-exporting');
  await clickButton(page, 'How it’s calculated');
  await captureScreen(page, 'claims-tqsa-calculation', FULL_LENGTH);
});

test('claims: a TQSA stay before its ceiling drops', async ({ page }) => {
  await openPreview(page, RECEIPTS_ROUTE, { samples: ['seedArrivedCivilian', 'seedLongTqsaStay'] });
  await captureScreen(page, 'claims-tqsa-ceiling-drop');
  await clickButton(page, /Enter an exchange rate/);
  await page.getByLabel('Dollars for one euro').fill('1,085');
  await captureScreen(page, 'claims-form-rates');
  await clickButton(page, 'Save');
  await clickButton(page, /^TQSA claim 2/);
  await captureScreen(page, 'claims-tqsa-over-ceiling');
  await clickButton(page, 'Back');
  await clickButton(page, 'Stays and claims');
  await clickButton(page, /^Add a rate change/);
  await captureScreen(page, 'claims-form-rate-change');
});

test('claims: a stay past its limit', async ({ page }) => {
  await openPreview(page, RECEIPTS_ROUTE, { samples: ['seedArrivalDay', 'seedOverdueStay'] });
  await captureScreen(page, 'claims-over-limit');
});

test('claims: an expense report', async ({ page }) => {
  await openPreview(page, '/stays/sample-report/1', {
    samples: ['seedContractorWithoutDate', 'seedExpenseReportStay'],
  });
  await captureScreen(page, 'claims-expense-report', FULL_LENGTH);
});

test('claims: the first stay', async ({ page }) => {
  await openPreview(page, '/stays', { samples: ['seedArrivalDay'] });
  await captureScreen(page, 'claims-empty');
  await clickButton(page, 'Add a stay');
  await captureScreen(page, 'claims-form-stay', FULL_LENGTH);
});

test('claims: a stay for one person, added from Home', async ({ page }) => {
  await openPreview(page, '/', { samples: ['seedArrivalDay', 'seedAllTasksDone'] });
  await captureScreen(page, 'claims-home-without-stay', FULL_LENGTH);
  await clickButton(page, /Add your stay/);
  await page.getByLabel('Lodging rate').fill('200');
  await page.getByLabel('Meals rate').fill('100');
  await clickButton(page, 'Save');
  await clickButton(page, /^Night 1 of 30/);
  await captureScreen(page, 'claims-one-person');
});

const PDF_SAMPLES = {
  tla: ['seedTlaStay', '/stays/sample-tla/1'],
  'tla-late-arrival': ['seedLateArrivalStay', '/stays/sample-late-arrival/2'],
  tqsa: ['seedTqsaStay', '/stays/sample-tqsa/1'],
  'tqsa-full-period': ['seedLongTqsaStay', '/stays/sample-long-tqsa/1'],
  'expense-report': ['seedExpenseReportStay', '/stays/sample-report/1'],
};

for (const [name, [sample, route]] of Object.entries(PDF_SAMPLES)) {
  test(`claims: the ${name} PDF fits the page width`, async ({ page }, { project }) => {
    await openPreview(page, route, { samples: ['seedArrivalDay', sample] });
    await clickButton(page, 'Share PDF');
    const html = await page.waitForFunction(() => globalThis.fakes.printer.renderedHtml[0]);
    const documentPage = await page.context().newPage();
    await documentPage.setContent(await html.jsonValue());
    await documentPage.pdf({
      path: `output/screenshots/${project.name}/claims-${name}.pdf`,
      preferCSSPageSize: true,
    });

    expect(await documentPage.evaluate(() => document.body.scrollWidth - document.body.clientWidth)).toBe(0);
  });
}
