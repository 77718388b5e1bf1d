import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useState, type ReactNode } from 'react';
import { useLettersQuery } from '../../services/letters/letterQueries';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DetailHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { DeleteLetterButton } from './DeleteLetterButton';
import { FieldSection } from './FieldSection';
import { SaveFailureBanner } from './SaveFailureBanner';
import { SenderSection } from './SenderSection';
import type { LetterDraft } from './useLetterDraft';

/** A task links to the template, so a user who returns that way is offered the draft already started. */
function EarlierDraftBanner({ draft: { template, storedLetter } }: { draft: LetterDraft }): ReactNode {
  const letters = useLettersQuery();
  // Evaluated once, so that the form does not shift when the first edit is saved.
  const [earlierDraft] = useState(() =>
    storedLetter
      ? undefined
      : letters.find(({ templateId, status }) => templateId === template.id && status === 'draft'),
  );
  if (!earlierDraft) return null;
  return (
    <Banner
      icon={FilePenLine}
      tone="primary"
      title="You already started one of these."
      action={{ label: 'Open that draft', onPress: () => router.replace(`/letters/${earlierDraft.id}`) }}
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
      <EarlierDraftBanner draft={draft} />
      <FieldSection draft={draft} group="recipient" title="To" />
      <FieldSection draft={draft} group="details" title="Details" />
      <FieldSection draft={draft} group="move" title="Your move" />
      <SenderSection draft={draft} />
    </Screen>
  );
}
