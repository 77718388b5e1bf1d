import { cpSync, mkdtempSync, rmSync, mkdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { buildBundle } from '../../content/build/buildBundle';
import committedBundle from '../../src/config/contentBundle.json';

const contentDirectory = mkdtempSync(path.join(tmpdir(), 'content-'));
const addedTaskDirectory = path.join(contentDirectory, 'tasks/unsorted');

function createTaskText({ body = 'Body', ...fields } = {}) {
  const frontMatter = {
    title: 'Bäckerei',
    section: committedBundle.taskSections[0].id,
    topic: 'Topic',
    phases: ['incoming'],
    statuses: ['naf'],
    assignee: 'any',
    sourceIds: ['general-guidance'],
    ...fields,
  };
  return `---\n${stringify(frontMatter)}---\n${body}\n`;
}

function buildWithTasks(textsById) {
  for (const [id, text] of Object.entries(textsById))
    writeFileSync(path.join(addedTaskDirectory, `${id}.md`), text);
  return buildBundle(contentDirectory);
}

beforeAll(() => cpSync('content', contentDirectory, { recursive: true }));
beforeEach(() => mkdirSync(addedTaskDirectory));
afterEach(() => rmSync(addedTaskDirectory, { recursive: true }));
afterAll(() => rmSync(contentDirectory, { recursive: true }));

test('the committed bundle matches the content directory', () => {
  expect(buildBundle('content')).toEqual({ bundle: committedBundle });
});

test.each([
  ['an unknown id', { dependsOn: ['absent'] }, 'dependsOn', 'Unknown id "absent" in tasks'],
  ['a broken link', { body: '[Guide](/guides/absent)' }, 'body', 'Broken link "/guides/absent"'],
  ['a missing source', { sourceIds: undefined }, 'sourceIds', 'Required field is missing'],
  ['an unknown source', { sourceIds: ['absent'] }, 'sourceIds', 'Unknown id "absent" in sources'],
  ['a misspelled field', { isDeadlin: true }, 'isDeadlin', 'Unknown field; check its spelling'],
  [
    'a deadline without a rule',
    { isDeadline: true },
    'dueRule',
    'Required when isDeadline or notBeforeOffsetDays is set',
  ],
])('names the file and field of %s', (_description, fields, field, message) => {
  expect(buildWithTasks({ a: createTaskText(fields) }).errors).toEqual([
    { file: 'tasks/unsorted/a.md', field, message },
  ]);
});

test('names both files of a duplicate id', () => {
  const { errors } = buildWithTasks({ 'start-housing-allowance': createTaskText() });

  expect(errors).toContainEqual({
    file: 'tasks/unsorted/start-housing-allowance.md',
    field: 'id',
    message: 'Duplicate id "start-housing-allowance", also used in tasks/incoming/start-housing-allowance.md',
  });
});

test('names the tasks of a dependency cycle', () => {
  const { errors } = buildWithTasks({
    a: createTaskText({ dependsOn: ['b'] }),
    b: createTaskText({ dependsOn: ['a'] }),
  });

  expect(errors).toContainEqual({
    file: 'tasks/unsorted/a.md',
    field: 'dependsOn',
    message: 'Dependency cycle: a -> b -> a',
  });
});

test('reports a task that is due before its dependency', () => {
  const { errors } = buildWithTasks({
    a: createTaskText({ dueRule: { relativeTo: 'keyDate', offsetDays: 5 } }),
    b: createTaskText({ dueRule: { relativeTo: 'keyDate', offsetDays: 4 }, dependsOn: ['a'] }),
  });

  expect(errors).toEqual([
    { file: 'tasks/unsorted/b.md', field: 'dueRule', message: 'Due before its dependency "a"' },
  ]);
});

test('names the file of a YAML syntax error', () => {
  expect(buildWithTasks({ a: '---\ntitle: [\n---\nBody' }).errors).toMatchObject([
    { file: 'tasks/unsorted/a.md', field: 'syntax' },
  ]);
});

test('reads a file saved with a byte-order mark and CRLF line ends like a plain one', () => {
  const plainResult = buildWithTasks({ a: createTaskText() });

  const windowsResult = buildWithTasks({ a: `\uFEFF${createTaskText().replaceAll('\n', '\r\n')}` });

  expect(windowsResult.bundle.tasks).toEqual(plainResult.bundle.tasks);
});
