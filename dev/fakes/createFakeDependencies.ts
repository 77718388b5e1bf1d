import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import {
  createFakeBackupDependencies,
  type FakeBackupDependencies,
} from './groups/createFakeBackupDependencies';
import {
  createFakeCommunityDependencies,
  type FakeCommunityDependencies,
} from './groups/createFakeCommunityDependencies';
import {
  createFakeContentDependencies,
  type FakeContentDependencies,
} from './groups/createFakeContentDependencies';
import { createFakeCoreDependencies, type FakeCoreDependencies } from './groups/createFakeCoreDependencies';
import {
  createFakeMoneyDependencies,
  type FakeMoneyDependencies,
} from './groups/createFakeMoneyDependencies';
import {
  createFakePairingDependencies,
  type FakePairingDependencies,
} from './groups/createFakePairingDependencies';
import {
  createFakeReminderDependencies,
  type FakeReminderDependencies,
} from './groups/createFakeReminderDependencies';
import type { SqlJsDatabase } from './sqlJsDatabase';

export type FakeDependencies = FakeCoreDependencies &
  FakeBackupDependencies &
  FakeCommunityDependencies &
  FakeContentDependencies &
  FakeMoneyDependencies &
  FakePairingDependencies &
  FakeReminderDependencies;

export function createFakeDependencies(
  database: SqlJsDatabase,
  fileStore: FakeFileStore = createFakeFileStore(),
): FakeDependencies {
  const core = createFakeCoreDependencies(database, fileStore);
  return {
    ...core,
    ...createFakeBackupDependencies(core),
    ...createFakeCommunityDependencies(core),
    ...createFakeContentDependencies(core),
    ...createFakeMoneyDependencies(core),
    ...createFakePairingDependencies(core),
    ...createFakeReminderDependencies(core),
  };
}
