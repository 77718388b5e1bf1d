import { useDatabaseMutation, type DatabaseMutation } from '../database/useDatabaseMutation';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { readProfile, saveProfile, type Profile, type ProfileChanges } from './profileRepository';

export const profileQueryKey = ['profile'];

export function useProfileQuery(): Profile | null {
  return useDatabaseQuery(profileQueryKey, readProfile);
}

export function useSaveProfileMutation(): DatabaseMutation<ProfileChanges> {
  return useDatabaseMutation([profileQueryKey], saveProfile);
}
