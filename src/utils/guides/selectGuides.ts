import type { Phase, Status } from '../checklist/household';
import { groupItems } from '../collections/groupItems';
import type { GlossaryTerm } from '../content/glossarySchema';
import type { Guide, GuideTopic } from '../content/guideSchema';

export const GUIDE_TOPIC_LABELS: Record<GuideTopic, string> = {
  arriving: 'Arriving',
  leaving: 'Leaving Germany',
  allowances: 'Allowances',
  status: 'Status and travel',
  housing: 'Housing',
  driving: 'Driving',
  health: 'Health',
  family: 'Family and pets',
  daily: 'Daily life',
  shipping: 'Shipping and claims',
};

export function filterGuidesByStatus(guides: readonly Guide[], status: Status): Guide[] {
  return guides.filter((guide) => guide.statuses.includes(status));
}

/** Returns one section per topic for the guides of `phase`, then one section with all other guides. */
export function groupGuides(guides: readonly Guide[], phase: Phase): { title: string; items: Guide[] }[] {
  const phaseGuides = guides.filter((guide) => guide.phases.includes(phase));
  const otherGuides = guides.filter((guide) => !guide.phases.includes(phase));
  const guidesByTitle = groupItems(phaseGuides, (guide) => GUIDE_TOPIC_LABELS[guide.topic]);
  if (otherGuides.length > 0) guidesByTitle.set('For another time', otherGuides);
  return [...guidesByTitle].map(([title, items]) => ({ title, items }));
}

export function findTermGuideId(
  term: GlossaryTerm,
  guides: readonly Guide[],
  status: Status,
): string | undefined {
  return term.guideIds.find((guideId) =>
    guides.some((guide) => guide.id === guideId && guide.statuses.includes(status)),
  );
}
