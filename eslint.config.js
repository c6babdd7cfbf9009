const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Directories of src/, highest layer first. A directory imports only from its own layer and those below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['sync'],
  ['lib', 'device'],
  ['theme', 'i18n', 'utils'],
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  directories.flatMap((directory) =>
    LAYERS.slice(0, layerIndex)
      .flat()
      .map((higherDirectory) => ({
        target: `./src/${directory}`,
        from: `./src/${higherDirectory}`,
        // Route param lists contain only types, so importing them adds no runtime dependency.
        except: higherDirectory === 'navigation' ? ['./types.ts', './params'] : [],
        message: `src/${directory} must not import from the higher layer src/${higherDirectory}.`,
      })),
  ),
);

const releaseZone = {
  target: ['./src', './App.tsx', './index.ts'],
  from: ['./dev', './backend', './e2e', './test'],
  message: 'Release code must not import development, server or test code.',
};

module.exports = defineConfig([
  { ignores: ['backend/', '**/dist/', '**/.expo/', 'screenshots/', 'test-results/', 'src/lib/schema.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler already checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The barrel import bundles every icon. Add the icon to the icon map.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright names the callback that provides a fixture `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
