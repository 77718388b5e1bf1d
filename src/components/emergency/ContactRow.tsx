import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import type { Contact } from '../../utils/content/emergencySchema';
import { formatPhoneNumber } from '../../utils/emergency/formatPhoneNumber';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowActionIcon } from './RowActionIcon';
import { useDialer } from './useDialer';

type ContactRowProps = { contact: Pick<Contact, 'label' | 'phone' | 'whenToCall' | 'dsn' | 'highlight'> };

/** Dials on a tap. */
export function ContactRow({ contact }: ContactRowProps): ReactNode {
  const { dialNumber, fallbackDialog } = useDialer();
  const phoneText = formatPhoneNumber(contact.phone);
  return (
    <>
      <ListRow
        title={contact.label}
        accessibilityLabel={`Call ${contact.label}, ${phoneText}. ${contact.whenToCall}`}
        subtitle={
          <>
            <AppText variant="secondaryStrong">{phoneText}</AppText>
            {contact.dsn && ` · DSN ${contact.dsn}`}
            {`\n${contact.whenToCall}`}
          </>
        }
        trailing={<RowActionIcon icon={Phone} tone={contact.highlight ? 'danger' : 'primary'} />}
        onPress={() => dialNumber(contact.phone)}
      />
      {fallbackDialog}
    </>
  );
}
