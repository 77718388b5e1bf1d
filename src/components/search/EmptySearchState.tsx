import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';
import type { ButtonAction } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

type EmptySearchStateProps = { isPending: boolean; message: string; action: ButtonAction };

/** Fills a result list that is empty: with a spinner while `isPending`, otherwise with "No matches". */
export function EmptySearchState({ isPending, message, action }: EmptySearchStateProps): ReactNode {
  const { colors } = useTheme();
  if (isPending)
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Searching"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  return (
    <EmptyState icons={[BookOpen, SearchX, Signpost]} title="No matches" message={message} action={action} />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
