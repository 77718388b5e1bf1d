import type { ReactNode } from 'react';
import type { LetterField } from '../../utils/content/letterSchema';
import { Section } from '../ui/Section';
import { LetterFieldInput } from './LetterFieldInput';
import type { LetterDraft } from './useLetterDraft';

type FieldSectionProps = { draft: LetterDraft; group: LetterField['group']; title: string };

export function FieldSection({ draft, group, title }: FieldSectionProps): ReactNode {
  const fields = draft.activeFields.filter((field) => field.group === group);
  if (fields.length === 0) return null;
  const visibleProblems = draft.problems.filter(({ isMissing }) => draft.hasSubmitted || !isMissing);
  return (
    <Section title={title}>
      {fields.map((field) => (
        <LetterFieldInput
          key={field.id}
          field={field}
          value={draft.fields[field.id] ?? ''}
          errorMessage={visibleProblems.find((problem) => problem.field === field)?.errorMessage}
          onChange={(input) => draft.setField(field.id, input)}
        />
      ))}
    </Section>
  );
}
