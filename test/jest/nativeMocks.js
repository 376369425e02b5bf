/* global jest */

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Gesture Handler asks for the UI runtime, which exists only on a phone.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// The preset's TextInput mock lacks this method.
require('react-native').TextInput.prototype.setSelection = jest.fn();
