/** Packages that publish untranspiled or ESM-only code. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'color',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core free, which halves the speed of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
