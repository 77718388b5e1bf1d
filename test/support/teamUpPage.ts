import { clickButton, findControl } from './previewPage';

export async function submitIdentity(page, { nickname, roleLabel, submitLabel }) {
  await page.getByLabel('Your first name or nickname').fill(nickname);
  await findControl(page, 'radio', roleLabel).click();
  await clickButton(page, submitLabel);
}

export function readShownCode(page) {
  return page.getByText(/^[0-9A-Z]{4} [0-9A-Z]{4}$/).textContent();
}

export async function submitCode(page, codeText) {
  await page.getByLabel('Team Up code').fill(codeText);
  await clickButton(page, 'Connect');
}

export const HOST_IDENTITY = { nickname: 'Alex', roleLabel: 'Yes, I am', submitLabel: 'Show my code' };
export const JOINER_IDENTITY = {
  nickname: 'Sam',
  roleLabel: 'No, my partner is',
  submitLabel: 'Scan my partner’s code',
};
