import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useDismissUnpairNoticeMutation, useUnpairNoticeQuery } from '../../services/pairing/pairingQueries';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { describeUnpairNotice } from './describeUnpairNotice';
import { SharingSummary } from './SharingSummary';
import { TeamUpFrame } from './TeamUpFrame';

function UnpairNoticeBanner(): ReactNode {
  const notice = useUnpairNoticeQuery();
  const { mutate: dismissNotice } = useDismissUnpairNoticeMutation();
  if (!notice) return null;
  const { title, message } = describeUnpairNotice(notice);
  return (
    <Banner
      icon={Unlink}
      title={`${title}.`}
      message={message}
      action={{ label: 'Dismiss', onPress: dismissNotice }}
    />
  );
}

export function TeamUpIntroduction(): ReactNode {
  return (
    <TeamUpFrame
      footer={
        <>
          <Button
            label="Invite my partner"
            icon={QrCode}
            onPress={() => router.navigate('/team-up/invite')}
          />
          <Button
            label="Join my partner’s checklist"
            variant="text"
            onPress={() => router.navigate('/join')}
          />
        </>
      }
    >
      <UnpairNoticeBanner />
      <EmptyState
        icons={[Smartphone, ListChecks, Smartphone]}
        title="Split the move between you"
        message="Check off a task on one phone, and it’s done on both."
      />
      <SharingSummary />
    </TeamUpFrame>
  );
}
