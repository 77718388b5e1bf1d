import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { GlossaryTerm } from '../../utils/content/glossarySchema';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

export function GlossaryRow({ term, guideId }: { term: GlossaryTerm; guideId?: string }): ReactNode {
  return (
    <ListRow
      title={term.term}
      subtitle={
        <>
          {term.meaning !== undefined && (
            <AppText variant="secondaryStrong" color="primary">
              {`${term.meaning}\n`}
            </AppText>
          )}
          {term.definition}
        </>
      }
      onPress={guideId === undefined ? undefined : () => router.navigate(`/guides/${guideId}`)}
    />
  );
}
