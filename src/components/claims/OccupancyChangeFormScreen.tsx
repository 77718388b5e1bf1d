import type { ReactNode } from 'react';
import { useSaveStayMutation } from '../../services/claims/stayQueries';
import { useToday } from '../../services/time/useClockValue';
import type { Stay } from '../../utils/claims/stay';
import { getOccupancyOnDate, validateChangeDate } from '../../utils/claims/stayChanges';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerField } from '../ui/form/PickerField';
import { useSheetForm } from '../ui/form/useSheetForm';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { DeleteChangeButton } from './DeleteChangeButton';
import { OccupancyFields } from './OccupancyFields';
import { useInitialStay } from './useInitialStay';

/** Edits the change on `startDate` if there is one. Otherwise it adds one from today. */
export type OccupancyChangeFormParameters = { stayId?: string; startDate?: string };

function OccupancyChangeForm({ stay, startDate }: { stay: Stay; startDate?: string }): ReactNode {
  const today = useToday();
  const saveStayMutation = useSaveStayMutation();
  const change = stay.occupancyChanges.find((candidate) => candidate.startDate === startDate);
  const otherChanges = stay.occupancyChanges.filter((candidate) => candidate !== change);
  const form = useSheetForm({
    initialValues: change ?? { ...getOccupancyOnDate(stay, today), startDate: today },
    validate: (draft) => validateChangeDate(stay, otherChanges, draft.startDate),
    onSave: (draft) => saveStayMutation.mutateAsync({ ...stay, occupancyChanges: [...otherChanges, draft] }),
  });
  return (
    <FormSheet
      form={form}
      title="Who’s staying"
      headerActions={
        change && (
          <DeleteChangeButton
            stay={stay}
            stayWithoutChange={{ ...stay, occupancyChanges: otherChanges }}
            onDeleted={form.finishForm}
          />
        )
      }
    >
      <PickerField
        mode="date"
        label="From the night of"
        hint="Count everyone who stays from then on. Earlier nights don’t change."
        {...form.getControlProps('startDate')}
      />
      <OccupancyFields allowance={stay.allowance} getControlProps={form.getControlProps} />
    </FormSheet>
  );
}

export function OccupancyChangeFormScreen({ stayId, startDate }: OccupancyChangeFormParameters): ReactNode {
  const stay = useInitialStay(stayId);
  if (!stay) return <NotFoundScreen title="That stay is gone" />;
  return <OccupancyChangeForm stay={stay} startDate={startDate} />;
}
