import { saveHousehold } from '../../../src/services/checklist/householdRepository';
import { builtInContent } from '../../../src/services/content/contentRepository';
import type { Dependencies } from '../../../src/services/dependencies';
import { getToday } from '../../../src/services/device/clock';
import { saveProfile } from '../../../src/services/profile/profileRepository';
import { addCalendarDays } from '../../../src/utils/calendar/isoDate';
import type { HouseholdAnswers } from '../../../src/utils/checklist/household';

export type SeedDependencies = Pick<Dependencies, 'database' | 'clock' | 'randomSource'>;
type HouseholdSeed = Partial<HouseholdAnswers> & { keyDateOffsetDays?: number };

/** Stores what onboarding would. The default is an incoming active-duty household without a date. */
export function seedHousehold(
  dependencies: SeedDependencies,
  { keyDateOffsetDays, ...answers }: HouseholdSeed = {},
): void {
  const keyDate =
    keyDateOffsetDays === undefined ? null : addCalendarDays(getToday(dependencies.clock), keyDateOffsetDays);
  saveProfile(dependencies, {});
  saveHousehold(dependencies, builtInContent, {
    phase: 'incoming',
    status: 'activeDuty',
    keyDate,
    details: {},
    ...answers,
  });
}
