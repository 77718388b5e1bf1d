import type { UnpairNotice } from '../../services/pairing/pairingRepository';

export function describeUnpairNotice({ reason, partnerName }: UnpairNotice): {
  title: string;
  message: string;
} {
  if (reason === 'partnerUnpaired') {
    return {
      title: `${partnerName ?? 'Your partner'} ended Team Up`,
      message: 'Your checklist stays on this phone.',
    };
  }
  return {
    title: 'Team up again on this phone',
    message: `Your checklist is here, but the link to ${partnerName ?? 'your partner'}’s phone isn’t part of a backup.`,
  };
}
