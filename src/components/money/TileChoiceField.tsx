import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/form/Field';
import { Icon } from '../ui/Icon';
import { memoizeGeneric } from '../ui/memoizeGeneric';
import { createOptions } from '../ui/options';
import { Touchable } from '../ui/Touchable';

type TileChoiceFieldProps<Value extends string> = {
  label: string;
  optionLabels: Record<Value, string>;
  appearance: Record<Value, { icon: LucideIcon; tone: Tone }>;
  value: Value;
  onChange: (value: Value) => void;
};

/** A choice as a grid. Three tiles per row keep six options above the keyboard; large text uses two. */
export const TileChoiceField = memoizeGeneric(function TileChoiceField<Value extends string>({
  label,
  optionLabels,
  appearance,
  value,
  onChange,
}: TileChoiceFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {createOptions(optionLabels).map((option) => {
          const isSelected = option.value === value;
          const { icon, tone } = appearance[option.value];
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tile, isLargeText && styles.halfWidthTile, isSelected && styles.selectedTile]}
            >
              <Icon icon={icon} color={isSelected ? 'background' : tones[tone].foreground} />
              <AppText variant="label" color={isSelected ? 'background' : 'text'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
});

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfWidthTile: { flexBasis: '48%', paddingHorizontal: 0 },
  selectedTile: { borderColor: colors.text, backgroundColor: colors.text },
}));
