import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import {
  useDeleteRateChangeMutation,
  useSaveStayMutation,
  useStaysQuery,
} from '../../services/claims/stayQueries';
import { useToday } from '../../services/time/useClockValue';
import { convertRatesToDraft, parseRateChange, validateRateChange } from '../../utils/claims/ratesDraft';
import { getRatesOnDate, removeRateChange, type RateChange, type Stay } from '../../utils/claims/stay';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerField } from '../ui/form/PickerField';
import { useSheetForm } from '../ui/form/useSheetForm';
import { IconButton } from '../ui/IconButton';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { useDeleteWithUndo } from '../ui/useDeleteWithUndo';
import { RateFields } from './RateFields';

/** `startDate` names the change to edit. Without it the form adds one. */
export type RateChangeFormParameters = { stayId?: string; startDate?: string };

function RateChangeForm({ stay, change }: { stay: Stay; change?: RateChange }): ReactNode {
  const today = useToday();
  const saveStayMutation = useSaveStayMutation();
  const stayWithoutChange = change ? removeRateChange(stay, change.startDate) : stay;
  const form = useSheetForm({
    initialValues: {
      startDate: change?.startDate ?? today,
      ...convertRatesToDraft(change ?? getRatesOnDate(stay, today)),
    },
    validate: (draft) => validateRateChange(draft, stayWithoutChange),
    onSave: (draft) =>
      saveStayMutation.mutateAsync({
        ...stay,
        rateChanges: [...stayWithoutChange.rateChanges, parseRateChange(draft)],
      }),
  });
  const deleteChange = useDeleteWithUndo({
    message: 'Rate change deleted',
    deleteMutation: useDeleteRateChangeMutation(stay),
    restoreMutation: saveStayMutation,
    onDeleted: form.finishForm,
  });
  return (
    <FormSheet
      form={form}
      title="Rate change"
      headerActions={
        change && (
          <IconButton
            icon={Trash}
            variant="danger"
            label="Delete rate change"
            onPress={() => deleteChange(change.startDate)}
          />
        )
      }
    >
      <PickerField
        mode="date"
        label="First day at these rates"
        hint="Earlier days keep their rates."
        {...form.getControlProps('startDate')}
      />
      <RateFields allowance={stay.allowance} getControlProps={form.getControlProps} />
    </FormSheet>
  );
}

export function RateChangeFormScreen({ stayId, startDate }: RateChangeFormParameters): ReactNode {
  const stays = useStaysQuery();
  // Read once, so that the sheet keeps its content while it closes after a deletion.
  const [stay] = useState(() => stays.find(({ id }) => id === stayId));
  if (!stay) return <NotFoundScreen title="That stay is gone" />;
  return (
    <RateChangeForm stay={stay} change={stay.rateChanges.find((change) => change.startDate === startDate)} />
  );
}
