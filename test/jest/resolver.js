const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Metro loads a package's `react-native` entry, whose worklets Babel then compiles.
function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? {...manifest, main: entry} : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    defaultResolver: (path, reanimatedOptions) =>
      resolveWithPreset(path, {
        ...reanimatedOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: preferReactNativeEntry,
      }),
  });
