import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InspectedBackup } from '../../services/backup/inspectBackup';
import { useToday } from '../../services/time/useClockValue';
import { spacing } from '../../theme/dimensions';
import { formatDateWithYear, formatLongDate } from '../../utils/calendar/formatDate';
import { PHASE_LABELS, STATUS_LABELS } from '../../utils/checklist/household';
import { formatCount } from '../../utils/text/formatCount';
import { joinDetails } from '../../utils/text/joinDetails';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function BackupContents({ backup }: { backup: InspectedBackup }): ReactNode {
  const today = useToday();
  const { createdDate, summary, photos, missingPhotoCount } = backup;
  const { phase, status, keyDate } = summary.household;
  const rows = [
    { icon: ListChecks, title: 'Tasks done', count: summary.doneTaskCount },
    { icon: ReceiptText, title: 'Receipts', count: summary.receiptCount },
    { icon: ImageIcon, title: 'Receipt photos', count: photos.length },
    { icon: Wallet, title: 'Expenses', count: summary.expenseCount },
    { icon: Mail, title: 'Letters', count: summary.letterCount },
    { icon: CalendarDays, title: 'Dates', count: summary.appointmentCount },
  ];
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="subtitle">
          Backup from {formatLongDate(createdDate, today)}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {joinDetails([PHASE_LABELS[phase], keyDate && formatDateWithYear(keyDate), STATUS_LABELS[status]])}
        </AppText>
      </View>
      <RowGroup>
        {rows.map(({ icon, title, count }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            value={
              <AppText variant="bodyStrong" isTabular>
                {count}
              </AppText>
            }
          />
        ))}
      </RowGroup>
      {missingPhotoCount > 0 && (
        <Banner
          icon={ImageOff}
          message={`${formatCount(missingPhotoCount, 'photo was', 'photos were')} already missing when this backup was made.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs, marginTop: spacing.xs } });
