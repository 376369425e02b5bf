import {format} from 'node:util';
import {setLocalTime, TEST_START_TIME} from '../support/clock';

// react-native-draggable-flatlist causes both notices, and neither changes its behaviour.
const LIBRARY_WARNING =
  /^\[Reanimated\] Dependencies should only be used on the web|^InteractionManager has been deprecated/;

let consoleMessages: string[] = [];

function recordMessage(...args) {
  const message = format(...args);
  if (!LIBRARY_WARNING.test(message)) {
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
