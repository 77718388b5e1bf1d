import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { LetterField } from '../../utils/content/letterSchema';
import { TextField } from '../ui/form/TextField';
import type { LetterInputProps } from './letterInputProps';

type KeyboardProps = Pick<TextInputProps, 'autoCapitalize' | 'autoComplete' | 'inputMode' | 'multiline'>;

const KEYBOARD_PROPS: Partial<Record<LetterField['type'], KeyboardProps>> = {
  address: { multiline: true },
  amount: { inputMode: 'decimal' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email' },
  iban: { autoCapitalize: 'characters' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  postalCode: { inputMode: 'numeric' },
};

/** A half-typed value is rarely valid, so a new error appears only when the field loses focus. */
export function LetterTextInput({
  type,
  errorMessage,
  ...inputProps
}: LetterInputProps & { type: LetterField['type'] }): ReactNode {
  const [isErrorDeferred, setIsErrorDeferred] = useState(false);
  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      {...KEYBOARD_PROPS[type]}
      {...inputProps}
      errorMessage={isErrorDeferred ? undefined : errorMessage}
      onFocus={() => setIsErrorDeferred(errorMessage === undefined || inputProps.value === '')}
      onBlur={() => setIsErrorDeferred(false)}
    />
  );
}
