import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { EmptyState } from '../ui/EmptyState';

/** The root error boundary. It renders outside the app's providers, so it cannot use Screen. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icons={[TriangleAlert, Wrench, RotateCw]}
        title="Something went wrong"
        message="What you saved is still on this phone. In an emergency, call 112."
        action={{ label: 'Try again', icon: RotateCw, onPress: () => void retry() }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xxl },
}));
