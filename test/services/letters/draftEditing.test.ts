import { requireTemplate, seedLetter } from '../../../dev/samples/support/seedLetter';
import { rememberedValuesPreference, saveDraftEdit } from '../../../src/services/letters/draftEditing';
import { listLetters, saveLetter } from '../../../src/services/letters/letterRepository';
import { homeAddressPreference } from '../../../src/services/preferences/homeAddressPreference';
import { readPreference, writePreference } from '../../../src/services/preferences/preferenceRepository';
import { createStorageDependencies } from '../../support/testDatabase';

async function seedDraft(templateId) {
  const dependencies = await createStorageDependencies();
  seedLetter(dependencies, { templateId });
  return dependencies;
}

function editDraft(dependencies, changedFields) {
  const [{ id, templateId, fields }] = listLetters(dependencies.database);
  const template = requireTemplate(templateId);
  saveDraftEdit(dependencies, {
    id,
    template,
    fields: { ...fields, ...changedFields },
    previousFields: fields,
  });
}

test('stores invalid input as typed', async () => {
  const dependencies = await seedDraft('lease');

  editDraft(dependencies, { postalCode: "6'; --" });

  expect(listLetters(dependencies.database)).toMatchObject([{ fields: { postalCode: "6'; --" } }]);
});

test('saves the sender’s address as the home address', async () => {
  const { database } = await seedDraft('lease');

  expect(readPreference(database, homeAddressPreference)).toEqual({
    street: 'Musterweg 4',
    postalCode: '66877',
    city: 'Ramstein-Miesenbach',
  });
});

test('keeps the home address while the postal code is half typed', async () => {
  const dependencies = await seedDraft('lease');

  editDraft(dependencies, { postalCode: '676' });

  expect(readPreference(dependencies.database, homeAddressPreference).postalCode).toBe('66877');
});

test('keeps a newer home address when another field of an old draft changes', async () => {
  const dependencies = await seedDraft('lease');
  writePreference(dependencies.database, homeAddressPreference, {
    street: 'Neuer Weg 1',
    postalCode: '66849',
    city: 'Landstuhl',
  });

  editDraft(dependencies, { contractNumber: '9' });

  expect(readPreference(dependencies.database, homeAddressPreference).street).toBe('Neuer Weg 1');
});

test('keeps the home address when a deposit letter names a former home', async () => {
  const dependencies = await seedDraft('deposit');

  editDraft(dependencies, { street: 'Alter Weg 9' });

  expect(readPreference(dependencies.database, homeAddressPreference)).toBeNull();
});

test('still remembers a signer who is removed from one letter', async () => {
  const dependencies = await seedDraft('gym');

  editDraft(dependencies, { signerNames: 'Jamie Example' });

  expect(readPreference(dependencies.database, rememberedValuesPreference).signerNames).toBe(
    'Alex Example\nJamie Example',
  );
});

test('forgets an optional value that is cleared', async () => {
  const dependencies = await seedDraft('lease');

  editDraft(dependencies, { email: '' });

  expect(readPreference(dependencies.database, rememberedValuesPreference).email).toBe('');
});

test('discards the snapshot of an earlier export', async () => {
  const dependencies = await createStorageDependencies();
  seedLetter(dependencies, { templateId: 'lease', status: 'sent' });
  const [letter] = listLetters(dependencies.database);
  saveLetter(dependencies.database, { ...letter, status: 'draft', sentDate: null });

  editDraft(dependencies, { contractNumber: '9' });

  expect(listLetters(dependencies.database)).toMatchObject([{ snapshot: null }]);
});
