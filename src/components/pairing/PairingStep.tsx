import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { TeamUpFrame } from './TeamUpFrame';

type PairingStepProps = { title: string; message?: string; footer?: ReactNode; children: ReactNode };

export function PairingStep({ title, message, footer, children }: PairingStepProps): ReactNode {
  return (
    <TeamUpFrame announcement={title} footer={footer}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </TeamUpFrame>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.md,
    marginTop: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
