import {screen} from '@testing-library/react-native';
import {renderWithOverlays} from '../../../test/support/renderWithOverlays';
import {LoadFailureScreen} from './LoadFailureScreen';

beforeEach(() => {
  renderWithOverlays(
    <LoadFailureScreen
      reason="migrationFailed"
      onRetry={jest.fn()}
      onErase={jest.fn()}
    />,
  );
});

test('names a failed migration as the cause', () => {
  expect(
    screen.getByText(/could not be converted for this version/),
  ).toBeOnTheScreen();
});

test('does not offer to erase after a failed migration', () => {
  expect(screen.queryByText('Erase and start over')).not.toBeOnTheScreen();
});
