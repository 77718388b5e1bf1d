import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Role } from '../../utils/checklist/household';
import type { Pairing } from '../../utils/sync/syncStatus';
import { useDatabaseMutation, type DatabaseMutation } from '../database/useDatabaseMutation';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { getPreferenceQueryKey } from '../preferences/preferenceQueries';
import { writePreference } from '../preferences/preferenceRepository';
import { profileQueryKey } from '../profile/profileQueries';
import { readProfile, saveProfile } from '../profile/profileRepository';
import { useSyncController } from '../sync/syncContext';
import { nicknamePreference } from './nicknamePreference';
import {
  deleteUnpairNotice,
  readPairing,
  readPartner,
  readUnpairNotice,
  type Partner,
  type UnpairNotice,
} from './pairingRepository';

export type Identity = { nickname: string; role: Role | null };

export const pairingQueryKey = ['pairing'];

export function usePartnerQuery(): Partner | null {
  return useDatabaseQuery([...pairingQueryKey, 'partner'], readPartner);
}

export function usePairingQuery(): Pairing | null {
  return useDatabaseQuery([...pairingQueryKey, 'row'], readPairing);
}

export function useUnpairNoticeQuery(): UnpairNotice | null {
  return useDatabaseQuery([...pairingQueryKey, 'unpairNotice'], readUnpairNotice);
}

export function useDismissUnpairNoticeMutation(): DatabaseMutation<void> {
  return useDatabaseMutation([pairingQueryKey], ({ database }) => deleteUnpairNotice(database));
}

export function useSaveIdentityMutation(): DatabaseMutation<Identity> {
  const queryKeys = [profileQueryKey, getPreferenceQueryKey(nicknamePreference)];
  return useDatabaseMutation(queryKeys, (dependencies, { nickname, role }: Identity) => {
    // A phone that joins without onboarding has no profile yet.
    const notifyDaily = readProfile(dependencies.database)?.notifyDaily ?? true;
    saveProfile(dependencies, { role, notifyDaily });
    writePreference(dependencies.database, nicknamePreference, nickname);
  });
}

export function useUnpairMutation(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useSyncController().unpairDevice });
}
