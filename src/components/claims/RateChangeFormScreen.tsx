import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useSaveStayMutation } from '../../services/claims/stayQueries';
import { useToday } from '../../services/time/useClockValue';
import { isoDateSchema, type IsoDate } from '../../utils/calendar/isoDate';
import {
  convertRatesToDraft,
  parseRateChange,
  ratesSchema,
  type RatesDraft,
} from '../../utils/claims/ratesDraft';
import type { Stay } from '../../utils/claims/stay';
import { getRatesOnDate, validateChangeDate } from '../../utils/claims/stayChanges';
import { listFieldErrors } from '../../utils/money/fieldSchemas';
import { FormSheet } from '../ui/form/FormSheet';
import { PickerField } from '../ui/form/PickerField';
import { useSheetForm } from '../ui/form/useSheetForm';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { DeleteChangeButton } from './DeleteChangeButton';
import { RateFields } from './RateFields';
import { useInitialStay } from './useInitialStay';

/** Edits the change on `startDate` if there is one. Otherwise it adds one, from `startDate` or today. */
export type RateChangeFormParameters = { stayId?: string; startDate?: string };

function RateChangeForm({ stay, startDate }: { stay: Stay; startDate?: IsoDate }): ReactNode {
  const today = useToday();
  const saveStayMutation = useSaveStayMutation();
  const change = stay.rateChanges.find((candidate) => candidate.startDate === startDate);
  const otherChanges = stay.rateChanges.filter((candidate) => candidate !== change);
  const form = useSheetForm({
    initialValues: {
      startDate: startDate ?? today,
      ...convertRatesToDraft(change ?? getRatesOnDate(stay, startDate ?? today)),
    },
    validate: (draft) => ({
      ...validateChangeDate(stay, otherChanges, draft.startDate),
      ...listFieldErrors<RatesDraft>(ratesSchema, draft),
    }),
    onSave: (draft) =>
      saveStayMutation.mutateAsync({ ...stay, rateChanges: [...otherChanges, parseRateChange(draft)] }),
  });
  return (
    <FormSheet
      form={form}
      title="Rate change"
      headerActions={
        change && (
          <DeleteChangeButton
            stay={stay}
            stayWithoutChange={{ ...stay, rateChanges: otherChanges }}
            onDeleted={form.finishForm}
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
  const stay = useInitialStay(stayId);
  if (!stay) return <NotFoundScreen title="That stay is gone" />;
  return <RateChangeForm stay={stay} startDate={v.is(isoDateSchema, startDate) ? startDate : undefined} />;
}
