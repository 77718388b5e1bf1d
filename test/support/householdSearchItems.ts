import content from '../../src/config/contentBundle.json';
import { buildChecklist } from '../../src/utils/checklist/buildChecklist';
import { getItemSearchFields, listSearchItems } from '../../src/utils/search/searchItems';
import { buildTextIndex } from './buildTextIndex';
import { createEntries } from './checklistFixtures';

/** Returns what a household without filtering answers can find in the built-in content. */
export function listHouseholdSearchItems(phase, status) {
  const entries = createEntries({
    'household/move': { phase, keyDate: null, planStartDate: '2027-01-09' },
    'household/status': status,
  });
  return listSearchItems(
    content,
    buildChecklist(content, entries, { deviceId: 'own-device', partnerDeviceId: null }),
  );
}

export function buildSearchIndex(items) {
  return buildTextIndex(
    items,
    getItemSearchFields,
    content.synonyms.map((group) => group.words),
  );
}
