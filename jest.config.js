// A fixed zone that is neither UTC nor Pacific, so that mixing up days shows.
process.env.TZ = 'Asia/Kolkata';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/dist'],
};

// Published as ES modules, which Jest must compile.
const COMPILED =
  'p-limit|p-retry|is-network-error|yocto-queue|stemmer|immer|@reduxjs|react-redux|react-error-boundary|@shopify/flash-list|@hookform|(jest-)?react-native|@react-native|@react-navigation|standard-navigation|expo|@expo';
const transformIgnorePatterns = [`node_modules/(?!(${COMPILED}))`];

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phoneSetup.ts'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/logicSetup.ts'],
      transformIgnorePatterns,
    },
    phone('android'),
    phone('ios'),
  ],
};
