// Jest renders screens and runs phone-only code (`*.test.tsx`), once as iOS and once as Android.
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

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
    moduleNameMapper: {
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 240_000 };
