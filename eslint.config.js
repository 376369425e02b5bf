const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const REACT_PACKAGES = ['react', 'react-native', '@react-navigation/*'];
const REDUX_PACKAGES = ['@reduxjs/*', 'react-redux', 'redux-persist'];

/** Forbids `files` to import from `directories` of this project or from `packages`. */
function restrictImports(files, directories, packages = []) {
  const directoryPattern = ['dev', 'test', 'bench', ...directories].join('|');
  const message = 'This import crosses a layer; see docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['lodash', 'lucide-react-native'].map(name => ({
            name,
            message: 'Import the single module; the root adds all of them.',
          })),
          patterns: [
            {regex: `^(\\.\\.?/)+(${directoryPattern})(/|$)`, message},
            ...packages.map(name => ({group: [name], message})),
          ],
        },
      ],
    },
  };
}

const UI_DIRECTORIES = [
  'screens',
  'navigation',
  'components',
  'hooks',
  'theme',
  'native',
];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/']},
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: {
      'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
    },
  },
  restrictImports(['src/**'], ['native']),
  restrictImports(['src/native/**'], ['screens', 'navigation', 'redux']),
  restrictImports(
    ['src/components/**', 'src/theme/**'],
    ['screens', 'navigation', 'hooks', 'redux', 'storage', 'native'],
    REDUX_PACKAGES,
  ),
  restrictImports(['src/redux/**'], UI_DIRECTORIES, REACT_PACKAGES),
  restrictImports(
    ['src/storage/**'],
    [...UI_DIRECTORIES, 'redux'],
    REACT_PACKAGES,
  ),
  restrictImports(
    ['src/domain/**', 'src/utils/**'],
    [...UI_DIRECTORIES, 'redux', 'storage'],
    [...REACT_PACKAGES, ...REDUX_PACKAGES],
  ),
];
