const UNTRANSPILED_PACKAGES = '@tanstack|@formatjs|@shopify/flash-list|lucide-react-native';
const CATALOG_TRANSFORM = { '\\.po$': '<rootDir>/test/jest/catalogTransformer.js' };

function createPlatformProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch,
    resolver: '<rootDir>/test/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
    transform: {
      ...preset.transform,
      ...CATALOG_TRANSFORM,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${UNTRANSPILED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  // The heap grows with each screen test file; one worker for all of them could exhaust it.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/(src|dev|test)/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': 'babel-jest', ...CATALOG_TRANSFORM },
    },
    createPlatformProject('ios', ['<rootDir>/(src|test)/**/*.test.tsx']),
    createPlatformProject('android', [
      '<rootDir>/test/acceptance/**/*.test.tsx',
      '<rootDir>/src/platform/**/*.test.tsx',
    ]),
  ],
};
