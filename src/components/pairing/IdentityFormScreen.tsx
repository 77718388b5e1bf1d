import type { ReactNode } from 'react';
import { useSyncController } from '../../services/sync/syncContext';
import { FormSheet } from '../ui/form/FormSheet';
import { IdentityFields } from './IdentityFields';
import { useIdentityForm } from './useIdentityForm';

export function IdentityFormScreen(): ReactNode {
  // The nickname is not part of the digest, so only a restart sends it at once.
  const form = useIdentityForm(useSyncController().restartSync);
  return (
    <FormSheet form={form} title="About you">
      <IdentityFields form={form} />
    </FormSheet>
  );
}
