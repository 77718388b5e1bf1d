/** A Sunday, four days before Corpus Christi. */
const DEFAULT_PREVIEW_TIME = '2027-05-23T08:41+02:00';

/** The smallest supported phone, which is always captured at 200% text size. */
export const LARGE_TEXT_VIEWPORT = { width: 320, height: 568 };

/** Opens `route` in the preview after running the dev/samples functions that `samples` names. */
export async function openPreview(page, route, { samples = [], now = DEFAULT_PREVIEW_TIME } = {}) {
  const [pathname, query] = route.split('?');
  const parameters = new URLSearchParams(query);
  parameters.set('now', now);
  if (page.viewportSize().width === LARGE_TEXT_VIEWPORT.width) parameters.set('fontScale', '2');
  for (const sample of samples) parameters.append('sample', sample);
  await page.goto(`${pathname}?${parameters}`);
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
}

export function findControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export async function clickButton(page, name) {
  await findControl(page, 'button', name).click();
}

export async function clickTab(page, title) {
  await page.getByLabel(`${title} tab`).click();
}

/** Sets a date (yyyy-MM-dd) or time (HH:mm) through the picker of the field `label`. */
export async function pickValue(page, label, value) {
  await clickButton(page, new RegExp(`^${label}`));
  await page.getByLabel('Picker value').fill(value);
  await clickButton(page, 'Set value');
}
