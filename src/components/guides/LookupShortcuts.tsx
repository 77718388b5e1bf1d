import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import Recycle from 'lucide-react-native/icons/recycle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { Button } from '../ui/Button';

const SHORTCUTS = [
  { label: 'Which bin?', icon: Recycle, route: '/which-bin' },
  { label: 'Glossary', icon: BookA, route: '/glossary' },
];

export function LookupShortcuts(): ReactNode {
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ label, icon, route }) => (
        <View key={route} style={styles.cell}>
          <Button variant="secondary" icon={icon} label={label} onPress={() => router.navigate(route)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
