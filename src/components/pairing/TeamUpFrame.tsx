import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { DetailHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';

type TeamUpFrameProps = {
  /** For screen readers. The pairing steps replace each other within one route, which announces nothing. */
  announcement?: string;
  footer?: ReactNode;
  children: ReactNode;
};

export function TeamUpFrame({ announcement, footer, children }: TeamUpFrameProps): ReactNode {
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Screen header={<DetailHeader title="Team Up" />} footer={footer}>
      {children}
    </Screen>
  );
}
