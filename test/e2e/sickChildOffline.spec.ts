import { expect, test } from '@playwright/test';
import { clickButton, findControl, openPreview } from '../support/previewPage';
import { completeOnboarding } from './support/completeOnboarding';

const SUNDAY_NIGHT = '2027-03-14T23:10+01:00';

function readLastOpenedUrl(page) {
  return page.evaluate(() => globalThis.fakes.linkOpener.openedUrls.at(-1));
}

test('a NAF employee with a sick child reaches the doctor on call in two taps while offline', async ({
  page,
  context,
}) => {
  await test.step('sets up the app as a settled NAF employee', async () => {
    await openPreview(page, '/', { now: '2027-03-01T12:00+01:00' });
    await completeOnboarding(page, { phase: 'Living here', status: 'NAF employee' });
  });

  await test.step('opens the app on a Sunday night without a network', async () => {
    await openPreview(page, '/', { now: SUNDAY_NIGHT });
    await context.setOffline(true);
  });

  await test.step('sees 112 and the doctor on call, but no TRICARE line, after the first tap', async () => {
    await expect(findControl(page, 'button', 'Emergency numbers')).toBeInViewport();
    await clickButton(page, 'Emergency numbers');

    await expect(findControl(page, 'button', /^Call 112/)).toBeInViewport({ ratio: 1 });
    await expect(findControl(page, 'button', /^Call Doctor on call/)).toBeInViewport({ ratio: 1 });
    await expect(findControl(page, 'button', /^Call Nurse Advice Line/)).not.toBeInViewport();
  });

  await test.step('dials 116117 unchanged with the second tap', async () => {
    await clickButton(page, /^Call Doctor on call/);

    await expect.poll(() => readLastOpenedUrl(page)).toBe('tel:116117');
  });

  await test.step('finds an open pharmacy without scrolling', async () => {
    await expect(findControl(page, 'button', /^Call Find an open pharmacy/)).toBeInViewport({ ratio: 1 });
    await clickButton(page, /^Call Find an open pharmacy/);

    await expect.poll(() => readLastOpenedUrl(page)).toBe('tel:22833');
  });

  await test.step('reads what to say in German', async () => {
    await clickButton(page, 'More phrases');

    await expect(page.getByText('Mein Kind ist krank.')).toBeVisible();
  });

  await test.step('gets directions to the hospital that treats children', async () => {
    await clickButton(page, /^Directions to Westpfalz-Klinikum/);

    await expect.poll(() => readLastOpenedUrl(page)).toBe('geo:0,0?q=49.44167%2C7.75583');
  });
});
