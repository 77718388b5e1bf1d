import { guideSchema, type GuideContent } from '../../src/utils/content/guideSchema';
import type { ContentReader } from './ContentReader';

export function readGuideContent(reader: ContentReader): GuideContent {
  return { guides: reader.readRecords('guides', guideSchema) };
}
