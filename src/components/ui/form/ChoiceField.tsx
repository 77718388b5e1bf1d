import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/dimensions';
import { Chip } from '../Chip';
import { memoizeGeneric } from '../memoizeGeneric';
import type { Option } from '../options';
import { Field, type FieldProps } from './Field';

type ChoiceFieldProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the answer optional: pressing the selected chip calls this instead of `onChange`. */
  onClear?: () => void;
};

export const ChoiceField = memoizeGeneric(function ChoiceField<Value>({
  options,
  value,
  onChange,
  onClear,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    if (onClear && option.value === value) onClear();
    else onChange(option.value);
  }

  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
