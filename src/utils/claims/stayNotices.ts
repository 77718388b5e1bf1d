import { formatMediumDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import type { AllowanceRules } from '../content/allowanceSchema';
import { formatDollars } from '../money/formatMoney';
import { formatCount } from '../text/formatCount';
import { ALLOWANCE_TERMS } from './describeClaim';
import { estimateDay } from './estimateDay';
import type { Notice } from './notice';
import { countCoveredDays, countNights, getDayDate, getDayNumber, type Stay } from './stay';

const APPROVING_OFFICES = { tla: 'the Housing Office', tqsa: 'your HR office' };

/** A day on which the allowance falls or ends. The user is told from `noticeDayNumber` on. */
type AllowanceChange = { title: string; dayNumber: number; noticeDayNumber: number; notice: Notice };

function createLengthAction(stay: Stay): Notice['action'] {
  return { label: 'Enter an extension or check-out', route: `/forms/stay?stayId=${stay.id}&part=length` };
}

/** Returns null if the stay has no allowance or checks out within its limit. */
function findAllowanceEnd(rules: AllowanceRules, stay: Stay): AllowanceChange | null {
  const { allowance, dayLimit } = stay;
  if (allowance === 'none' || countNights(stay) <= dayLimit) return null;
  const { dayNoun } = ALLOWANCE_TERMS[allowance];
  return {
    title: `${allowance.toUpperCase()} runs out`,
    dayNumber: dayLimit,
    noticeDayNumber: dayLimit - rules[allowance].extensionNoticeDayCount + 1,
    notice: {
      kind: 'extensionDue',
      title: `Your last covered ${dayNoun} is ${formatMediumDate(getDayDate(stay, dayLimit))}.`,
      message: `Need an extension? Ask ${APPROVING_OFFICES[allowance]} now.`,
      action: createLengthAction(stay),
    },
  };
}

function createCeilingDrop(rules: AllowanceRules, stay: Stay, dayNumber: number): AllowanceChange {
  const date = getDayDate(stay, dayNumber);
  const estimate = estimateDay(rules, stay, { date, dayNumber, spentCents: 0 });
  const changeText = estimate
    ? `it’s an estimated ${formatDollars(estimate.ceilingCents)} a day`
    : 'you can claim less each day';
  return {
    title: 'TQSA ceiling drops',
    dayNumber,
    noticeDayNumber: dayNumber - rules.tqsa.ceilingNoticeDayCount,
    notice: {
      kind: 'ceilingDrop',
      title: `Your ceiling drops on ${formatMediumDate(date)}.`,
      message: `From day ${dayNumber} ${changeText}. Check that your hotel still fits.`,
    },
  };
}

function listCeilingDrops(rules: AllowanceRules, stay: Stay): AllowanceChange[] {
  if (stay.allowance !== 'tqsa') return [];
  const [, ...lowerTiers] = rules.tqsa.tiers[stay.stayType];
  return lowerTiers
    .filter(({ firstDayNumber }) => firstDayNumber <= countCoveredDays(stay))
    .map(({ firstDayNumber }) => createCeilingDrop(rules, stay, firstDayNumber));
}

export function listAllowanceChanges(rules: AllowanceRules, stay: Stay): AllowanceChange[] {
  return [...listCeilingDrops(rules, stay), findAllowanceEnd(rules, stay)].filter(
    (change) => change !== null,
  );
}

function findLimitNotice(rules: AllowanceRules, stay: Stay, todayNumber: number): Notice | null {
  const allowanceEnd = findAllowanceEnd(rules, stay);
  if (!allowanceEnd) return null;
  const { allowance, checkOutDate, dayLimit } = stay;
  if (todayNumber <= dayLimit) {
    return checkOutDate !== null || todayNumber >= allowanceEnd.noticeDayNumber ? allowanceEnd.notice : null;
  }
  const { dayNoun } = ALLOWANCE_TERMS[allowance];
  const excessDayCount = Math.min(todayNumber, countNights(stay)) - dayLimit;
  return {
    kind: 'overLimit',
    title: `${formatCount(excessDayCount, dayNoun)} past your ${dayLimit}-${dayNoun} limit.`,
    message: 'No claim includes that time yet.',
    action: createLengthAction(stay),
  };
}

/** The notices that depend on how far the stay has run, most urgent first. */
export function listStayNotices(rules: AllowanceRules, stay: Stay, today: IsoDate): Notice[] {
  const todayNumber = getDayNumber(stay, today);
  const ceilingNotices = listCeilingDrops(rules, stay)
    .filter(({ noticeDayNumber, dayNumber }) => noticeDayNumber <= todayNumber && todayNumber < dayNumber)
    .map(({ notice }) => notice);
  return [findLimitNotice(rules, stay, todayNumber), ...ceilingNotices].filter((notice) => notice !== null);
}
