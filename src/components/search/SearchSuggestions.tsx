import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import type { Phase } from '../../utils/checklist/household';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const SUGGESTED_QUERIES: Record<Phase, string[]> = {
  incoming: [
    'Can I drive with my US license?',
    'Who pays for the hotel?',
    'Bringing our dog',
    'Finding a house',
    'Sick kid on Sunday',
  ],
  settled: [
    'Sick kid on Sunday',
    'When can I mow the lawn?',
    'Road trip to France',
    'I got a speeding ticket',
    'Tax-free shopping',
  ],
  outbound: [
    'Ending my lease',
    'Getting the deposit back',
    'Sell my car',
    'Cancel the internet',
    'Flying home with our dog',
  ],
};

export function SearchSuggestions({
  phase,
  onSelect,
}: {
  phase: Phase;
  onSelect: (query: string) => void;
}): ReactNode {
  return (
    <Section title="Ask in your own words">
      <RowGroup>
        {SUGGESTED_QUERIES[phase].map((query) => (
          <ListRow
            key={query}
            icon={Search}
            tone="neutral"
            title={query}
            trailing={null}
            onPress={() => onSelect(query)}
          />
        ))}
      </RowGroup>
      <AppText variant="secondary" color="textMuted">
        Search covers your tasks, guides, places, phone numbers, letters and the glossary. It works offline.
      </AppText>
    </Section>
  );
}
