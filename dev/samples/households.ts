import { readChecklist } from '../../src/services/checklist/checklistRepository';
import { completeCatchUp } from '../../src/services/checklist/householdRepository';
import { builtInContent } from '../../src/services/content/contentRepository';
import { listCatchUpTasks } from '../../src/utils/checklist/taskSections';
import { seedHousehold, type SeedDependencies } from './support/seedHousehold';

/** An Air Force family 23 days before arrival, with all but four of the earlier tasks done. */
export function seedIncomingFamily(dependencies: SeedDependencies): void {
  seedHousehold(dependencies, {
    keyDateOffsetDays: 23,
    details: { branch: 'airForce', hasChildren: true, hasPets: true, hasCar: true, housing: 'offBase' },
  });
  const tasks = readChecklist(dependencies.database, builtInContent)?.tasks ?? [];
  completeCatchUp(dependencies, builtInContent, listCatchUpTasks(tasks).slice(0, -4));
}

export function seedShortNoticeFamily(dependencies: SeedDependencies): void {
  seedHousehold(dependencies, { keyDateOffsetDays: 35, details: { branch: 'army' } });
}

export function seedArrivalDay(dependencies: SeedDependencies): void {
  seedHousehold(dependencies, { keyDateOffsetDays: 0 });
}

export function seedArrivedCivilian(dependencies: SeedDependencies): void {
  seedHousehold(dependencies, { status: 'civilian', keyDateOffsetDays: -7 });
}

export function seedContractorWithoutDate(dependencies: SeedDependencies): void {
  seedHousehold(dependencies, { status: 'contractor' });
}

export function seedSettledNafEmployee(dependencies: SeedDependencies): void {
  seedHousehold(dependencies, { phase: 'settled', status: 'naf' });
}

export function seedOutboundFamily(dependencies: SeedDependencies): void {
  seedHousehold(dependencies, {
    phase: 'outbound',
    keyDateOffsetDays: 103,
    details: { branch: 'army', hasCar: true, housing: 'offBase' },
  });
}

export function seedDepartedFamily(dependencies: SeedDependencies): void {
  seedHousehold(dependencies, { phase: 'outbound', keyDateOffsetDays: -12 });
}

/** Finishes every task of the household that another sample has seeded. */
export function seedAllTasksDone(dependencies: SeedDependencies): void {
  completeCatchUp(
    dependencies,
    builtInContent,
    readChecklist(dependencies.database, builtInContent)?.tasks ?? [],
  );
}
