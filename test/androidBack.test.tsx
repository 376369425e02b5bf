import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {addTool} from '../src/redux/tools/commands';
import {buildTool} from './support/builders';
import {renderApp} from './support/renderApp';
import {
  advanceTime,
  fillFields,
  openTab,
  pressButtons,
} from './support/userActions';

let listeners = [];

/** Calls the listeners as Android does: the latest first, until one returns true. */
async function pressBack() {
  await act(async () => [...listeners].reverse().some(listener => listener()));
  await advanceTime();
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.push(listener);
      return {
        remove: () => {
          listeners = listeners.filter(candidate => candidate !== listener);
        },
      };
    });
  await renderApp([addTool('T1', buildTool())]);
  await openTab('Tools');
  await pressButtons('T1');
});

test('closes a sheet and leaves its screen open', async () => {
  await pressButtons('More actions');
  await pressBack();
  expect(screen.getByRole('button', {name: 'Edit tool'})).toBeOnTheScreen();
});

test('leaves the screen once its sheet has closed', async () => {
  await pressButtons('More actions');
  await pressBack();
  await pressBack();
  expect(screen.getByRole('heading', {name: 'Tools'})).toBeOnTheScreen();
});

test('asks before leaving a changed form', async () => {
  await pressButtons('Edit tool');
  await fillFields({Customer: 'Alder'});
  await pressBack();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('keeps the input if it dismisses the discard question', async () => {
  await pressButtons('Edit tool');
  await fillFields({Customer: 'Alder'});
  await pressBack();
  await pressBack();
  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Alder');
});
