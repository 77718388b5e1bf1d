import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import type { Delivery } from '../../utils/letters/letter';
import { Banner } from '../ui/Banner';

const DELIVERY_TEXTS: Record<Delivery, string> = {
  inkOnPaper: 'Only paper signed in ink by every tenant counts.',
  signedLetter: 'Print it, sign it and send it on paper.',
  textForm: 'Email and paper both count. Keep proof.',
};

type DeliveryBannerProps = { delivery: Delivery; needsRedaction?: boolean };

export function DeliveryBanner({ delivery, needsRedaction = false }: DeliveryBannerProps): ReactNode {
  const redactionText = needsRedaction ? 'Black out ID numbers on enclosed orders. ' : '';
  return (
    <Banner
      icon={PenLine}
      title={DELIVERY_TEXTS[delivery]}
      message={`${redactionText}Verify before sending: this isn’t legal advice, and your legal office can check it.`}
    />
  );
}
