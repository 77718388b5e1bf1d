import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useContent } from '../../services/content/contentQueries';
import { useTextSearch } from '../../services/search/useTextSearch';
import { groupItems } from '../../utils/collections/groupItems';
import { listWasteEntries } from '../../utils/guides/wasteEntries';
import { getWasteSearchFields } from '../../utils/search/searchItems';
import { EmptySearchState } from '../search/EmptySearchState';
import { AppText } from '../ui/AppText';
import { DetailHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SourceNote } from '../ui/SourceNote';
import { BinCard } from './BinCard';

export function WhichBinScreen({ initialQuery = '' }: { initialQuery?: string }): ReactNode {
  const { wasteBins } = useContent();
  const entries = useMemo(() => listWasteEntries(wasteBins), [wasteBins]);
  const [query, setQuery] = useState(initialQuery);
  const { results, isPending } = useTextSearch({
    items: entries,
    getFields: getWasteSearchFields,
    query,
    matchMode: 'mostWords',
  });

  const hasQuery = query.trim() !== '';
  const sourceIds = results.flatMap((entry) => entry.bin.sourceIds);

  return (
    <Screen header={<DetailHeader title="Which bin?" />}>
      <SearchField
        label="What are you throwing away?"
        placeholder="Pizza box, batteries…"
        value={query}
        onChange={setQuery}
      />
      {results.length === 0 ? (
        // The wrapper does not grow, which keeps the empty state above the keyboard.
        <View>
          <EmptySearchState
            isPending={isPending}
            message="Try what it’s made of, like plastic or glass. Your recycling center can tell you for sure."
            action={{ label: 'Show all bins', onPress: () => setQuery('') }}
          />
        </View>
      ) : (
        <>
          {[...groupItems(results, (entry) => entry.bin)].map(([bin, binEntries]) => (
            <BinCard key={bin.id} bin={bin} matchedItems={hasQuery ? binEntries : undefined} />
          ))}
          <AppText variant="secondary" color="textMuted">
            Based on Kaiserslautern county’s rules. If your own waste calendar differs, follow the calendar.
          </AppText>
          <SourceNote sourceIds={sourceIds} />
        </>
      )}
    </Screen>
  );
}
