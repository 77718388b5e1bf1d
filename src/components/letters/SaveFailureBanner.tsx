import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import type { LetterDraft } from './useLetterDraft';

export function SaveFailureBanner({ draft }: { draft: LetterDraft }): ReactNode {
  if (!draft.hasSaveFailed) return null;
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title="This draft isn’t saved."
      action={{ label: 'Try again', onPress: draft.retrySave }}
    />
  );
}
