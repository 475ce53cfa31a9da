const sharedOptions = {
  moduleNameMapper: {
    '/assets/generated/.+\\.(bin|db|png|ttf|wav)$': '<rootDir>/test/support/generated-asset.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  roots: ['src', 'test', 'tools', 'dev', 'plugins', 'app'].map((name) => `<rootDir>/${name}`),
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify|@gorhom|@formatjs|standard-navigation))',
  ],
};

/** Screens and device adapters, in `.test.tsx` files, run once for each platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/set-up-screens.tsx',
      '<rootDir>/test/support/fail-on-console.ts',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/global-setup.js',
  // The first render of a run transforms every route.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/fail-on-console.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
