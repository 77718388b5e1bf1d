import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useContent } from '../../services/content/contentQueries';
import { useTextSearch } from '../../services/search/useTextSearch';
import type { Appointment } from '../../utils/appointments/appointment';
import { formatPlace } from '../../utils/appointments/appointmentDraft';
import type { Place } from '../../utils/content/placeSchema';
import { getPlaceSearchFields } from '../../utils/places/placeSearchFields';
import { RowGroup } from '../ui/Card';
import { TextField } from '../ui/form/TextField';
import { ListRow } from '../ui/ListRow';

const SUGGESTION_COUNT = 4;

type PlaceValue = Pick<Appointment, 'place' | 'placeId'>;

function PlaceSuggestions({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (place: Place) => void;
}): ReactNode {
  const { places } = useContent();
  const { results } = useTextSearch({ items: places, getFields: getPlaceSearchFields, query });
  return (
    <RowGroup>
      {results.slice(0, SUGGESTION_COUNT).map((place) => (
        <ListRow
          key={place.id}
          icon={MapPin}
          title={place.name}
          subtitle={place.area}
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

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    setIsSearching(false);
    onChange({ place: formatPlace(place), placeId: place.id });
  }

  return (
    <>
      <TextField
        label="Place"
        placeholder="Office or address"
        hint={value.placeId === null ? 'Optional. Type to search the directory.' : 'From the directory.'}
        autoCorrect={false}
        value={value.place}
        errorMessage={errorMessage}
        onChange={changeText}
      />
      {isSearching && <PlaceSuggestions query={value.place} onSelect={selectPlace} />}
    </>
  );
}
