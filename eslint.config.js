const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SHIPPED_FILES = ['index.ts', 'app/**', 'src/**'];
const TYPED_FILES = ['index.ts', 'app.config.ts', '{app,src,content,relay,dev}/**/*.{ts,tsx}'];

// Importing these package roots adds the whole package to the Hermes bytecode.
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module by its subpath.',
}));

const DEVICE_LIBRARY_IMPORTS = {
  regex:
    '^(expo-(?!router|status-bar|font)|@expo/ui|@react-native-community/|react-native-(maps|android-widget|blob-util))',
  message: 'Only src/services/native imports a device library.',
};

const INTL_APIS_MISSING_IN_HERMES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
].map((property) => ({ object: 'Intl', property, message: 'Hermes does not implement this API.' }));

// Imports go one way: app -> components -> services -> utils -> config.
const IMPORT_ZONES = [
  { target: ['./index.ts', './app', './src', './relay'], from: ['./dev', './test', './content'] },
  { target: ['./index.ts', './app', './src'], from: './relay' },
  { target: './src', from: './app' },
  { target: ['./src/services', './src/utils', './src/config', './src/theme'], from: './src/components' },
  { target: ['./src/utils', './src/config', './src/theme'], from: './src/services' },
  { target: ['./src/utils', './src/config'], from: './src/theme' },
  { target: ['./src/config', './src/theme'], from: './src/utils' },
  {
    target: ['./app', './src/components', './src/services/!(native)/**', './src/services/*.ts', './dev'],
    from: './src/services/native',
  },
  { target: './relay', from: './src', except: ['./utils/sync/wireSchema.ts'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'output/**', 'ios/**', 'android/**'] },
  expoConfig,
  {
    // tsc verifies named and default imports; these rules would parse node_modules to repeat that.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: TYPED_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // An async function without await converts a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEVICE_LIBRARY_IMPORTS] }],
      'no-restricted-properties': ['error', ...INTL_APIS_MISSING_IN_HERMES],
    },
  },
  {
    files: ['index.ts', 'src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
  {
    files: ['src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            { regex: '^(react|expo|@expo|@tanstack|node:)', message: 'src/utils has no React or I/O.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'src/utils has no clock or random source: pass the value as a parameter.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/components/**'],
    ignores: ['src/components/illustrations/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/], Property[key.name=/^(fontSize|fontFamily|border.*Radius)$/] > Literal',
          message: 'Color, font and radius literals belong in src/theme.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);
