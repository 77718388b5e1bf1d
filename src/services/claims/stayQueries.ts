import type { Stay } from '../../utils/claims/stay';
import { useDatabaseMutation, type DatabaseMutation } from '../database/useDatabaseMutation';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { deleteStay, listStays, saveStay } from './stayRepository';

const staysQueryKey = ['stays'];

export function useStaysQuery(): Stay[] {
  return useDatabaseQuery(staysQueryKey, listStays);
}

export function useSaveStayMutation(): DatabaseMutation<Stay> {
  return useDatabaseMutation([staysQueryKey], ({ database }, stay: Stay) => saveStay(database, stay));
}

/** Resolves to the deleted stay, for Undo. */
export function useDeleteStayMutation(): DatabaseMutation<Stay, Stay> {
  return useDatabaseMutation([staysQueryKey], ({ database }, stay: Stay) => {
    deleteStay(database, stay.id);
    return stay;
  });
}
