import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/dimensions';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

type SectionHeaderProps = { title: string; detail?: string; action?: ButtonAction };

export const SectionHeader = memo(function SectionHeader({
  title,
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondaryStrong" color="textMuted" isTabular>
          {detail}
        </AppText>
      ) : null}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
});

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  content: { gap: spacing.md },
});
