import * as v from 'valibot';
import { MAX_EXCHANGE_RATE, MIN_EXCHANGE_RATE } from '../../config/moneyLimits';
import type { IsoDate } from '../calendar/isoDate';
import { formatExchangeRate, parseExchangeRateMicros } from '../money/exchangeRate';
import { allowBlank, createAmountSchema, formatAmountField } from '../money/fieldSchemas';
import type { RateChange, StayRates } from './stay';

export type RatesDraft = { lodgingRate: string; mealsRate: string; exchangeRate: string };
type RateChangeDraft = RatesDraft & { startDate: IsoDate };

const exchangeRateSchema = v.pipe(
  v.string(),
  v.transform(parseExchangeRateMicros),
  v.number(
    `Enter a rate from ${MIN_EXCHANGE_RATE} to ${MAX_EXCHANGE_RATE} with up to six decimals, like 1.08.`,
  ),
);

export const ratesSchema: v.GenericSchema<RatesDraft, StayRates> = v.pipe(
  v.object({
    lodgingRate: allowBlank(createAmountSchema('USD')),
    mealsRate: allowBlank(createAmountSchema('USD')),
    exchangeRate: allowBlank(exchangeRateSchema),
  }),
  v.transform(({ lodgingRate, mealsRate, exchangeRate }) => ({
    lodgingRateCents: lodgingRate,
    mealsRateCents: mealsRate,
    exchangeRateMicros: exchangeRate,
  })),
);

export function convertRatesToDraft({
  lodgingRateCents,
  mealsRateCents,
  exchangeRateMicros,
}: StayRates): RatesDraft {
  return {
    lodgingRate: formatAmountField(lodgingRateCents),
    mealsRate: formatAmountField(mealsRateCents),
    exchangeRate: exchangeRateMicros === null ? '' : formatExchangeRate(exchangeRateMicros),
  };
}

export function parseRateChange(draft: RateChangeDraft): RateChange {
  return { startDate: draft.startDate, ...v.parse(ratesSchema, draft) };
}
