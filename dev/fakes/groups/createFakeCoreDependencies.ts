import type { DateTimePickerView } from '../../../src/services/device/dateTimePickerView';
import type { RandomSource } from '../../../src/services/device/randomSource';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '../fakeAppLifecycle';
import { createFakeClock, type FakeClock } from '../fakeClock';
import { FakeDateTimePicker } from '../FakeDateTimePicker';
import type { FakeFileStore } from '../fakeFileStore';
import { createFakeHaptics, type FakeHaptics } from '../fakeHaptics';
import { createFakeLinkOpener, type FakeLinkOpener } from '../fakeLinkOpener';
import { createFakePrinter, type FakePrinter } from '../fakePrinter';
import { createFakeShareSheet, type FakeShareSheet } from '../fakeShareSheet';
import type { SqlJsDatabase } from '../sqlJsDatabase';
import { webCryptoRandomSource } from '../webCryptoRandomSource';

export type FakeCoreDependencies = {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  database: SqlJsDatabase;
  DateTimePickerView: DateTimePickerView;
  fileStore: FakeFileStore;
  haptics: FakeHaptics;
  linkOpener: FakeLinkOpener;
  printer: FakePrinter;
  randomSource: RandomSource;
  shareSheet: FakeShareSheet;
};

export function createFakeCoreDependencies(
  database: SqlJsDatabase,
  fileStore: FakeFileStore,
): FakeCoreDependencies {
  return {
    appLifecycle: createFakeAppLifecycle(),
    clock: createFakeClock(),
    database,
    DateTimePickerView: FakeDateTimePicker,
    fileStore,
    haptics: createFakeHaptics(),
    linkOpener: createFakeLinkOpener(),
    printer: createFakePrinter(fileStore),
    randomSource: webCryptoRandomSource,
    shareSheet: createFakeShareSheet(fileStore),
  };
}
