import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useHousehold } from '../../services/checklist/checklistQueries';
import { useDeleteStayMutation, useSaveStayMutation, useStaysQuery } from '../../services/claims/stayQueries';
import { useContent } from '../../services/content/contentQueries';
import { useDependencies } from '../../services/dependencies';
import { useToday } from '../../services/time/useClockValue';
import { renumberFilings, type Stay } from '../../utils/claims/stay';
import {
  convertStayToDraft,
  createDefaultStay,
  parseStayDraft,
  validateStayDraft,
} from '../../utils/claims/stayDraft';
import { FormSheet } from '../ui/form/FormSheet';
import { useSheetForm } from '../ui/form/useSheetForm';
import { IconButton } from '../ui/IconButton';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { useDeleteWithUndo } from '../ui/useDeleteWithUndo';
import { AllStayFields, StayLengthFields, StayOccupancyFields, StayRateFields } from './StayFields';
import { useInitialStay } from './useInitialStay';

/** Without `stayId` the form adds a stay. A `part` from FORM_PARTS shows only those fields. */
export type StayFormParameters = { stayId?: string; part?: string };

const FORM_PARTS = ['length', 'occupancy', 'rates'] as const;
const FORM_MODES = {
  add: { title: 'New stay', Fields: AllStayFields },
  edit: { title: 'Edit stay', Fields: AllStayFields },
  length: { title: 'Length of your stay', Fields: StayLengthFields },
  occupancy: { title: 'People at check-in', Fields: StayOccupancyFields },
  rates: { title: 'Rates at check-in', Fields: StayRateFields },
};

function StayForm({ stay, mode }: { stay: Stay; mode: keyof typeof FORM_MODES }): ReactNode {
  const stays = useStaysQuery();
  const saveStayMutation = useSaveStayMutation();
  const form = useSheetForm({
    initialValues: convertStayToDraft(stay),
    validate: (draft) => validateStayDraft(draft, stays),
    onSave: (draft) =>
      saveStayMutation.mutateAsync({
        ...parseStayDraft(draft),
        filings: renumberFilings(stay, draft.checkInDate),
      }),
  });
  const deleteStay = useDeleteWithUndo({
    message: 'Stay deleted. Its receipts are kept.',
    deleteMutation: useDeleteStayMutation(),
    restoreMutation: saveStayMutation,
    onDeleted: form.finishForm,
  });
  const { title, Fields } = FORM_MODES[mode];
  return (
    <FormSheet
      form={form}
      title={title}
      headerActions={
        mode === 'edit' && (
          <IconButton icon={Trash} variant="danger" label="Delete stay" onPress={() => deleteStay(stay)} />
        )
      }
    >
      <Fields form={form} />
    </FormSheet>
  );
}

function NewStayForm(): ReactNode {
  const { randomSource } = useDependencies();
  const { allowanceRules } = useContent();
  const household = useHousehold();
  const today = useToday();
  const [id] = useState(() => randomSource.createUuid());
  return <StayForm mode="add" stay={{ id, ...createDefaultStay(allowanceRules, household, today) }} />;
}

export function StayFormScreen({ stayId, part }: StayFormParameters): ReactNode {
  const stay = useInitialStay(stayId);
  if (stayId === undefined) return <NewStayForm />;
  if (!stay) return <NotFoundScreen title="That stay is gone" />;
  return <StayForm stay={stay} mode={FORM_PARTS.find((name) => name === part) ?? 'edit'} />;
}
