import { glossaryTermSchema } from '../../src/utils/content/glossarySchema';
import {
  GUIDE_TOPICS,
  guideSchema,
  type Guide,
  type GuideContent,
} from '../../src/utils/content/guideSchema';
import { synonymGroupSchema } from '../../src/utils/content/synonymSchema';
import { wasteBinSchema } from '../../src/utils/content/wasteBinSchema';
import type { ContentReader } from './ContentReader';

/** Reports each link that would lead some readers of a guide to a guide for another status. */
function checkLinkStatuses(reader: ContentReader, guides: Guide[]): void {
  for (const guide of guides) {
    for (const linkedGuide of guides.filter(({ id }) => guide.body.includes(`(/guides/${id})`))) {
      const missingStatuses = guide.statuses.filter((status) => !linkedGuide.statuses.includes(status));
      if (missingStatuses.length === 0) continue;
      reader.reportError(
        guide,
        'body',
        `Linked guide "${linkedGuide.id}" lacks statuses: ${missingStatuses.join(', ')}`,
      );
    }
  }
}

function compareGuides(left: Guide, right: Guide): number {
  return GUIDE_TOPICS.indexOf(left.topic) - GUIDE_TOPICS.indexOf(right.topic) || left.order - right.order;
}

export function readGuideContent(reader: ContentReader): GuideContent {
  const guides = reader.readRecords('guides', guideSchema);
  const glossary = reader.readRecords('glossary', glossaryTermSchema);
  checkLinkStatuses(reader, guides);
  return {
    guides: guides.toSorted(compareGuides),
    glossary: glossary.toSorted((left, right) => left.term.localeCompare(right.term, 'de')),
    wasteBins: reader.readRecords('waste-bins.yaml', wasteBinSchema),
    synonyms: reader.readRecords('synonyms.yaml', synonymGroupSchema),
  };
}
