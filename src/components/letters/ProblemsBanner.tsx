import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { FieldProblem } from '../../utils/letters/validateFields';
import { Banner } from '../ui/Banner';

type ProblemsBannerProps = { problems: FieldProblem[]; onPress: () => void };

/** Names each field that keeps the letter from being exported. */
export function ProblemsBanner({ problems, onPress }: ProblemsBannerProps): ReactNode {
  if (problems.length === 0) return null;
  const missingLabels = problems.filter(({ isMissing }) => isMissing).map(({ field }) => field.label);
  const sentences = problems
    .filter(({ isMissing }) => !isMissing)
    .map(({ field, errorMessage }) => `${field.label}: ${errorMessage}`);
  if (missingLabels.length > 0) sentences.unshift(`Missing: ${missingLabels.join(', ')}.`);
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title="Not ready to send."
      message={sentences.join('\n')}
      action={{ label: 'Finish the form', onPress }}
    />
  );
}
