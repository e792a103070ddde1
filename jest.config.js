const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['@reduxjs', 'immer', 'react-redux', '@gorhom', 'react-error-boundary'];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/backend/', '<rootDir>/benchmarks/'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/'],
};

const nodeConfig = {
  ...sharedConfig,
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
};

/** Screens, components and native adapters run once for each phone platform. */
const createPlatformProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', '<rootDir>/services/native/**/*.test.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupNativeMocks.ts'],
  // The React Native build of axios resolves with `data: undefined` under Jest.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [...sharedConfig.testPathIgnorePatterns, '<rootDir>/services/native/'],
    },
    {
      ...nodeConfig,
      displayName: 'integration',
      testMatch: ['<rootDir>/tests/integration/**/*.test.ts'],
      testPathIgnorePatterns: [],
      globalSetup: '<rootDir>/tests/integration/support/globalSetup.ts',
      globalTeardown: '<rootDir>/tests/integration/support/globalTeardown.ts',
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
