import { formatShortDate } from '../calendar/formatDate';
import { formatList } from '../text/formatList';
import type { Claim } from './buildClaim';
import { isFiled } from './claimPeriods';
import type { Notice } from './notice';

const MAX_LISTED_DATE_COUNT = 3;

function findRatesNotice({ stay, estimate, unconvertedEuroCents }: Claim): Notice | null {
  if (stay.allowance === 'none') return null;
  const route = `/forms/stay?stayId=${stay.id}&part=rates`;
  if (!estimate) {
    return {
      kind: 'ratesMissing',
      title: 'An estimate needs the per diem rates.',
      action: { label: 'Enter the rates', route },
    };
  }
  if (unconvertedEuroCents === 0) return null;
  return {
    kind: 'exchangeRateMissing',
    title: 'Your euros don’t count yet.',
    action: { label: 'Enter an exchange rate', route },
  };
}

/** Its action opens a lodging receipt for the first run of consecutive nights that have none. */
function findLodgingNotice({ days }: Claim): Notice | null {
  const missingDays = days.filter(({ isLodgingMissing }) => isLodgingMissing);
  const [firstDay] = missingDays;
  if (!firstDay) return null;
  const nightCount = missingDays.filter((day, index) => day.dayNumber === firstDay.dayNumber + index).length;
  const datesText =
    missingDays.length > MAX_LISTED_DATE_COUNT
      ? `${missingDays.length} nights, from ${formatShortDate(firstDay.date)}`
      : formatList(missingDays.map(({ date }) => formatShortDate(date)));
  return {
    kind: 'lodgingMissing',
    title: `No lodging logged for ${datesText}.`,
    action: {
      label: 'Add the hotel bill',
      route: `/forms/receipt?firstNight=${firstDay.date}&nightCount=${nightCount}`,
    },
  };
}

/** What is still missing from `claim`. A filed claim has no notices. */
export function listClaimNotices(claim: Claim): Notice[] {
  if (isFiled(claim)) return [];
  return [findRatesNotice(claim), findLodgingNotice(claim)].filter((notice) => notice !== null);
}
