import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

export function BackButton(): ReactNode {
  return <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />;
}

/** The large title of a tab, followed by icon buttons. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  return (
    <HeaderBar>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {actions}
    </HeaderBar>
  );
}

type DetailHeaderProps = { title?: string; actions?: ReactNode; isSheet?: boolean };

/**
 * The header of a pushed screen or a sheet: Back or Close, a title, and icon buttons. It does not scroll, so with
 * large text its title grows less than the content.
 */
export const DetailHeader = memo(function DetailHeader({
  title,
  actions,
  isSheet = false,
}: DetailHeaderProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <HeaderBar>
      {isSheet ? <IconButton icon={X} label="Close" onPress={navigateBack} /> : <BackButton />}
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant={isLargeText ? 'badge' : 'bodyStrong'} isCentered={!isLargeText}>
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.actions, !isLargeText && styles.centeringActions]}>{actions}</View>
    </HeaderBar>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  centeringActions: { minWidth: MIN_TOUCH_SIZE },
});
