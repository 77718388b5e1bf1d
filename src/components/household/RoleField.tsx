import type { ReactNode } from 'react';
import type { Role } from '../../utils/checklist/household';
import { ChoiceField } from '../ui/form/ChoiceField';
import { createOptions } from '../ui/options';

const ROLE_OPTIONS = createOptions<Role>({ primary: 'Yes, I am', partner: 'No, my partner is' });

type RoleFieldProps = { value: Role | null; onChange: (role: Role | null) => void; errorMessage?: string };

export function RoleField({ value, onChange, errorMessage }: RoleFieldProps): ReactNode {
  return (
    <ChoiceField
      label="Are you the sponsor, the one whose job brings you here?"
      options={ROLE_OPTIONS}
      value={value}
      onChange={onChange}
      onClear={() => onChange(null)}
      errorMessage={errorMessage}
    />
  );
}
