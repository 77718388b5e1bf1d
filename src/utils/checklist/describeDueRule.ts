import type { DueRule } from '../content/taskSchema';
import { formatCount } from '../text/formatCount';

function describeOffset(count: number, unit: string): string {
  return `${formatCount(Math.abs(count), unit)} ${count < 0 ? 'before' : 'after'}`;
}

/** "90 days after move-in" */
export function describeDueRule({ offsetDays, offsetMonths = 0 }: DueRule, eventName: string): string {
  if (offsetDays === 0 && offsetMonths === 0) return `On the day of ${eventName}`;
  const dayText = offsetDays === 0 ? [] : [describeOffset(offsetDays, 'day')];
  const monthText = offsetMonths === 0 ? [] : [describeOffset(offsetMonths, 'month')];
  return [...dayText, ...monthText, eventName].join(' ');
}
