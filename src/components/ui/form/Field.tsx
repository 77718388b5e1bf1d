import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { radii, spacing } from '../../../theme/dimensions';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export type FieldProps = { label: string; hint?: string; errorMessage?: string; isLabelHidden?: boolean };

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  hint,
  errorMessage,
  isLabelHidden,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(`${label}: ${errorMessage}`);
  }, [label, errorMessage]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {errorMessage ? (
        <View style={styles.error}>
          <Icon icon={CircleAlert} color="danger" size={16} />
          <AppText variant="secondaryStrong" color="danger" style={styles.flexibleText}>
            {errorMessage}
          </AppText>
        </View>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm, marginBottom: spacing.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexibleText: { flex: 1 },
  box: {
    minHeight: 52,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
}));
