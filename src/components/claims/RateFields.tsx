import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import type { RatesDraft } from '../../utils/claims/ratesDraft';
import type { Allowance } from '../../utils/claims/stay';
import { convertEuroCents, parseExchangeRateMicros } from '../../utils/money/exchangeRate';
import { formatDollars, formatMoney } from '../../utils/money/formatMoney';
import { Banner } from '../ui/Banner';
import { TextField } from '../ui/form/TextField';
import type { SheetForm } from '../ui/form/useSheetForm';
import { useOpenLink } from '../ui/useOpenLink';

const EXAMPLE_EURO_CENTS = 10_000;

type RateFieldsProps = { allowance: Allowance; getControlProps: SheetForm<RatesDraft>['getControlProps'] };

/** Rates are quoted in both directions, so a worked example shows how this one will be applied. */
function describeExchangeRate(text: string): string {
  const exchangeRateMicros = parseExchangeRateMicros(text);
  if (exchangeRateMicros === null)
    return 'Optional. Until you enter it, euros are listed beside the dollars.';
  const dollarsText = formatDollars(convertEuroCents(EXAMPLE_EURO_CENTS, exchangeRateMicros));
  return `${formatMoney(EXAMPLE_EURO_CENTS, 'EUR')} will count as ${dollarsText}. Your receipts stay as you logged them.`;
}

export function RateFields({ allowance, getControlProps }: RateFieldsProps): ReactNode {
  const { perDiemUrl } = useContent().allowanceRules;
  const openLink = useOpenLink();
  const exchangeRateProps = getControlProps('exchangeRate');
  return (
    <>
      {allowance !== 'none' && (
        <>
          <Banner
            icon={ExternalLink}
            tone="primary"
            message="Per diem is the government’s daily rate for your duty station. Enter it in full, now or later: we work out your family’s share."
            action={{ label: 'Look up the rates for Germany', onPress: () => openLink(perDiemUrl) }}
          />
          <TextField
            label="Lodging rate"
            inputMode="decimal"
            placeholder="Dollars a night"
            {...getControlProps('lodgingRate')}
          />
          <TextField
            label="Meals rate"
            inputMode="decimal"
            placeholder="Dollars a day"
            hint="Listed as M&IE, for meals and incidental expenses."
            {...getControlProps('mealsRate')}
          />
        </>
      )}
      <TextField
        label="Dollars for one euro"
        inputMode="decimal"
        placeholder="Exchange rate"
        hint={describeExchangeRate(exchangeRateProps.value)}
        {...exchangeRateProps}
      />
    </>
  );
}
