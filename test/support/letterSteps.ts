import { enterText, pickValue, pressControl } from './renderApp';

export const LEAVING_HOUSEHOLD = {
  household: { phase: 'outbound', keyDate: '2027-09-03' },
  now: '2027-05-20T10:00+02:00',
};

export async function fillLeaseExceptContractNumber() {
  await enterText('Landlord', 'Erika Mustermann');
  await enterText('Landlord’s address', 'Beispielstraße 12, 67655 Kaiserslautern');
  await pressControl('radio', /^I don’t know/);
  await pickValue('Orders date', '2027-05-03');
  await pickValue('Move-out day', '2027-08-31');
  await enterText('Full name', 'Alex Example');
  await enterText('Street and number', 'Musterweg 4');
  await enterText('Postal code', '66877');
  await enterText('Town', 'Ramstein-Miesenbach');
}
