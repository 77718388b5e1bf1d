import { expect, test } from '@playwright/test';
import { listSeriousViolations } from '../support/accessibility';
import { listRouteUrls, ROUTE_SAMPLE_NAME } from '../support/appRoutes';
import { clickButton, findControl, openPreview } from '../support/previewPage';

/** Redirects until the earlier steps are answered, so it cannot be opened by its URL. */
const LAST_ONBOARDING_URL = '/onboarding/reminders';
/** Redirects on a paired phone, and ROUTE_SAMPLE_NAME seeds one. */
const INVITE_URL = '/team-up/invite';
const ANALYSIS_TIMEOUT_MS = 40_000;

const { mainUrls, onboardingUrls, recoveryUrls } = listRouteUrls();

const routes = [
  ...mainUrls.map((url) => ({
    url,
    samples: [url === INVITE_URL ? 'seedIncomingFamily' : ROUTE_SAMPLE_NAME],
  })),
  ...onboardingUrls.filter((url) => url !== LAST_ONBOARDING_URL).map((url) => ({ url, samples: [] })),
  ...recoveryUrls.map((url) => ({ url, samples: ['seedUnreadableDatabase'] })),
];

/** Also fails if a redirect or the error screen was analyzed instead of the screen of `url`. */
async function expectAccessibleScreen(page, url) {
  // Polled, because axe reports low contrast while an element fades in.
  await expect.poll(() => listSeriousViolations(page), { timeout: ANALYSIS_TIMEOUT_MS }).toEqual([]);
  expect(new URL(page.url()).pathname).toBe(url.split('?')[0]);
  await expect(page.getByText('Something went wrong')).toBeHidden();
}

test.describe.configure({ mode: 'parallel' });

for (const { url, samples } of routes) {
  test(`${url} has no serious accessibility violation`, async ({ page }) => {
    await openPreview(page, url, { samples });

    await expectAccessibleScreen(page, url);
  });
}

test(`${LAST_ONBOARDING_URL} has no serious accessibility violation`, async ({ page }) => {
  await openPreview(page, '/onboarding/phase');
  for (const answer of [/^Living here/, /^Active duty/]) {
    await findControl(page, 'radio', answer).click();
    await clickButton(page, 'Continue');
  }
  await clickButton(page, 'Skip for now');
  await findControl(page, 'button', 'Turn on reminders').waitFor();

  await expectAccessibleScreen(page, LAST_ONBOARDING_URL);
});
