import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

/** Takes the place of the screen's primary action. It is not a dialog, which on iOS would block the share sheet. */
export function ExportProgress({ percent }: { percent: number }): ReactNode {
  return (
    <Card>
      <AppText variant="label" isTabular>
        Preparing your file… {percent}%
      </AppText>
      <ProgressBar label="Export progress" fraction={percent / 100} />
    </Card>
  );
}
