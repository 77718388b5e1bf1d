import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { ContentReader } from '../../content/build/ContentReader';
import { readLetterContent } from '../../content/build/readLetterContent';
import { createSampleFields, createSnapshot } from '../../dev/samples/support/seedLetter';

const FILE = 'letters/newspaper.yaml';
const FIELD_IDS = [
  'provider',
  'providerAddress',
  'moveOutDate',
  'destination',
  'signerNames',
  'street',
  'postalCode',
  'city',
  'iban',
];
const NOTICE = { type: 'termination', rule: 'month1ToMonthEnd', dateField: 'moveOutDate', endLabel: 'Ends' };
const contentDirectory = mkdtempSync(path.join(tmpdir(), 'letters-'));

function readTemplate(overrides) {
  const template = {
    id: 'newspaper',
    title: 'Cancel a newspaper',
    summary: 'A subscription',
    category: 'cancellation',
    delivery: 'textForm',
    fields: FIELD_IDS.map((id) => ({ id })),
    notice: [NOTICE],
    germanSubject: 'Kündigung',
    englishSubject: 'Termination',
    germanBody: '{{Ich kündige|Wir kündigen}} zum {{endDate}}.',
    englishBody: '{{I|We}} terminate effective {{endDate}}.',
    tips: [],
    sourceIds: ['bgb'],
    ...overrides,
  };
  writeFileSync(path.join(contentDirectory, FILE), stringify(template));
  const reader = new ContentReader(contentDirectory);
  return { template: readLetterContent(reader).letters[0], errors: reader.errors };
}

beforeAll(() => {
  mkdirSync(path.join(contentDirectory, 'letters'));
  for (const file of ['letter-fields.yaml', 'letter-follow-up.yaml']) {
    cpSync(path.join('content', file), path.join(contentDirectory, file));
  }
});
afterAll(() => rmSync(contentDirectory, { recursive: true }));

test('fills a template that an editor has added without code', () => {
  const { template } = readTemplate({});

  const { german } = createSnapshot(template, createSampleFields('2027-05-10'), '2027-05-10');

  expect(german.paragraphs).toEqual(['Wir kündigen zum 31. August 2027.']);
});

test.each([
  ['Undeclared placeholder {{readerNumber}}', 'germanBody', { germanBody: 'Nr. {{readerNumber}}' }],
  [
    'Undeclared placeholder {{ordersDate}}',
    'enclosures.0.english',
    { enclosures: [{ german: 'Befehl', english: '{{ordersDate}}' }] },
  ],
  [
    'Placeholder {{iban}} can be empty; put it inside {{#if iban}}',
    'englishBody',
    { englishBody: '{{iban}}' },
  ],
  [
    'Field "destination" has no option "mars"',
    'tips.0.when',
    { tips: [{ when: 'destination=mars', text: 'Tip' }] },
  ],
  [
    'Date field "lastDate" is not declared before its use',
    'notice.0.dateField',
    { notice: [{ ...NOTICE, dateField: 'lastDate' }] },
  ],
  ['Every letter needs the field "provider"', 'fields', { fields: FIELD_IDS.slice(1).map((id) => ({ id })) }],
  ['{{#if iban}} has no {{/if}}', 'germanBody', { germanBody: '{{#if iban}}Konto' }],
  ['{{/if}} has no matching {{#if}}', 'germanBody', { germanBody: 'Konto{{/if}}' }],
  ['Unmatched brace in "{{city}"', 'germanSubject', { germanSubject: '{{city}' }],
  ['Invalid tag {{contract number}}', 'germanSubject', { germanSubject: '{{contract number}}' }],
])('reports %s in %s', (message, field, overrides) => {
  expect(readTemplate(overrides).errors).toEqual([{ file: FILE, field, message }]);
});
