import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { findControl, openPreview } from '../support/previewPage';

const samples = ['seedIncomingFamily'];

test('guides: list', async ({ page }) => {
  await openPreview(page, '/guides', { samples });
  await captureScreen(page, 'guides-list');
  await findControl(page, 'radio', 'Driving').click();
  await captureScreen(page, 'guides-list-topic');
});

test('guides: outbound list', async ({ page }) => {
  await openPreview(page, '/guides', { samples: ['seedOutboundFamily'] });
  await captureScreen(page, 'guides-list-outbound');
});

for (const guideId of ['tla', 'speeding-tickets']) {
  test(`guides: ${guideId}`, async ({ page }) => {
    await openPreview(page, `/guides/${guideId}`, { samples });
    await captureScreen(page, `guide-${guideId}`, { isFullLength: true });
  });
}

test('guides: not found', async ({ page }) => {
  await openPreview(page, '/guides/tqsa', { samples });
  await captureScreen(page, 'guides-not-found');
});

const LOOKUPS = [
  { routeName: 'glossary', label: 'Search the glossary', queries: { results: 'rent' } },
  { routeName: 'which-bin', label: 'What are you throwing away?', queries: { results: 'pizza box' } },
  {
    routeName: 'search',
    label: 'Search everything',
    queries: { question: 'sick kid on Sunday', results: 'deposit' },
  },
];

for (const { routeName, label, queries } of LOOKUPS) {
  test(`guides: ${routeName}`, async ({ page }) => {
    await openPreview(page, `/${routeName}`, { samples });
    await captureScreen(page, `${routeName}-start`);
    for (const [stateName, query] of Object.entries({ ...queries, 'no-matches': 'zeppelin' })) {
      await page.getByLabel(label).fill(query);
      await page.getByLabel('Searching').waitFor({ state: 'hidden' });
      await captureScreen(page, `${routeName}-${stateName}`);
    }
  });
}
