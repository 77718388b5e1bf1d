const expoPreset = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = ['lucide-react-native', 'supercluster', 'kdbush'];
const DATE_RULE_TESTS =
  '**/test/utils/{appointments,calendar,checklist,claims,letters,reminders,widgets}/**/*.test.ts';

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];
const [transformAllowlist, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedOptions = {
  roots: ['<rootDir>/test'],
  transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: [
    transformAllowlist.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: ['<rootDir>/test/support/libraryMocks.js'],
    },
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts', `!${DATE_RULE_TESTS}`, '!**/*.postgres.test.ts'],
    },
    ...['America/Los_Angeles', 'Europe/Berlin'].map((timeZone) => ({
      ...sharedOptions,
      displayName: timeZone,
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testEnvironmentOptions: { timeZone },
      testMatch: [DATE_RULE_TESTS],
    })),
    { ...sharedOptions, displayName: 'postgres', testMatch: ['<rootDir>/test/**/*.postgres.test.ts'] },
  ],
};
