import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useState, type ReactNode } from 'react';
import { useLettersQuery } from '../../services/letters/letterQueries';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DeferredContent } from '../ui/DeferredContent';
import { DetailHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { DeleteLetterButton } from './DeleteLetterButton';
import { FieldSection } from './FieldSection';
import { SaveFailureBanner } from './SaveFailureBanner';
import { SenderSection } from './SenderSection';
import type { LetterDraft } from './useLetterDraft';

/** A task links to the template, so a user who returns that way is offered the letter already written. */
function EarlierLetterBanner({ draft: { template, storedLetter } }: { draft: LetterDraft }): ReactNode {
  const letters = useLettersQuery().filter(({ templateId }) => templateId === template.id);
  // Evaluated once, so that the form does not shift when the first edit is saved.
  const [earlierLetter] = useState(() =>
    storedLetter ? undefined : (letters.find(({ status }) => status === 'draft') ?? letters[0]),
  );
  if (!earlierLetter) return null;
  const isDraft = earlierLetter.status === 'draft';
  return (
    <Banner
      icon={FilePenLine}
      tone="primary"
      title={`You already ${isDraft ? 'started' : 'sent'} one of these.`}
      action={{
        label: `Open that ${isDraft ? 'draft' : 'letter'}`,
        onPress: () => router.replace(`/letters/${earlierLetter.id}`),
      }}
    />
  );
}

export function DraftForm({ draft }: { draft: LetterDraft }): ReactNode {
  const { template, storedLetter, fields } = draft;
  const deleteButton = storedLetter && (
    <DeleteLetterButton letter={{ ...storedLetter, fields }} onBeforeDelete={draft.cancelAutosave} />
  );
  return (
    <Screen
      header={<DetailHeader title={template.title} actions={deleteButton} />}
      footer={
        <>
          <SaveFailureBanner draft={draft} />
          <Button label="Preview letter" onPress={draft.showPreview} />
        </>
      }
    >
      <EarlierLetterBanner draft={draft} />
      <FieldSection draft={draft} group="recipient" title="To" />
      <FieldSection draft={draft} group="details" title="Details" />
      <FieldSection draft={draft} group="move" title="Your move" />
      <DeferredContent>
        <SenderSection draft={draft} />
      </DeferredContent>
    </Screen>
  );
}
