import {format} from 'node:util';
import {setLocalTime, TEST_START_TIME} from '../support/clock';

let consoleMessages: string[] = [];

function recordMessage(...args) {
  consoleMessages.push(format(...args));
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
