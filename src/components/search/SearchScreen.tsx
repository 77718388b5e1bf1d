import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChecklist } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { useTextSearch } from '../../services/search/useTextSearch';
import { getItemSearchFields, listSearchItems } from '../../utils/search/searchItems';
import { CardList } from '../ui/CardList';
import { BackButton, HeaderBar } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { EmptySearchState } from './EmptySearchState';
import { SearchResultRow } from './SearchResultRow';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen({ initialQuery = '' }: { initialQuery?: string }): ReactNode {
  const content = useContent();
  const checklist = useChecklist();
  const items = useMemo(() => listSearchItems(content, checklist), [content, checklist]);
  const [query, setQuery] = useState(initialQuery);
  const { results, isPending } = useTextSearch({
    items,
    getFields: getItemSearchFields,
    query,
    matchMode: 'bestMatches',
  });

  const hasQuery = query.trim() !== '';
  const emptyState = hasQuery ? (
    <EmptySearchState
      isPending={isPending}
      message="Try another word for it, or look through the guides by topic."
      action={{ label: 'Browse the guides', onPress: () => router.navigate('/guides') }}
    />
  ) : (
    <SearchSuggestions phase={checklist.household.phase} onSelect={setQuery} />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <HeaderBar>
          <BackButton />
          <View style={styles.field}>
            <SearchField
              label="Search everything"
              placeholder="Search"
              value={query}
              onChange={setQuery}
              autoFocus={initialQuery === ''}
            />
          </View>
        </HeaderBar>
      }
    >
      <CardList
        sections={hasQuery ? [{ title: 'Best matches', items: results }] : []}
        getKey={({ kind, record }) => `${kind}:${record.id}`}
        renderRow={(item) => <SearchResultRow item={item} />}
        initialCellCount={10}
        hasSearchField
        scrollResetKey={query}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
