import type { FieldProps } from '../ui/form/Field';

export type LetterInputProps = FieldProps & { value: string; onChange: (input: string) => void };
