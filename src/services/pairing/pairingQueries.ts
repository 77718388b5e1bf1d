import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { readPartner, type Partner } from './pairingRepository';

export const pairingQueryKey = ['pairing'];

export function usePartnerQuery(): Partner | null {
  return useDatabaseQuery([...pairingQueryKey, 'partner'], readPartner);
}
