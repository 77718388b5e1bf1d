import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GuideDetailScreen } from '../../../src/components/guides/GuideDetailScreen';

export default function GuideDetailRoute(): ReactNode {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  return <GuideDetailScreen key={guideId} guideId={guideId} />;
}
