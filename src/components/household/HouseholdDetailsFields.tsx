import type { ReactNode } from 'react';
import type { HouseholdDetails } from '../../utils/checklist/household';
import { ChoiceField } from '../ui/form/ChoiceField';
import { createOptions, type Option } from '../ui/options';

type Question = { name: keyof HouseholdDetails; label: string; options: Option<string | boolean>[] };

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const QUESTIONS: Question[] = [
  {
    name: 'branch',
    label: 'Which side is the job on?',
    options: createOptions({ airForce: 'Air Force', army: 'Army' }),
  },
  { name: 'hasChildren', label: 'Any children?', options: YES_NO_OPTIONS },
  { name: 'hasPets', label: 'Any pets?', options: YES_NO_OPTIONS },
  { name: 'hasCar', label: 'A car in Germany?', options: YES_NO_OPTIONS },
  {
    name: 'housing',
    label: 'Living on or off base?',
    options: createOptions({ onBase: 'On base', offBase: 'Off base' }),
  },
];

type HouseholdDetailsFieldsProps = { value: HouseholdDetails; onChange: (details: HouseholdDetails) => void };

export function HouseholdDetailsFields({ value: details, onChange }: HouseholdDetailsFieldsProps): ReactNode {
  return QUESTIONS.map(({ name, label, options }) => (
    <ChoiceField
      key={name}
      label={label}
      options={options}
      value={details[name]}
      onChange={(answer) => onChange({ ...details, [name]: answer })}
      onClear={() => onChange({ ...details, [name]: undefined })}
    />
  ));
}
