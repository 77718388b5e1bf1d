/** `itemName` locates the citing item in the bundle, such as "tasks/start-housing-allowance". */
type Citation = { sourceId: string; itemName: string };

const NAME_FIELDS = ['id', 'name', 'title', 'term', 'prefix', 'country'];

function getRecordName(record: unknown, index: number): string {
  const fields = new Map<string, unknown>(Object.entries(record ?? {}));
  const name = NAME_FIELDS.map((fieldName) => fields.get(fieldName)).find(
    (value) => typeof value === 'string',
  );
  return name ?? `item ${index + 1}`;
}

function collectCitations(value: unknown, itemName: string): Citation[] {
  if (Array.isArray(value)) {
    return value.flatMap((record, index) =>
      collectCitations(record, `${itemName}/${getRecordName(record, index)}`),
    );
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([fieldName, child]) =>
    fieldName === 'sourceIds'
      ? (child as string[]).map((sourceId) => ({ sourceId, itemName }))
      : collectCitations(child, `${itemName}/${fieldName}`),
  );
}

/** Finds `sourceIds` at any depth, so a new content kind needs no change here. */
export function listCitations(content: object): Citation[] {
  return Object.entries(content).flatMap(([kind, value]) => collectCitations(value, kind));
}
