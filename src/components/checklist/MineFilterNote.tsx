import type { ReactNode } from 'react';
import { useProfileQuery, useSaveProfileMutation } from '../../services/profile/profileQueries';
import { RoleField } from '../household/RoleField';
import { AppText } from '../ui/AppText';

/** Explains the "Mine" filter, or asks the question that it depends on. */
export function MineFilterNote(): ReactNode {
  const role = useProfileQuery()?.role ?? null;
  const saveProfileMutation = useSaveProfileMutation();
  if (role === null)
    return <RoleField value={null} onChange={(newRole) => saveProfileMutation.mutate({ role: newRole })} />;
  return (
    <AppText variant="secondary" color="textMuted">
      {role === 'primary'
        ? 'Tasks that nobody can do for you.'
        : 'Tasks that you can do without the sponsor.'}
    </AppText>
  );
}
