import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';

type MapControlsProps = { isLocating: boolean; onLocate: () => void; onZoom: (zoomDelta: number) => void };

export function MapControls({ isLocating, onLocate, onZoom }: MapControlsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.controls}>
      <IconButton icon={Minus} label="Zoom out" onPress={() => onZoom(-1)} />
      <IconButton icon={Plus} label="Zoom in" onPress={() => onZoom(1)} />
      {isLocating ? (
        <ActivityIndicator
          accessible
          accessibilityLabel="Finding you"
          color={colors.primary}
          style={styles.progress}
        />
      ) : (
        <IconButton icon={LocateFixed} label="Show my location" onPress={onLocate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  progress: { width: MIN_TOUCH_SIZE },
});
