const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'd3-',
  'emoji-regex',
  'p-limit',
  'yocto-queue',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.(m?js|ts)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupRuntime.ts'],
};

function createTimeZoneProject(timeZone) {
  return {
    ...sharedConfig,
    displayName: timeZone,
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    globals: { configuredTimeZone: timeZone },
    testMatch: ['<rootDir>/lib/kakeibo/calendar.test.ts'],
  };
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Merged with the preset's transform, which does not cover this extension.
    transform: { '\\.mjs$': 'babel-jest' },
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/lib/device/**/*.test.ts'],
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '<rootDir>/test/support/setupNativeViews.ts',
    ],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/lib/device/'],
    },
    // Both zones observe daylight saving; Santiago's clocks change at midnight.
    createTimeZoneProject('Pacific/Auckland'),
    createTimeZoneProject('America/Santiago'),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
