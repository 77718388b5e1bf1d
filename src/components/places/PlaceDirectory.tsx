import Castle from 'lucide-react-native/icons/castle';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../services/content/contentQueries';
import { useFavoritePlaceIdsQuery } from '../../services/places/favoriteQueries';
import { useTextSearch } from '../../services/search/useTextSearch';
import { spacing } from '../../theme/dimensions';
import {
  EMPTY_PLACE_FILTER,
  filterPlaces,
  groupDirectoryPlaces,
  type PlaceFilter,
} from '../../utils/places/directory';
import { getPlaceSearchFields } from '../../utils/places/placeSearchFields';
import { CardList } from '../ui/CardList';
import { Chip, ChipScroller } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { CategoryChips } from './CategoryChips';
import { PlaceRow } from './PlaceRow';
import { usePositionRequest } from './usePositionRequest';

type PlaceDirectoryProps = { filter: PlaceFilter; onFilterChange: (filter: PlaceFilter) => void };

const NO_FAVORITES_STATE = {
  icons: [MapPin, Heart, Castle],
  title: 'No favorites yet',
  message: 'Tap Favorite on a place to keep it here.',
} as const;

const NO_MATCHES_STATE = {
  icons: [MapPin, Search, Castle],
  title: 'No places match',
  message: 'Try another word or fewer filters.',
} as const;

export function PlaceDirectory({ filter, onFilterChange }: PlaceDirectoryProps): ReactNode {
  const { places } = useContent();
  const favoriteIds = useFavoritePlaceIdsQuery();
  const { userPosition, isLocating, requestPosition, failureBanner } = usePositionRequest();
  const [query, setQuery] = useState('');
  const [isNearestFirst, setIsNearestFirst] = useState(false);
  const { results, isPending } = useTextSearch({ items: places, getFields: getPlaceSearchFields, query });

  const origin = isNearestFirst ? userPosition : null;
  const sections = groupDirectoryPlaces(filterPlaces(results, filter, favoriteIds), {
    origin,
    isRanked: query.trim() !== '',
    favoriteIds,
  });

  function toggleBaseFilter(onBase: boolean): void {
    onFilterChange({ ...filter, onBase: filter.onBase === onBase ? null : onBase });
  }

  function toggleNearestFirst(): void {
    if (origin) setIsNearestFirst(false);
    else requestPosition(() => setIsNearestFirst(true));
  }

  function showAllPlaces(): void {
    setQuery('');
    onFilterChange(EMPTY_PLACE_FILTER);
  }

  const emptyStateContent =
    filter.isFavoritesOnly && favoriteIds.length === 0 ? NO_FAVORITES_STATE : NO_MATCHES_STATE;
  return (
    <CardList
      sections={sections}
      getKey={(place) => place.id}
      renderRow={(place) => <PlaceRow place={place} userPosition={userPosition} />}
      initialCellCount={7}
      hasSearchField
      emptyState={
        isPending ? undefined : (
          <EmptyState {...emptyStateContent} action={{ label: 'Show all places', onPress: showAllPlaces }} />
        )
      }
      header={
        <View style={styles.header}>
          <SearchField
            label="Search places"
            placeholder="Offices, food, vets, recycling…"
            value={query}
            onChange={setQuery}
          />
          <CategoryChips
            value={filter.category}
            onChange={(category) => onFilterChange({ ...filter, category })}
          />
          <ChipScroller>
            <Chip
              role="checkbox"
              icon={Navigation}
              label={isLocating ? 'Finding you…' : 'Nearest'}
              isSelected={origin !== null}
              onPress={toggleNearestFirst}
            />
            <Chip
              role="checkbox"
              label="On base"
              isSelected={filter.onBase === true}
              onPress={() => toggleBaseFilter(true)}
            />
            <Chip
              role="checkbox"
              label="Off base"
              isSelected={filter.onBase === false}
              onPress={() => toggleBaseFilter(false)}
            />
            <Chip
              role="checkbox"
              icon={Heart}
              label="Favorites"
              isSelected={filter.isFavoritesOnly}
              onPress={() => onFilterChange({ ...filter, isFavoritesOnly: !filter.isFavoritesOnly })}
            />
          </ChipScroller>
          {failureBanner}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });
