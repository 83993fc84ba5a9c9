const { transformIgnorePatterns } = require('jest-expo/android/jest-preset');

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(assets|modules)/(.*)$': '<rootDir>/$1/$2',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  // uuid reaches React Native as an ES module. The engine's build is plain CommonJS already.
  transformIgnorePatterns: [
    ...transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(uuid|')),
    '<rootDir>/build/',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    {
      ...shared,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      preset: 'jest-expo/android',
    },
  ],
};
