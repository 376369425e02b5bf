/** Packages that ship ES modules or JSX, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-freeze',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/test/jest/resolver.js',
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/jest/nativeMocks.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/testHooks.ts'],
  // The first rendered test of a file also transforms the app, when the cache is cold.
  testTimeout: 120_000,
};
