import type { ColorName } from '../../theme/colors';
import type { DueStatus } from '../../utils/checklist/dueStatus';

export const URGENCY_COLORS: Record<DueStatus['urgency'], ColorName> = {
  overdue: 'danger',
  urgent: 'accent',
  normal: 'textMuted',
};
