import { clickButton, findControl, pickValue } from '../../support/previewPage';

/** Goes from the welcome screen to Home. `answers` maps part of a household question to its answer. */
export async function completeOnboarding(page, { phase, status, date = undefined, answers = {} }) {
  await clickButton(page, 'Get started');
  for (const label of [phase, status]) {
    await findControl(page, 'radio', new RegExp(`^${label}`)).click();
    await clickButton(page, 'Continue');
  }
  if (date) await pickValue(page, '(Arrival|Departure) date', date);
  if (phase !== 'Living here') await clickButton(page, date ? 'Continue' : 'I don’t have a date yet');
  for (const [question, answer] of Object.entries(answers)) {
    await findControl(page.getByRole('radiogroup', { name: question }), 'radio', answer).click();
  }
  await clickButton(page, Object.keys(answers).length > 0 ? 'Continue' : 'Skip for now');
  await clickButton(page, 'Turn on reminders');
  await page.getByLabel('Home tab').waitFor();
}
