import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { BackButton, HeaderBar } from '../ui/Headers';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { useOnboardingDraft } from './onboardingDraft';

const STEP_NAMES = ['phase', 'status', 'date', 'household', 'reminders'] as const;

type OnboardingStepProps = {
  stepName: (typeof STEP_NAMES)[number];
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingStep({
  stepName,
  title,
  message,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const { draft } = useOnboardingDraft();
  const stepNames = STEP_NAMES.filter((name) => name !== 'date' || draft.phase !== 'settled');
  const stepNumber = stepNames.indexOf(stepName) + 1;
  return (
    <Screen
      header={
        <HeaderBar>
          <BackButton />
          <View style={styles.progress}>
            <ProgressBar label="Setup progress" fraction={stepNumber / stepNames.length} />
          </View>
          <AppText variant="secondary" color="textMuted">
            {stepNumber} of {stepNames.length}
          </AppText>
        </HeaderBar>
      }
      footer={footer}
    >
      <View style={styles.question}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, marginHorizontal: spacing.xs },
  question: { gap: spacing.md, marginTop: spacing.lg, marginBottom: spacing.xs },
});
