import { useEffect, type ReactNode } from 'react';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DetailHeader } from '../Headers';
import { navigateBack } from '../navigateBack';
import { Screen } from '../Screen';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import type { SheetForm } from './useSheetForm';

type FormSheetProps<Values> = {
  form: SheetForm<Values>;
  title: string;
  submitLabel?: string;
  headerActions?: ReactNode;
  children: ReactNode;
};

/** The frame of every add and edit form. Its route belongs in a `forms` directory, which opens as a sheet. */
export function FormSheet<Values>({
  form,
  title,
  submitLabel = 'Save',
  headerActions,
  children,
}: FormSheetProps<Values>): ReactNode {
  // An effect, because the guard must be released before the sheet is removed.
  useEffect(() => {
    if (form.isFinished) navigateBack();
  }, [form.isFinished]);

  return (
    <Screen
      presentation="sheet"
      header={<DetailHeader isSheet title={title} actions={headerActions} />}
      footer={
        <>
          {form.hasVisibleErrors && (
            <AppText variant="secondaryStrong" color="danger" isCentered>
              Not saved yet. See the marked fields.
            </AppText>
          )}
          <Button label={submitLabel} isBusy={form.isSaving} onPress={form.submitForm} />
        </>
      }
    >
      {children}
      <DiscardChangesGuard hasUnsavedChanges={form.isDirty && !form.isFinished} />
    </Screen>
  );
}
