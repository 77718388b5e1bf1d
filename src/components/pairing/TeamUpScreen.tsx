import type { ReactNode } from 'react';
import { usePairingQuery } from '../../services/pairing/pairingQueries';
import { AwaitingPartnerStep } from './AwaitingPartnerStep';
import { PairedOverview } from './PairedOverview';
import { TeamUpIntroduction } from './TeamUpIntroduction';

export function TeamUpScreen(): ReactNode {
  const pairing = usePairingQuery();
  if (!pairing) return <TeamUpIntroduction />;
  if (pairing.partnerName === null) return <AwaitingPartnerStep pairing={pairing} />;
  return <PairedOverview pairing={pairing} partnerName={pairing.partnerName} />;
}
