import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Euro from 'lucide-react-native/icons/euro';
import type { ReactNode } from 'react';
import { CURRENCY_SYMBOLS, type Currency } from '../../utils/money/currency';
import { ChoiceField } from '../ui/form/ChoiceField';
import { TextField } from '../ui/form/TextField';
import type { Option } from '../ui/options';

const CURRENCY_OPTIONS: Option<Currency>[] = [
  { value: 'EUR', label: 'Euros', icon: Euro },
  { value: 'USD', label: 'Dollars', icon: DollarSign },
];

type AmountFieldsProps = {
  amountProps: { value: string; onChange: (text: string) => void; errorMessage?: string };
  currencyProps: { value: Currency; onChange: (currency: Currency) => void };
  autoFocus: boolean;
};

export function AmountFields({ amountProps, currencyProps, autoFocus }: AmountFieldsProps): ReactNode {
  return (
    <>
      <TextField
        label="Amount"
        variant="figure"
        inputMode="decimal"
        placeholder={`${CURRENCY_SYMBOLS[currencyProps.value]}0.00`}
        autoFocus={autoFocus}
        {...amountProps}
      />
      <ChoiceField label="Currency" isLabelHidden options={CURRENCY_OPTIONS} {...currencyProps} />
    </>
  );
}
