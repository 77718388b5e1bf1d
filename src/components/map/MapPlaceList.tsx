import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import type { Place } from '../../utils/content/placeSchema';
import type { Coordinates } from '../../utils/places/distance';
import { PlaceRow } from '../places/PlaceRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { IconButton } from '../ui/IconButton';

export const MAP_HEIGHT = '58%';

type MapPlaceListProps = {
  title: string;
  places: Place[];
  userPosition: Coordinates | null;
  notice: ReactNode;
  /** Set while the list shows the places of one pin. */
  onClearSelection?: () => void;
  onResetCamera: () => void;
};

/** The panel below the map. Expanded, it covers the map. */
export function MapPlaceList({
  title,
  places,
  userPosition,
  notice,
  onClearSelection,
  onResetCamera,
}: MapPlaceListProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.panel, !isExpanded && styles.collapsedPanel]}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.title}>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
        </View>
        {onClearSelection && (
          <IconButton icon={X} variant="plain" label="List all places in view" onPress={onClearSelection} />
        )}
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronUp}
          variant="plain"
          label={isExpanded ? 'Show the map' : 'Expand the list'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      <CardList
        scrollResetKey={`${title}:${Boolean(notice)}`}
        sections={[{ items: places }]}
        getKey={(place) => place.id}
        renderRow={(place) => <PlaceRow place={place} userPosition={userPosition} />}
        initialCellCount={3}
        header={notice ? <View style={styles.notice}>{notice}</View> : undefined}
        emptyState={<Button label="Back to Kaiserslautern" variant="secondary" onPress={onResetCamera} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.background },
  collapsedPanel: { top: MAP_HEIGHT },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  notice: { paddingBottom: spacing.sm },
}));
