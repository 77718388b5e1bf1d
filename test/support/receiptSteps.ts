import { seedReceipt } from '../../dev/samples/support/seedReceipt';
import { createTestDependencies, enterText, pressButton, renderApp } from './renderApp';

/** Renders the receipt log with one receipt per seed. Returns the app's dependencies. */
export async function openLog(...seeds) {
  const dependencies = await createTestDependencies({ household: {}, now: '2027-06-20T12:30+02:00' });
  for (const seed of seeds) seedReceipt(dependencies, seed);
  await renderApp(dependencies, '/money?section=receipts');
  return dependencies;
}

/** Opens the receipt form and enters `amount`. Returns the app's dependencies. */
export async function startReceipt(amount) {
  const dependencies = await openLog();
  await pressButton('Add a receipt');
  await enterText('Amount', amount);
  return dependencies;
}
