import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SIGNER_COUNT } from '../../config/letterLimits';
import { Field } from '../ui/form/Field';
import { TextField } from '../ui/form/TextField';
import { IconButton } from '../ui/IconButton';
import { FieldAction } from './FieldAction';
import type { LetterInputProps } from './letterInputProps';

/** One input per signer. `value` holds one name per line. */
export function SignerNamesInput({ value, onChange, ...fieldProps }: LetterInputProps): ReactNode {
  const names = value.split('\n');

  function changeName(changedIndex: number, changedName: string): void {
    onChange(names.map((name, index) => (index === changedIndex ? changedName : name)).join('\n'));
  }

  function removeName(removedIndex: number): void {
    onChange(names.filter((_, index) => index !== removedIndex).join('\n'));
  }

  return (
    <View>
      <Field {...fieldProps}>
        {names.map((name, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.input}>
              <TextField
                isLabelHidden
                label={index === 0 ? fieldProps.label : `Signer ${index + 1}`}
                autoCapitalize="words"
                autoComplete="name"
                autoCorrect={false}
                value={name}
                onChange={(changedName) => changeName(index, changedName)}
              />
            </View>
            {names.length > 1 && (
              <IconButton
                icon={X}
                variant="plain"
                label={`Remove signer ${index + 1}`}
                onPress={() => removeName(index)}
              />
            )}
          </View>
        ))}
      </Field>
      {names.length < MAX_SIGNER_COUNT && (
        <FieldAction icon={UserPlus} label="Add a signer" onPress={() => onChange(`${value}\n`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, input: { flex: 1 } });
