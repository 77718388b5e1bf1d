import * as v from 'valibot';
import { listContentFiles, readRawRecords, type RawRecord, type RecordLocation } from './contentFiles';

export type ContentError = { file: string; field: string; message: string };
type RecordSchema<Output> = v.GenericSchema<unknown, Output>;

function describeIssue(issue: v.BaseIssue<unknown>): string {
  if (issue.path?.at(-1)?.origin !== 'key') return issue.message;
  return issue.expected === 'never' ? 'Unknown field; check its spelling' : 'Required field is missing';
}

/** Validates content files and keeps each record's location, so that every error names a file and field. */
export class ContentReader {
  readonly errors: ContentError[] = [];
  /** Valid records by the `contentPath` that they were read from. */
  readonly collections = new Map<string, object[]>();
  private readonly locations = new Map<object, RecordLocation>();

  constructor(private readonly contentDirectory: string) {}

  /** Returns the valid records in the file or directory `contentPath` and reports the invalid ones. */
  readRecords<Output extends object>(contentPath: string, schema: RecordSchema<Output>): Output[] {
    const records = listContentFiles(this.contentDirectory, contentPath)
      .flatMap((file) => this.readFile(file))
      .flatMap((rawRecord) => this.validateRecord(rawRecord, schema));
    this.collections.set(contentPath, records);
    return records;
  }

  /** Returns the only record in `file`, or undefined after reporting why it is invalid. */
  readRecord<Output extends object>(file: string, schema: RecordSchema<Output>): Output | undefined {
    return this.readRecords(file, schema)[0];
  }

  /** `record` must be an object that `readRecords` or `readRecord` returned. */
  reportError(record: object, field: string, message: string): void {
    const { file, fieldPrefix } = this.getLocation(record);
    this.errors.push({ file, field: fieldPrefix + field, message });
  }

  getLocation(record: object): RecordLocation {
    const location = this.locations.get(record);
    if (!location) throw new Error(`getLocation: record=${JSON.stringify(record)} was not read from a file`);
    return location;
  }

  private readFile(file: string): RawRecord[] {
    try {
      return readRawRecords(this.contentDirectory, file);
    } catch (error) {
      this.errors.push({ file, field: 'syntax', message: String(error) });
      return [];
    }
  }

  private validateRecord<Output extends object>(
    rawRecord: RawRecord,
    schema: RecordSchema<Output>,
  ): Output[] {
    const { file, fieldPrefix, data } = rawRecord;
    const result = v.safeParse(schema, data);
    if (result.success) {
      this.locations.set(result.output, { file, fieldPrefix });
      return [result.output];
    }
    for (const issue of result.issues) {
      const field = fieldPrefix + (v.getDotPath(issue) ?? 'record');
      this.errors.push({ file, field, message: describeIssue(issue) });
    }
    return [];
  }
}
