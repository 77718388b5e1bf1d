import type { ReactNode } from 'react';
import type { Identity } from '../../services/pairing/pairingQueries';
import { RoleField } from '../household/RoleField';
import { TextField } from '../ui/form/TextField';
import type { SheetForm } from '../ui/form/useSheetForm';

export function IdentityFields({ form }: { form: SheetForm<Identity> }): ReactNode {
  return (
    <>
      <TextField
        label="Your first name or nickname"
        hint="Only your partner sees it."
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getControlProps('nickname')}
      />
      <RoleField {...form.getControlProps('role')} />
    </>
  );
}
