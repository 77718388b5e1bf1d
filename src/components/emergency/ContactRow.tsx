import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../theme/dimensions';
import type { Contact } from '../../utils/content/emergencySchema';
import { formatPhoneNumber } from '../../utils/emergency/formatPhoneNumber';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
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
        trailing={
          <IconTile
            icon={Phone}
            tone={contact.highlight ? 'danger' : 'primary'}
            size={MIN_TOUCH_SIZE}
            style={styles.callIcon}
          />
        }
        onPress={() => dialNumber(contact.phone)}
      />
      {fallbackDialog}
    </>
  );
}

const styles = StyleSheet.create({ callIcon: { borderRadius: radii.full } });
