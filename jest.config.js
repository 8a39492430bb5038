process.env.TZ = 'Europe/London';

// Node packages that are published untranspiled.
const SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

const UI_SETUP_FILES = ['<rootDir>/test/setup/expoModules.ts', '<rootDir>/test/setup/ui.ts'];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
  transformIgnorePatterns: [`/node_modules/(?!${SOURCE_PACKAGES.join('|')})`],
  clearMocks: true,
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: UI_SETUP_FILES,
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: `entry-${platform}`,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/entry/*.test.tsx'],
      setupFilesAfterEnv: [...UI_SETUP_FILES, '<rootDir>/test/entry/nativeModules.ts'],
    })),
    {
      ...sharedConfig,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/expoModules.ts'],
      globalSetup: '<rootDir>/test/integration/startServer.ts',
      globalTeardown: '<rootDir>/test/integration/stopServer.ts',
    },
  ],
};
