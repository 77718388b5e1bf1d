import { memo, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { spacing } from '../../../theme/dimensions';
import { getMaxFontScale, typography, type TextVariant } from '../../../theme/typography';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useTheme } from '../../../theme/useTheme';
import { Field, useFieldStyles, type FieldProps } from './Field';

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value'> & {
    value: string;
    onChange: (value: string) => void;
    variant?: TextVariant;
  };

export const TextField = memo(function TextField({
  label,
  hint,
  errorMessage,
  isLabelHidden,
  onChange,
  variant = 'body',
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const fieldStyles = useFieldStyles();
  // lineHeight is omitted: it misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} isLabelHidden={isLabelHidden}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={getMaxFontScale(fontSize)}
        onChangeText={onChange}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={[
          fieldStyles.box,
          styles.input,
          { color: colors.text, fontFamily, fontSize },
          inputProps.multiline && [styles.multilineInput, isLargeText && styles.tallInput],
          errorMessage !== undefined && fieldStyles.invalidBox,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
});

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
  tallInput: { minHeight: 208 },
});
