import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry, Platform, StatusBar, useColorScheme} from 'react-native';
import {App} from '../src/App';
import {AndroidDatePicker} from '../src/native/AndroidDatePicker';
import {IosDatePicker} from '../src/native/IosDatePicker';
import {addTool} from '../src/redux/tools/commands';
import {buildTool} from './support/builders';
import {createMemoryStorage} from './support/memoryStorage';
import {createTestStore} from './support/testStore';
import {advanceTime} from './support/userActions';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const database = createMemoryStorage();
jest.mocked(createAsyncStorage).mockReturnValue(database);
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');
const [[appName, getRootComponent]] = registerComponent.mock.calls;

async function launchPhoneApp() {
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await advanceTime();
}

test('registers the name that the native projects load', () => {
  expect(appName).toBe('Strikebook');
});

test('opens the database of the first release', () => {
  expect(createAsyncStorage).toHaveBeenCalledWith('strikebook');
});

describe.each([
  ['android', AndroidDatePicker],
  ['ios', IosDatePicker],
])('on %s', (platform, expectedPicker) => {
  beforeEach(() => {
    database.values.clear();
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('shows the archive in that database', async () => {
    await createTestStore([addTool('T1', buildTool())], database);
    await launchPhoneApp();
    expect(screen.getByText('T1')).toBeOnTheScreen();
  });

  test('provides the platform’s date picker', async () => {
    await launchPhoneApp();
    expect(screen.UNSAFE_getByType(App).props.DatePicker).toBe(expectedPicker);
  });

  test.each([
    ['light', 'dark-content'],
    ['dark', 'light-content'],
  ])(
    'in %s mode sets the status bar to %s',
    async (colorScheme, expectedStyle) => {
      jest.mocked(useColorScheme).mockReturnValue(colorScheme);
      await launchPhoneApp();
      expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
        expectedStyle,
      );
    },
  );
});
