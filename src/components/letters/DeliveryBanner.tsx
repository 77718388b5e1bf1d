import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import type { Delivery } from '../../utils/letters/letter';
import { Banner } from '../ui/Banner';

const DELIVERY_TEXTS: Record<Delivery, string> = {
  inkOnPaper: 'Only paper signed in ink by every tenant counts.',
  signedLetter: 'Print it, sign it and send it on paper.',
  textForm: 'Send it by mail or e-mail, and keep proof.',
};

export function DeliveryBanner({ delivery }: { delivery: Delivery }): ReactNode {
  return (
    <Banner
      icon={PenLine}
      title={DELIVERY_TEXTS[delivery]}
      message="Verify before sending: this isn’t legal advice, and your legal office can check it."
    />
  );
}
