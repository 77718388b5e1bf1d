import * as v from 'valibot';
import { allowanceRulesSchema } from '../../src/utils/content/allowanceSchema';
import {
  bundleMetadataSchema,
  contentBundleSchema,
  type ContentBundle,
} from '../../src/utils/content/bundleSchema';
import { formatSourceLabel } from '../../src/utils/content/formatSourceLabel';
import { holidaySchema } from '../../src/utils/content/holidaySchema';
import { sourceSchema, type Source } from '../../src/utils/content/sourceSchema';
import { compareStrings } from '../../src/utils/text/compareStrings';
import { checkReferences } from './checkReferences';
import { ContentReader, type ContentError } from './ContentReader';
import { listCitations } from './listCitations';
import { readCommunityContent } from './readCommunityContent';
import { readGuideContent } from './readGuideContent';
import { readLetterContent } from './readLetterContent';
import { readTaskContent } from './readTaskContent';

const labeledRecordSchema = v.object({ sourceIds: v.array(v.string()), sourceLabel: v.string() });

function assignSourceLabels(records: unknown[], sources: Source[]): void {
  for (const record of records) {
    if (!v.is(labeledRecordSchema, record)) continue;
    const source = sources.find(({ id }) => id === record.sourceIds[0]);
    if (source) record.sourceLabel = formatSourceLabel(source);
  }
}

export function buildBundle(
  contentDirectory: string,
): { bundle: ContentBundle } | { errors: ContentError[] } {
  const reader = new ContentReader(contentDirectory);
  const sources = reader.readRecords('sources', sourceSchema);
  const holidays = reader.readRecords('holidays', holidaySchema);
  const content = {
    ...reader.readRecord('bundle.yaml', bundleMetadataSchema),
    ...readTaskContent(reader),
    ...readGuideContent(reader),
    ...readCommunityContent(reader),
    ...readLetterContent(reader),
    allowanceRules: reader.readRecord('allowances.yaml', allowanceRulesSchema),
    holidays: holidays.sort((left, right) => compareStrings(left.date, right.date)),
  };
  checkReferences(reader);
  if (reader.errors.length > 0) return { errors: reader.errors };

  assignSourceLabels(Object.values(content).flat(), sources);
  const citedSourceIds = new Set(listCitations(content).map(({ sourceId }) => sourceId));
  const citedSources = sources.filter((source) => citedSourceIds.has(source.id));
  return { bundle: v.parse(contentBundleSchema, { ...content, sources: citedSources }) };
}
