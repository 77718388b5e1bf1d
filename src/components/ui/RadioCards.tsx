import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { IconTile } from './IconTile';
import type { Option } from './options';
import { Touchable } from './Touchable';

export type RadioCardOption<Value> = Option<Value> & { description: string };

type RadioCardsProps<Value> = {
  label: string;
  options: readonly RadioCardOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function RadioCards<Value>({ label, options, value, onChange }: RadioCardsProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            {option.icon && !isLargeText && <IconTile icon={option.icon} />}
            <View style={styles.text}>
              <AppText variant="bodyStrong">{option.label}</AppText>
              <AppText variant="secondary" color="textMuted">
                {option.description}
              </AppText>
            </View>
            <CheckMark isChecked={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.primary },
  text: { flex: 1 },
}));
