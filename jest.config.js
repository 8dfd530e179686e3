// Jest renders screens and runs phone-only code: all of it as iOS, and as Android what can differ.
const TESTS = {
  ios: ['**/*.test.tsx'],
  android: ['<rootDir>/src/**/*.test.tsx', '**/*.both.test.tsx'],
};
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'nativewind',
  'react-redux',
  '@reduxjs',
  'immer',
  '@shopify/flash-list',
  '@noble',
  '@hyunbinseo',
];
const CODE = '\\.[jt]sx?$';

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: TESTS[platform],
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
    moduleNameMapper: {
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      ...preset.moduleNameMapper,
    },
    transform: {
      ...preset.transform,
      [CODE]: ['<rootDir>/test/screens/transform.js', preset.transform[CODE][1]],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 240_000 };
