import { useFormikContext } from 'formik';
import type { IsoDate } from '../../utils/calendar/isoDate';
import type { HouseholdDetails, Phase, Role, Status } from '../../utils/checklist/household';

type OnboardingDraft = {
  phase: Phase | null;
  status: Status | null;
  keyDate: IsoDate | null;
  role: Role | null;
  details: HouseholdDetails;
};

export const EMPTY_DRAFT: OnboardingDraft = {
  phase: null,
  status: null,
  keyDate: null,
  role: null,
  details: {},
};

export function useOnboardingDraft(): {
  draft: OnboardingDraft;
  updateDraft: (changes: Partial<OnboardingDraft>) => void;
} {
  const formik = useFormikContext<OnboardingDraft>();
  return {
    draft: formik.values,
    updateDraft: (changes) => void formik.setValues({ ...formik.values, ...changes }),
  };
}
