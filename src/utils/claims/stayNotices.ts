import { formatMediumDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import type { AllowanceRules } from '../content/allowanceSchema';
import { formatDollars } from '../money/formatMoney';
import { formatCount } from '../text/formatCount';
import { ALLOWANCE_TERMS } from './describeClaim';
import { estimateDay } from './estimateDay';
import type { Notice } from './notice';
import { countCoveredDays, countNights, getDayDate, getDayNumber, getRatesOnDate, type Stay } from './stay';

const APPROVING_OFFICES = { tla: 'the Housing Office', tqsa: 'your HR office' };

function findLimitNotice(rules: AllowanceRules, stay: Stay, todayNumber: number): Notice | null {
  const { allowance, dayLimit } = stay;
  const nightCount = countNights(stay);
  if (allowance === 'none' || nightCount <= dayLimit) return null;
  const { dayNoun } = ALLOWANCE_TERMS[allowance];
  const action = {
    label: 'Enter an extension or check-out',
    route: `/forms/stay?stayId=${stay.id}&part=length`,
  };

  if (todayNumber > dayLimit) {
    const excessDayCount = Math.min(todayNumber, nightCount) - dayLimit;
    return {
      kind: 'overLimit',
      title: `${formatCount(excessDayCount, dayNoun)} past your ${dayLimit}-${dayNoun} limit.`,
      message: 'No claim includes that time yet.',
      action,
    };
  }
  const isLimitNear = dayLimit - todayNumber < rules[allowance].extensionNoticeDayCount;
  if (!isLimitNear && stay.checkOutDate === null) return null;
  return {
    kind: 'extensionDue',
    title: `Your last covered ${dayNoun} is ${formatMediumDate(getDayDate(stay, dayLimit))}.`,
    message: `Need an extension? Ask ${APPROVING_OFFICES[allowance]} now.`,
    action,
  };
}

function formatCeiling(rules: AllowanceRules, stay: Stay, dayNumber: number): string | null {
  const rates = getRatesOnDate(stay, getDayDate(stay, dayNumber));
  const estimate = estimateDay(rules, stay, { dayNumber, rates, spentCents: 0 });
  return estimate && formatDollars(estimate.ceilingCents);
}

function findCeilingNotice(rules: AllowanceRules, stay: Stay, todayNumber: number): Notice | null {
  if (stay.allowance !== 'tqsa') return null;
  const lastNoticedDayNumber = Math.min(
    todayNumber + rules.tqsa.ceilingNoticeDayCount,
    countCoveredDays(stay),
  );
  const [, ...lowerTiers] = rules.tqsa.tiers[stay.stayType];
  const dayNumber = lowerTiers.find(({ firstDayNumber }) => firstDayNumber > todayNumber)?.firstDayNumber;
  if (dayNumber === undefined || dayNumber > lastNoticedDayNumber) return null;

  const ceilingText = formatCeiling(rules, stay, dayNumber);
  const changeText = ceilingText ? `it’s an estimated ${ceilingText} a day` : 'you can claim less each day';
  return {
    kind: 'ceilingDrop',
    title: `Your ceiling drops on ${formatMediumDate(getDayDate(stay, dayNumber))}.`,
    message: `From day ${dayNumber} ${changeText}. Check that your hotel still fits.`,
  };
}

/** The notices that depend on how far the stay has run, most urgent first. */
export function listStayNotices(rules: AllowanceRules, stay: Stay, today: IsoDate): Notice[] {
  const todayNumber = getDayNumber(stay, today);
  const notices = [findLimitNotice(rules, stay, todayNumber), findCeilingNotice(rules, stay, todayNumber)];
  return notices.filter((notice) => notice !== null);
}
