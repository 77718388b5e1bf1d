import { expect } from '@playwright/test';
import { clickButton, clickTab } from '../../support/previewPage';
import {
  HOST_IDENTITY,
  JOINER_IDENTITY,
  readShownCode,
  submitCode,
  submitIdentity,
} from '../../support/teamUpPage';

/** Pairs `hostPage`, which shows a tab, with `joinerPage`, which shows the welcome screen. */
export async function pairPages(
  hostPage,
  joinerPage,
  { hostIdentity = HOST_IDENTITY, joinerIdentity = JOINER_IDENTITY } = {},
) {
  await clickTab(hostPage, 'More');
  await clickButton(hostPage, /^Team Up One checklist/);
  await clickButton(hostPage, 'Invite my partner');
  await submitIdentity(hostPage, hostIdentity);
  await clickButton(joinerPage, 'Join my partner’s checklist');
  await submitIdentity(joinerPage, joinerIdentity);
  await clickButton(joinerPage, 'Type the code instead');
  await submitCode(joinerPage, await readShownCode(hostPage));
  const comparisonNumber = await hostPage.getByText(/^\d{3} \d{3}$/).textContent();
  await expect(joinerPage.getByText(comparisonNumber)).toBeVisible();
  for (const page of [hostPage, joinerPage]) await clickButton(page, 'Yes, it matches');
  await expect(hostPage.getByText(`You and ${joinerIdentity.nickname}`)).toBeVisible();
  await clickButton(hostPage, 'Back');
}
