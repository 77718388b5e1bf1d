import { guideSchema, type GuideContent } from '../../src/utils/content/guideSchema';
import { synonymGroupSchema } from '../../src/utils/content/synonymSchema';
import type { ContentReader } from './ContentReader';

export function readGuideContent(reader: ContentReader): GuideContent {
  return {
    guides: reader.readRecords('guides', guideSchema),
    synonyms: reader.readRecords('synonyms.yaml', synonymGroupSchema),
  };
}
