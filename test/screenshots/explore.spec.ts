import { test } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { clickButton, findControl, openPreview } from '../support/previewPage';

const TUESDAY_MORNING = '2027-05-25T09:41+02:00';
const DEFAULT_OPTIONS = { samples: ['seedIncomingFamily'], now: TUESDAY_MORNING };
const FAVORITE_OPTIONS = { samples: ['seedIncomingFamily', 'seedFavoritePlaces'], now: TUESDAY_MORNING };

test('directory: search and empty states', async ({ page }) => {
  await openPreview(page, '/explore', DEFAULT_OPTIONS);
  await captureScreen(page, 'directory-default');
  await findControl(page, 'checkbox', 'Favorites').click();
  await captureScreen(page, 'directory-no-favorites');
  await clickButton(page, 'Show all places');
  await page.getByLabel('Search places').fill('recycling');
  await captureScreen(page, 'directory-search');
  await page.getByLabel('Search places').fill('zeppelin');
  await captureScreen(page, 'directory-no-results');
});

test('directory: favorites and location', async ({ page }) => {
  await openPreview(page, '/explore', FAVORITE_OPTIONS);
  await page.evaluate(() => (globalThis.fakes.locationProvider.promptResponse = 'deny'));
  await findControl(page, 'checkbox', 'Nearest').click();
  await captureScreen(page, 'directory-location-denied');
  await page.evaluate(() => (globalThis.fakes.locationProvider.promptResponse = 'allow'));
  await findControl(page, 'checkbox', 'Nearest').click();
  await captureScreen(page, 'directory-nearest');
});

test('map: pins and location', async ({ page }) => {
  await openPreview(page, '/explore?section=map', DEFAULT_OPTIONS);
  await captureScreen(page, 'map-default');
  await page.evaluate(() => (globalThis.fakes.locationProvider.promptResponse = 'deny'));
  await clickButton(page, 'Show my location');
  await captureScreen(page, 'map-location-denied');
  await page.evaluate(() => (globalThis.fakes.locationProvider.promptResponse = 'allow'));
  await clickButton(page, 'Show my location');
  await captureScreen(page, 'map-location');
});

test('map: places that share a point', async ({ page }) => {
  await openPreview(page, '/explore?section=map', DEFAULT_OPTIONS);
  await findControl(page, 'radio', 'Schools').click();
  await clickButton(page, /places at Ramstein/);
  await captureScreen(page, 'map-shared-point');
  await clickButton(page, 'Expand the list');
  await captureScreen(page, 'map-list-expanded');
});

test('map: one category, then dragged to an empty area', async ({ page }) => {
  await openPreview(page, '/explore?section=map', DEFAULT_OPTIONS);
  await findControl(page, 'radio', 'Sights').click();
  await findControl(page, 'button', /places around Kaiserslautern/)
    .first()
    .click();
  await captureScreen(page, 'map-category');
  const { x, y } = await page.getByText('Map tiles unavailable').boundingBox();
  for (let dragIndex = 0; dragIndex < 3; dragIndex += 1) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + 220, y + 120, { steps: 4 });
    await page.mouse.up();
  }
  await findControl(page, 'button', 'Back to Kaiserslautern').waitFor();
  await captureScreen(page, 'map-empty');
});

const PLACE_IDS_BY_STATE = {
  office: 'kapaun-vehicle-registration',
  vetted: 'police-headquarters',
  'community-sourced': 'spinnraedl',
  'holiday-week': 'zak-kapiteltal',
  'not-found': 'unknown',
};

for (const [stateName, placeId] of Object.entries(PLACE_IDS_BY_STATE)) {
  test(`place: ${stateName}`, async ({ page }) => {
    await openPreview(page, `/places/${placeId}`, FAVORITE_OPTIONS);
    await captureScreen(page, `place-${stateName}`, { isFullLength: true });
  });
}

test('events: list and details', async ({ page }) => {
  await openPreview(page, '/explore?section=events', { ...DEFAULT_OPTIONS, now: '2027-02-02T09:41+01:00' });
  await captureScreen(page, 'events-list');
  await findControl(page, 'button', /Fasching parade/)
    .first()
    .click();
  await captureScreen(page, 'events-expected');
  await clickButton(page, 'Back');
  await findControl(page, 'button', /Almond blossom/)
    .first()
    .click();
  await captureScreen(page, 'events-season');
});

test('events: none left', async ({ page }) => {
  await openPreview(page, '/explore?section=events', { ...DEFAULT_OPTIONS, now: '2040-01-10T09:41+01:00' });
  await captureScreen(page, 'events-empty');
});

test('holidays: calendar and hours', async ({ page }) => {
  await openPreview(page, '/holidays', DEFAULT_OPTIONS);
  await captureScreen(page, 'holidays-calendar');
  await findControl(page, 'tab', 'Hours').click();
  await captureScreen(page, 'holidays-hours');
});
