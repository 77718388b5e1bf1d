import type { ReactNode } from 'react';
import * as v from 'valibot';
import { isoDateSchema } from '../../utils/calendar/isoDate';
import type { LetterField } from '../../utils/content/letterSchema';
import { ChoiceField } from '../ui/form/ChoiceField';
import { Field } from '../ui/form/Field';
import { PickerField } from '../ui/form/PickerField';
import { RadioCards } from '../ui/RadioCards';
import type { LetterInputProps } from './letterInputProps';
import { LetterTextInput } from './LetterTextInput';
import { NumberOrDateInput } from './NumberOrDateInput';
import { SignerNamesInput } from './SignerNamesInput';

type ChoiceInputProps = LetterInputProps & { options: LetterField['options']; onClear?: () => void };
type LetterFieldInputProps = Omit<LetterInputProps, 'label'> & { field: LetterField };

function ChoiceInput({ options = [], value, onChange, onClear, ...fieldProps }: ChoiceInputProps): ReactNode {
  const choices = options.map(({ id, label, description = '' }) => ({ value: id, label, description }));
  if (choices.some(({ description }) => description === '')) {
    return (
      <ChoiceField {...fieldProps} options={choices} value={value} onChange={onChange} onClear={onClear} />
    );
  }
  return (
    <Field {...fieldProps}>
      <RadioCards label={fieldProps.label} options={choices} value={value} onChange={onChange} />
    </Field>
  );
}

export function LetterFieldInput({ field, ...controlProps }: LetterFieldInputProps): ReactNode {
  const { value, onChange } = controlProps;
  const label = field.question ?? (field.isOptional ? `${field.label} (optional)` : field.label);
  const inputProps = { ...controlProps, label, hint: field.hint };
  const onClear = field.isOptional ? () => onChange('') : undefined;
  switch (field.type) {
    case 'choice':
      return <ChoiceInput {...inputProps} options={field.options} onClear={onClear} />;
    case 'date':
    case 'expiryDate':
      return (
        <PickerField
          {...inputProps}
          mode="date"
          value={v.is(isoDateSchema, value) ? value : null}
          onClear={onClear}
        />
      );
    case 'names':
      return <SignerNamesInput {...inputProps} />;
    case 'numberOrDate':
      return <NumberOrDateInput {...inputProps} />;
    default:
      return <LetterTextInput {...inputProps} type={field.type} />;
  }
}
