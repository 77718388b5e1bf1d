import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { formatList } from '../../utils/text/formatList';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { FieldSection } from './FieldSection';
import type { LetterDraft } from './useLetterDraft';

/** The sender's fields, collapsed to one row if an earlier letter has supplied them. */
export function SenderSection({ draft }: { draft: LetterDraft }): ReactNode {
  const hasProblem = draft.problems.some(({ field }) => field.group === 'sender');
  const [isExpanded, setIsExpanded] = useState(hasProblem);
  // An answer in another section can add a required field to this one.
  if (hasProblem && !isExpanded) setIsExpanded(true);
  if (isExpanded) return <FieldSection draft={draft} group="sender" title="From" />;

  const { signerNames = '', street, postalCode, city } = draft.values;
  return (
    <Section title="From" action={{ label: 'Change', onPress: () => setIsExpanded(true) }}>
      <RowGroup>
        <ListRow
          icon={UserRound}
          title={formatList(signerNames.split('\n'))}
          subtitle={`${street}, ${postalCode} ${city}`}
        />
      </RowGroup>
      <AppText variant="secondary" color="textMuted">
        {draft.activeFields.find(({ id }) => id === 'signerNames')?.hint}
      </AppText>
    </Section>
  );
}
