import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import parseFrontMatter from 'gray-matter';
import { parse as parseYaml } from 'yaml';

/** `fieldPrefix` locates an item within a YAML list, such as "item 3." */
export type RecordLocation = { file: string; fieldPrefix: string };
export type RawRecord = RecordLocation & { data: unknown };

/** Returns `contentPath` if it is a file, otherwise the Markdown and YAML files below it in name order. */
export function listContentFiles(contentDirectory: string, contentPath: string): string[] {
  const absolutePath = path.join(contentDirectory, contentPath);
  if (statSync(absolutePath).isFile()) return [contentPath];
  return readdirSync(absolutePath, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.(md|ya?ml)$/i.test(fileName))
    .map((fileName) => path.posix.join(contentPath, ...fileName.split(path.sep)))
    .sort();
}

/**
 * A Markdown file is one record: its front matter, its file name as `id` and its text as `body`.
 * A YAML file is a list of records or a single record. Throws on a syntax error.
 */
export function readRawRecords(contentDirectory: string, file: string): RawRecord[] {
  const text = readFileSync(path.join(contentDirectory, file), 'utf8').replaceAll('\r\n', '\n');
  const { name, ext } = path.parse(file);
  if (ext.toLowerCase() === '.md') {
    // The yaml package keeps dates as strings; gray-matter's default engine converts them to Date.
    const { data, content } = parseFrontMatter(text, { engines: { yaml: parseYaml } });
    return [{ file, fieldPrefix: '', data: { id: name, ...data, body: content } }];
  }
  const data: unknown = parseYaml(text);
  if (!Array.isArray(data)) return [{ file, fieldPrefix: '', data }];
  return data.map((item: unknown, index) => ({ file, fieldPrefix: `item ${index + 1}.`, data: item }));
}
