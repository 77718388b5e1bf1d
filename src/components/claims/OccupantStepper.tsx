import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MAX_OCCUPANTS_PER_AGE_BAND } from '../../config/moneyLimits';
import { spacing } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

type OccupantStepperProps = {
  title: string;
  subtitle?: string;
  minCount: number;
  value: number;
  onChange: (count: number) => void;
};

export function OccupantStepper({
  title,
  subtitle,
  minCount,
  value,
  onChange,
}: OccupantStepperProps): ReactNode {
  function changeCount(difference: number): void {
    const count = Math.min(MAX_OCCUPANTS_PER_AGE_BAND, Math.max(minCount, value + difference));
    AccessibilityInfo.announceForAccessibility(`${title}: ${count}`);
    onChange(count);
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      value={
        <View style={styles.stepper}>
          <IconButton icon={Minus} label={`${title}: one fewer`} onPress={() => changeCount(-1)} />
          <AppText variant="sectionTitle" isCentered style={styles.count}>
            {value}
          </AppText>
          <IconButton
            icon={Plus}
            variant="primary"
            label={`${title}: one more`}
            onPress={() => changeCount(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: spacing.xxl },
});
