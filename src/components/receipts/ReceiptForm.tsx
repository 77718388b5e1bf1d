import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { MAX_ENTRIES_PER_DAY } from '../../config/moneyLimits';
import { useDependencies } from '../../services/dependencies';
import type { InterruptedReceipt } from '../../services/receipts/interruptedReceiptPreference';
import {
  useDeleteReceiptMutation,
  useReceiptsQuery,
  useRestoreReceiptMutation,
  useSaveReceiptMutation,
} from '../../services/receipts/receiptQueries';
import { usePickPhotoMutation } from '../../services/receipts/usePickPhotoMutation';
import { useReceiptDraftPersistence } from '../../services/receipts/useReceiptDraftPersistence';
import { formatMediumDate } from '../../utils/calendar/formatDate';
import { listFieldErrors } from '../../utils/money/fieldSchemas';
import { describeLodgingOverlap, describeNights } from '../../utils/receipts/describeReceipt';
import { RECEIPT_KIND_LABELS, type Receipt } from '../../utils/receipts/receipt';
import { createReceiptSchema, type ReceiptDraft } from '../../utils/receipts/receiptDraft';
import { AmountFields } from '../money/AmountFields';
import { TileChoiceField } from '../money/TileChoiceField';
import { Banner } from '../ui/Banner';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerField } from '../ui/form/PickerField';
import { TextField } from '../ui/form/TextField';
import { useSheetForm, type FormErrors } from '../ui/form/useSheetForm';
import { IconButton } from '../ui/IconButton';
import { useDeleteWithUndo } from '../ui/useDeleteWithUndo';
import { KIND_APPEARANCE } from './kindAppearance';
import { PhotoField } from './PhotoField';

type ReceiptFormProps = {
  /** Omitted for a new receipt. */
  receipt?: Receipt;
  initialValues: ReceiptDraft;
  /** Set if the form resumes one that the system closed. `initialValues` are then unsaved. */
  interruptedReceipt?: InterruptedReceipt;
};

export function ReceiptForm({ receipt, initialValues, interruptedReceipt }: ReceiptFormProps): ReactNode {
  const { randomSource } = useDependencies();
  const [receiptId] = useState(
    () => receipt?.id ?? interruptedReceipt?.receiptId ?? randomSource.createUuid(),
  );
  const otherReceipts = useReceiptsQuery().filter(({ id }) => id !== receiptId);
  const saveReceiptMutation = useSaveReceiptMutation();

  async function saveDraft(draft: ReceiptDraft): Promise<FormErrors<ReceiptDraft> | void> {
    if (pickPhotoMutation.isPending)
      return { photoPaths: 'The photo isn’t ready yet. Save again in a moment.' };
    const result = await saveReceiptMutation.mutateAsync({
      id: receiptId,
      ...v.parse(createReceiptSchema(draft), draft),
    });
    if (result.status === 'dayFull') {
      return {
        date: `${formatMediumDate(result.date)} already has ${MAX_ENTRIES_PER_DAY} entries, the most for one day. Combine two or choose another day.`,
      };
    }
  }

  const form = useSheetForm({
    initialValues,
    validate: (draft) => listFieldErrors(createReceiptSchema(draft), draft),
    onSave: saveDraft,
  });
  const deleteReceipt = useDeleteWithUndo({
    message: 'Receipt deleted',
    deleteMutation: useDeleteReceiptMutation(),
    restoreMutation: useRestoreReceiptMutation(),
    onDeleted: form.finishForm,
  });

  const isDirty = form.isDirty || interruptedReceipt !== undefined;
  useReceiptDraftPersistence({
    receiptId,
    draft: form.values,
    hasUnsavedChanges: isDirty && !form.isFinished,
  });
  const pickPhotoMutation = usePickPhotoMutation((photoPath) =>
    form.updateValues({ photoPaths: [...form.values.photoPaths, photoPath] }),
  );
  const { mutate: pickPhoto } = pickPhotoMutation;
  useEffect(() => {
    if (interruptedReceipt?.isPhotoPending) pickPhoto('interruptedPick');
  }, [interruptedReceipt, pickPhoto]);

  const isLodging = form.values.kind === 'lodging';
  const overlapText = describeLodgingOverlap(form.values, otherReceipts);
  return (
    <FormSheet
      form={{ ...form, isDirty }}
      title={receipt ? 'Edit receipt' : 'New receipt'}
      headerActions={
        receipt && (
          <IconButton
            icon={Trash}
            variant="danger"
            label="Delete receipt"
            onPress={() => deleteReceipt(receipt)}
          />
        )
      }
    >
      {interruptedReceipt && (
        <Banner
          icon={Info}
          tone="primary"
          title="Not saved yet."
          message="The app closed, so we kept what you entered."
        />
      )}
      <AmountFields
        amountProps={form.getControlProps('amount')}
        currencyProps={form.getControlProps('currency')}
        autoFocus={!receipt && !interruptedReceipt}
      />
      <TileChoiceField
        label="What for?"
        optionLabels={RECEIPT_KIND_LABELS}
        appearance={KIND_APPEARANCE}
        {...form.getControlProps('kind')}
      />
      <PickerField mode="date" label={isLodging ? 'First night' : 'Date'} {...form.getControlProps('date')} />
      {isLodging && (
        <TextField
          label="Nights on this bill"
          inputMode="numeric"
          selectTextOnFocus
          hint={describeNights(form.values)}
          {...form.getControlProps('nightCount')}
        />
      )}
      {overlapText !== null && (
        <Banner
          icon={TriangleAlert}
          title={overlapText}
          message="That’s fine for a second room. Otherwise check the dates, or both will count."
        />
      )}
      <PhotoField pickPhotoMutation={pickPhotoMutation} {...form.getControlProps('photoPaths')} />
      <TextField label="Note" placeholder="Optional" {...form.getControlProps('note')} />
    </FormSheet>
  );
}
