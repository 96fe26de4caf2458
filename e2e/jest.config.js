module.exports = {
  testMatch: ['<rootDir>/*.e2e.js'],
  testTimeout: 600_000,
  maxWorkers: 1,
  transform: {},
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  testEnvironment: 'detox/runners/jest/testEnvironment',
  reporters: ['detox/runners/jest/reporter'],
};
