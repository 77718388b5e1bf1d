import { useState } from 'react';
import { useStaysQuery } from '../../services/claims/stayQueries';
import type { Stay } from '../../utils/claims/stay';

/** The stay as it was when the form opened, so that the sheet keeps its content while it closes after a deletion. */
export function useInitialStay(stayId: string | undefined): Stay | undefined {
  const stays = useStaysQuery();
  const [stay] = useState(() => stays.find(({ id }) => id === stayId));
  return stay;
}
