import { expect, test } from '@playwright/test';
import { clickButton, clickTab, findControl, openPreview } from '../support/previewPage';
import { startRelay } from '../support/startRelay';
import { completeOnboarding } from './support/completeOnboarding';
import { pairPages } from './support/pairPages';

/** The longest retry delay, plus a margin. */
const RECONNECT_TIMEOUT_MS = 75_000;

let relay;

test.beforeEach(async () => {
  relay = await startRelay();
});
test.afterEach(() => relay.stopRelay());

test('two phones pair, edit offline, reconnect and converge', async ({ browser }) => {
  const contexts = [await browser.newContext(), await browser.newContext()];
  const pages = await Promise.all(contexts.map((context) => context.newPage()));
  const [hostPage, joinerPage] = pages;
  for (const page of pages) await openPreview(page, `/?relay=${relay.url}`);
  await completeOnboarding(hostPage, { phase: 'Moving here', status: 'Active duty', date: '2027-08-01' });
  await pairPages(hostPage, joinerPage);
  for (const page of pages) await clickTab(page, 'Checklist');

  for (const context of contexts) await context.setOffline(true);
  const taskTitle = await hostPage.getByRole('checkbox').first().getAttribute('aria-label');
  await findControl(hostPage, 'checkbox', taskTitle).click();
  await joinerPage.getByRole('button', { name: taskTitle }).click();
  await findControl(joinerPage, 'textbox', 'Notes').fill('Ask about the dog');
  await clickButton(joinerPage, 'Back');
  for (const page of pages) await expect(findControl(page, 'button', 'Team Up: Can’t connect')).toBeVisible();
  for (const context of contexts) await context.setOffline(false);

  for (const page of pages) {
    await expect(findControl(page, 'button', 'Team Up: Up to date')).toBeVisible({
      timeout: RECONNECT_TIMEOUT_MS,
    });
  }
  await expect(joinerPage.getByRole('button', { name: taskTitle })).toContainText('Done by Alex');
  await hostPage.getByRole('button', { name: taskTitle }).click();
  await expect(findControl(hostPage, 'textbox', 'Notes')).toHaveValue('Ask about the dog');
  for (const context of contexts) await context.close();
});
