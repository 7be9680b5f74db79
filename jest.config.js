const moduleNameMapper = { '^@/(.*)$': '<rootDir>/frontend/src/$1' };
const modulePathIgnorePatterns = ['/dist/', '/\\.expo/'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    modulePathIgnorePatterns,
    testEnvironment: 'node',
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', platform: 'ios' } },
      ],
    },
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/frontend/tests/adapters/**/*.test.ts',
      '<rootDir>/dev/tests/screens/**/*.test.tsx',
    ],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  // The default leaves one core free, which on two cores means no parallel run.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createNodeProject('core', ['<rootDir>/core/tests/**/*.test.ts']),
    createNodeProject('backend', ['<rootDir>/backend/tests/**/*.test.ts']),
    createNodeProject('app', [
      '<rootDir>/frontend/tests/unit/**/*.test.ts',
      '<rootDir>/dev/tests/app/**/*.test.ts',
    ]),
    createNodeProject('tools', ['<rootDir>/dev/tests/tools/**/*.test.ts']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('build', ['<rootDir>/frontend/tests/build/**/*.test.ts']),
    {
      ...createNodeProject('browser', ['<rootDir>/dev/tests/browser/**/*.test.ts']),
      globalSetup: '<rootDir>/dev/browser/require-chromium.ts',
    },
  ],
};
