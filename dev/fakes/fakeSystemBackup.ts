import type { SystemBackup } from '../../src/services/device/systemBackup';

export type FakeSystemBackup = SystemBackup & { areDocumentsExcluded: boolean };

export function createFakeSystemBackup(): FakeSystemBackup {
  return {
    areDocumentsExcluded: false,
    async excludeDocuments() {
      this.areDocumentsExcluded = true;
    },
  };
}
