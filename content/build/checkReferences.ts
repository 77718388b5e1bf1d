import type { ContentReader } from './ContentReader';

/** The collection that a field of this name refers to, at any depth of any record. */
const COLLECTION_BY_FIELD_NAME: Record<string, string> = {
  dependsOn: 'tasks',
  taskIds: 'tasks',
  section: 'task-sections.yaml',
  inputField: 'input-dates.yaml',
  guideIds: 'guides',
  guideId: 'guides',
  placeIds: 'places',
  placeId: 'places',
  letterIds: 'letters',
  sourceIds: 'sources',
};

const COLLECTION_BY_ROUTE_PREFIX: Record<string, string> = {
  '/tasks': 'tasks',
  '/guides': 'guides',
  '/places': 'places',
  '/letters/new': 'letters',
};

const LINKABLE_ROUTES = new Set([
  '/emergency',
  '/glossary',
  '/holidays',
  '/letters',
  '/which-bin',
  '/money?section=budget',
  '/money?section=receipts',
]);

const MARKDOWN_LINK_PATTERN = /(!?)\[[^\]]*\]\(([^)]*)\)/g;

type TextField = { fieldPath: string; fieldName: string; text: string };
type IdIndex = Map<string, Map<string, object>>;

function listTextFields(value: unknown, fieldPath = '', fieldName = ''): TextField[] {
  if (typeof value === 'string') return [{ fieldPath, fieldName, text: value }];
  if (Array.isArray(value)) return value.flatMap((item) => listTextFields(item, fieldPath, fieldName));
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, child]) =>
    listTextFields(child, fieldPath ? `${fieldPath}.${name}` : name, name),
  );
}

/** Indexes each collection by id and reports duplicate ids. */
function indexIds(reader: ContentReader): IdIndex {
  const idIndex: IdIndex = new Map();
  for (const [collection, records] of reader.collections) {
    const recordsById = new Map<string, object>();
    for (const record of records) {
      if (!('id' in record) || typeof record.id !== 'string') continue;
      const firstRecord = recordsById.get(record.id);
      if (firstRecord) {
        const firstFile = reader.getLocation(firstRecord).file;
        reader.reportError(record, 'id', `Duplicate id "${record.id}", also used in ${firstFile}`);
      } else {
        recordsById.set(record.id, record);
      }
    }
    idIndex.set(collection, recordsById);
  }
  return idIndex;
}

function isValidLink(target: string, idIndex: IdIndex): boolean {
  if (target.startsWith('https://')) return URL.canParse(target);
  if (LINKABLE_ROUTES.has(target)) return true;
  const separatorIndex = target.lastIndexOf('/');
  const collection = COLLECTION_BY_ROUTE_PREFIX[target.slice(0, separatorIndex)];
  return collection !== undefined && idIndex.get(collection)?.has(target.slice(separatorIndex + 1)) === true;
}

function listFieldErrors({ fieldName, text }: TextField, idIndex: IdIndex): string[] {
  const collection = COLLECTION_BY_FIELD_NAME[fieldName];
  if (collection) return idIndex.get(collection)?.has(text) ? [] : [`Unknown id "${text}" in ${collection}`];
  return [...text.matchAll(MARKDOWN_LINK_PATTERN)].flatMap(([, imageMarker, target = '']) => {
    if (imageMarker) return [`Image "${target}" is not supported`];
    return isValidLink(target, idIndex) ? [] : [`Broken link "${target}"`];
  });
}

/** Reports duplicate ids, unknown ids and broken links in every record that `reader` has read. */
export function checkReferences(reader: ContentReader): void {
  const idIndex = indexIds(reader);
  for (const record of [...reader.collections.values()].flat()) {
    for (const field of listTextFields(record)) {
      for (const message of listFieldErrors(field, idIndex))
        reader.reportError(record, field.fieldPath, message);
    }
  }
}
