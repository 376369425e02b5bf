import {format} from 'node:util';
import {setLocalTime, TEST_START_TIME} from '../support/clock';

// react-native-draggable-flatlist passes dependency arrays to Reanimated, which ignores them on a phone.
const LIBRARY_WARNING =
  '[Reanimated] Dependencies should only be used on the web';

let consoleMessages: string[] = [];

function recordMessage(...args) {
  const message = format(...args);
  if (!message.startsWith(LIBRARY_WARNING)) {
    consoleMessages.push(message);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  setLocalTime(TEST_START_TIME);
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.join('\n')}`,
    );
  }
});
