import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePositionRefresh } from '../../services/places/positionQueries';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { EMPTY_PLACE_FILTER } from '../../utils/places/directory';
import { EventList } from '../events/EventList';
import { PlaceMap } from '../map/PlaceMap';
import { PlaceDirectory } from '../places/PlaceDirectory';
import { TabHeader } from '../ui/Headers';
import { createOptions } from '../ui/options';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';

type ExploreSection = 'map' | 'directory' | 'events';

const SECTION_OPTIONS = createOptions<ExploreSection>({
  map: 'Map',
  directory: 'Directory',
  events: 'Events',
});

const ExploreContent = memo(function ExploreContent({ section }: { section: ExploreSection }): ReactNode {
  const [filter, setFilter] = useState(EMPTY_PLACE_FILTER);
  return (
    <Screen presentation="tab" isScrollable={false} header={<TabHeader title="Explore" />}>
      <View style={styles.sections}>
        <SegmentedControl
          options={SECTION_OPTIONS}
          value={section}
          onChange={(nextSection) => router.setParams({ section: nextSection })}
        />
      </View>
      {section === 'map' && (
        <PlaceMap
          category={filter.category}
          onCategoryChange={(category) => setFilter({ ...filter, category })}
        />
      )}
      {section === 'directory' && <PlaceDirectory filter={filter} onFilterChange={setFilter} />}
      {section === 'events' && <EventList />}
    </Screen>
  );
});

/** Renders on each focus change, which the memoized content does not. */
export function ExploreScreen({ section }: { section: ExploreSection }): ReactNode {
  usePositionRefresh();
  return <ExploreContent section={section} />;
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});
