import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import {
  useDeleteRateChangeMutation,
  useSaveStayMutation,
  useStaysQuery,
} from '../../services/claims/stayQueries';
import { useToday } from '../../services/time/useClockValue';
import { isoDateSchema, type IsoDate } from '../../utils/calendar/isoDate';
import { convertRatesToDraft, parseRateChange, validateRateChange } from '../../utils/claims/ratesDraft';
import { getRatesOnDate, removeRateChange, type Stay } from '../../utils/claims/stay';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerField } from '../ui/form/PickerField';
import { useSheetForm } from '../ui/form/useSheetForm';
import { IconButton } from '../ui/IconButton';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { useDeleteWithUndo } from '../ui/useDeleteWithUndo';
import { RateFields } from './RateFields';

/** Edits the change on `startDate` if there is one. Otherwise it adds one, from `startDate` or today. */
export type RateChangeFormParameters = { stayId?: string; startDate?: string };

function RateChangeForm({ stay, startDate }: { stay: Stay; startDate?: IsoDate }): ReactNode {
  const today = useToday();
  const change = stay.rateChanges.find((candidate) => candidate.startDate === startDate);
  const saveStayMutation = useSaveStayMutation();
  const stayWithoutChange = change ? removeRateChange(stay, change.startDate) : stay;
  const form = useSheetForm({
    initialValues: {
      startDate: startDate ?? today,
      ...convertRatesToDraft(change ?? getRatesOnDate(stay, startDate ?? today)),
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
  return <RateChangeForm stay={stay} startDate={v.is(isoDateSchema, startDate) ? startDate : undefined} />;
}
