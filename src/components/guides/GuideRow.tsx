import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import type { Guide, GuideTopic } from '../../utils/content/guideSchema';
import { ListRow } from '../ui/ListRow';
import { GUIDE_ICONS } from './guideIcons';

const TOPIC_TONES: Record<GuideTopic, Tone> = {
  arriving: 'accent',
  leaving: 'accent',
  allowances: 'primary',
  status: 'warning',
  housing: 'accent',
  driving: 'primary',
  health: 'accent',
  family: 'warning',
  daily: 'primary',
  shipping: 'warning',
};

export function GuideRow({
  guide,
  subtitle = guide.summary,
}: {
  guide: Guide;
  subtitle?: string;
}): ReactNode {
  return (
    <ListRow
      icon={GUIDE_ICONS[guide.icon]}
      tone={TOPIC_TONES[guide.topic]}
      title={guide.title}
      subtitle={subtitle}
      onPress={() => router.push(`/guides/${guide.id}`)}
    />
  );
}
