import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {pressButtons} from '../../../test/support/userActions';
import {RenderErrorBoundary} from './RenderErrorBoundary';

function renderFailingChild() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <RenderErrorBoundary>
      <Child />
    </RenderErrorBoundary>,
  );
  return Child;
}

test('shows a message in place of a child that throws', () => {
  renderFailingChild();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('renders the child again on request', async () => {
  renderFailingChild().mockImplementation(() => <Text>Recovered</Text>);
  await pressButtons('Back to Overview');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
