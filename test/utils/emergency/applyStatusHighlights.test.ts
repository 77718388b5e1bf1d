import content from '../../../src/config/contentBundle.json';
import { applyStatusHighlights } from '../../../src/utils/emergency/applyStatusHighlights';

function listUrgentCareIds(status) {
  return applyStatusHighlights(content.contacts, status)
    .filter(({ highlight }) => highlight === 'urgentCare')
    .map(({ id }) => id);
}

test('highlights the TRICARE nurse line for active duty', () => {
  expect(listUrgentCareIds('activeDuty')).toEqual([
    'doctor-on-call',
    'nurse-advice-line',
    'poison-control',
    'military-crisis-line',
  ]);
});

test.each(['civilian', 'contractor', 'naf'])('highlights no TRICARE line for the status %s', (status) => {
  expect(listUrgentCareIds(status)).toEqual([
    'doctor-on-call',
    'poison-control',
    'duty-pharmacy',
    'military-crisis-line',
  ]);
});

test('keeps every highlight while the status is unknown', () => {
  expect(applyStatusHighlights(content.contacts, null)).toEqual(content.contacts);
});

test('keeps a contact that loses its highlight', () => {
  expect(applyStatusHighlights(content.contacts, 'naf').map(({ id }) => id)).toContain('nurse-advice-line');
});

test('keeps the ambulance highlight for a status that highlightStatuses lacks', () => {
  const contact = { highlight: 'ambulance', highlightStatuses: ['activeDuty'] };

  expect(applyStatusHighlights([contact], 'naf')[0].highlight).toBe('ambulance');
});
