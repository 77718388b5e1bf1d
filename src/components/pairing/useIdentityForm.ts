import { MAX_NICKNAME_LENGTH } from '../../config/syncLimits';
import { nicknamePreference } from '../../services/pairing/nicknamePreference';
import { useSaveIdentityMutation, type Identity } from '../../services/pairing/pairingQueries';
import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import { useProfileQuery } from '../../services/profile/profileQueries';
import { useSheetForm, type FormErrors, type SheetForm } from '../ui/form/useSheetForm';

function validateIdentity({ nickname, role }: Identity): FormErrors<Identity> {
  const errors: FormErrors<Identity> = {};
  const characterCount = [...nickname.trim()].length;
  if (characterCount === 0) errors.nickname = 'Enter a first name or nickname.';
  if (characterCount > MAX_NICKNAME_LENGTH)
    errors.nickname = `Use ${MAX_NICKNAME_LENGTH} characters or fewer.`;
  if (role === null) errors.role = 'Choose one, so each of you sees the right tasks.';
  return errors;
}

export function useIdentityForm(onSaved: () => void): SheetForm<Identity> {
  const saveIdentityMutation = useSaveIdentityMutation();
  return useSheetForm<Identity>({
    initialValues: {
      nickname: usePreferenceQuery(nicknamePreference),
      role: useProfileQuery()?.role ?? null,
    },
    validate: validateIdentity,
    async onSave({ nickname, role }) {
      await saveIdentityMutation.mutateAsync({ nickname: nickname.trim(), role });
      onSaved();
    },
  });
}
