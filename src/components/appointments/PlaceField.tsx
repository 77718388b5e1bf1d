import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useContentQuery } from '../../services/content/contentQueries';
import { useTextSearch } from '../../services/search/useTextSearch';
import type { Appointment } from '../../utils/appointments/appointment';
import type { Place } from '../../utils/content/placeSchema';
import { RowGroup } from '../ui/Card';
import { TextField } from '../ui/form/TextField';
import { ListRow } from '../ui/ListRow';

const SUGGESTION_COUNT = 4;

type PlaceValue = Pick<Appointment, 'place' | 'placeId'>;

const getPlaceFields = (place: Place): { title: string } => ({ title: place.name });

function PlaceSuggestions({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (place: Place) => void;
}): ReactNode {
  const { places } = useContentQuery();
  const { results } = useTextSearch({ items: places, getFields: getPlaceFields, query });
  return (
    <RowGroup>
      {results.slice(0, SUGGESTION_COUNT).map((place) => (
        <ListRow
          key={place.id}
          icon={MapPin}
          title={place.name}
          trailing={null}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}

type PlaceFieldProps = { value: PlaceValue; errorMessage?: string; onChange: (value: PlaceValue) => void };

/** Free text, with the matching directory entries offered while the user types. */
export function PlaceField({ value, errorMessage, onChange }: PlaceFieldProps): ReactNode {
  const [isSearching, setIsSearching] = useState(false);

  function changeText(place: string): void {
    setIsSearching(place.trim() !== '');
    onChange({ place, placeId: null });
  }

  function selectPlace({ id, name }: Place): void {
    Keyboard.dismiss();
    setIsSearching(false);
    onChange({ place: name, placeId: id });
  }

  return (
    <>
      <TextField
        label="Place"
        placeholder="Search the directory or type any place"
        hint={value.placeId === null ? undefined : 'From the directory.'}
        autoCorrect={false}
        value={value.place}
        errorMessage={errorMessage}
        onChange={changeText}
      />
      {isSearching && <PlaceSuggestions query={value.place} onSelect={selectPlace} />}
    </>
  );
}
