import { migrateDatabase } from '../../src/services/database/migrateDatabase';
import { readProfile } from '../../src/services/profile/profileRepository';
import type { FakeDependencies } from '../fakes/createFakeDependencies';

type SampleModule = Record<string, (dependencies: FakeDependencies) => void | Promise<void>>;

const sampleContext = require.context('../samples', false, /\.ts$/);

/** Runs the functions exported from dev/samples that `sampleNames` lists, unless a profile already exists. */
export async function seedSamples(dependencies: FakeDependencies, sampleNames: string[]): Promise<void> {
  if (sampleNames.length === 0) return;
  migrateDatabase(dependencies.database);
  if (readProfile(dependencies.database)) return;
  const samples = new Map(
    sampleContext.keys().flatMap((key) => Object.entries(sampleContext<SampleModule>(key))),
  );
  for (const sampleName of sampleNames) {
    const seedSample = samples.get(sampleName);
    if (!seedSample)
      throw new Error(
        `seedSamples: unknown sampleName=${sampleName}, expected one of ${[...samples.keys()].join(', ')}`,
      );
    await seedSample(dependencies);
  }
}
