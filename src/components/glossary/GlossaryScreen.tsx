import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { useContent } from '../../services/content/contentQueries';
import { useTextSearch } from '../../services/search/useTextSearch';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import type { GlossaryTerm } from '../../utils/content/glossarySchema';
import { groupTermsByInitial } from '../../utils/guides/groupTermsByInitial';
import { findTermGuideId } from '../../utils/guides/selectGuides';
import { getTermSearchFields } from '../../utils/search/searchItems';
import { EmptySearchState } from '../search/EmptySearchState';
import { CardList } from '../ui/CardList';
import { DetailHeader } from '../ui/Headers';
import { createOptions } from '../ui/options';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { GlossaryRow } from './GlossaryRow';

type CategoryFilter = GlossaryTerm['category'] | 'all';

const FILTER_OPTIONS = createOptions<CategoryFilter>({ all: 'All', military: 'Military', german: 'German' });

export function GlossaryScreen({ initialQuery = '' }: { initialQuery?: string }): ReactNode {
  const { glossary, guides } = useContent();
  const { status } = useHousehold();
  const [query, setQuery] = useState(initialQuery);
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const { results, isPending } = useTextSearch({ items: glossary, getFields: getTermSearchFields, query });

  const hasQuery = query.trim() !== '';
  const sections = hasQuery
    ? [{ items: results }]
    : groupTermsByInitial(glossary.filter((term) => filter === 'all' || term.category === filter));

  return (
    <Screen isScrollable={false} header={<DetailHeader title="Glossary" />}>
      <View style={styles.controls}>
        <SearchField
          label="Search the glossary"
          placeholder="TLA, Kaution…"
          value={query}
          onChange={setQuery}
        />
      </View>
      <CardList
        header={
          hasQuery ? undefined : (
            <View style={styles.filter}>
              <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
            </View>
          )
        }
        sections={sections}
        getKey={(term) => term.id}
        renderRow={(term) => <GlossaryRow term={term} guideId={findTermGuideId(term, guides, status)} />}
        initialCellCount={8}
        hasSearchField
        scrollResetKey={query}
        emptyState={
          <EmptySearchState
            isPending={isPending}
            message="That word isn’t in the glossary, but a guide or task may explain it."
            action={{
              label: 'Search everything',
              onPress: () => router.push({ pathname: '/search', params: { query } }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  filter: { paddingBottom: spacing.sm },
});
