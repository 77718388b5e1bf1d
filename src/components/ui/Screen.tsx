import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { ToastViewport } from './ToastViewport';

type ScreenProps = {
  /** Decides the safe areas: the tab bar covers the bottom one, and an iOS sheet starts below the top one. */
  presentation?: 'tab' | 'stack' | 'sheet' | 'fullBleed';
  header?: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Pass false if `children` is a virtualized list or a map; it then gets no margins. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function Screen({
  presentation = 'stack',
  header,
  footer,
  floatingAction,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isIosSheet = presentation === 'sheet' && Platform.OS === 'ios';
  const topInset = isIosSheet ? spacing.sm : insets.top;
  const bottomInset = presentation === 'tab' ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.screen, presentation !== 'fullBleed' && { paddingTop: topInset }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: contentBottomInset + spacing.xl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.screen, { paddingBottom: contentBottomInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        pointerEvents="box-none"
        style={[styles.overlay, { bottom: footer ? footerHeight : bottomInset }]}
      >
        <ToastViewport />
        {floatingAction}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
