import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildBundle } from '../../content/build/buildBundle';
import content from '../../src/config/contentBundle.json';
import { STATUSES } from '../../src/utils/checklist/household';
import { filterGuidesByStatus } from '../../src/utils/guides/selectGuides';
import { listIds } from '../support/checklistFixtures';

describe.each(STATUSES)('the guides for %s', (status) => {
  const guides = filterGuidesByStatus(content.guides, status);

  test('number at least 35', () => {
    expect(guides.length).toBeGreaterThanOrEqual(35);
  });

  test.each(['entitlements', 'sofa'])('include one %s guide written for that status alone', (idPrefix) => {
    const versions = guides.filter(({ id }) => id.startsWith(idPrefix));

    expect(versions.map((guide) => guide.statuses)).toEqual([[status]]);
  });

  test('have distinct titles', () => {
    expect(new Set(guides.map((guide) => guide.title)).size).toBe(guides.length);
  });
});

test.each([
  ['numbered steps', /^1\. /m],
  ['a trap', /^> /m],
])('every guide has %s', (_partName, pattern) => {
  expect(listIds(content.guides.filter((guide) => !pattern.test(guide.body)))).toEqual([]);
});

test('no contractor guide names a government allowance', () => {
  const guides = filterGuidesByStatus(content.guides, 'contractor').filter(({ answer, body }) =>
    /\b(TLA|TLE|TQSA|OHA|LQA|COLA)\b/.test(`${answer} ${body}`),
  );

  expect(listIds(guides)).toEqual([]);
});

test('the glossary has at least 80 terms', () => {
  expect(content.glossary.length).toBeGreaterThanOrEqual(80);
});

describe('the content build', () => {
  let contentDirectory;

  beforeEach(() => {
    contentDirectory = mkdtempSync(path.join(tmpdir(), 'guides-'));
    cpSync('content', contentDirectory, { recursive: true });
  });
  afterEach(() => rmSync(contentDirectory, { recursive: true }));

  test('rejects a link to a guide that some readers cannot open', () => {
    appendFileSync(path.join(contentDirectory, 'guides/allowances/tqsa.md'), '\n[TLA](/guides/tla)\n');

    expect(buildBundle(contentDirectory).errors).toEqual([
      {
        file: 'guides/allowances/tqsa.md',
        field: 'body',
        message: 'Linked guide "tla" lacks statuses: civilian, naf',
      },
    ]);
  });

  test('rejects a synonym of two words', () => {
    appendFileSync(path.join(contentDirectory, 'synonyms.yaml'), '- words: [ER, emergency room]\n');

    expect(buildBundle(contentDirectory).errors).toMatchObject([
      { file: 'synonyms.yaml', message: 'Expected one word, without spaces or hyphens' },
    ]);
  });
});
