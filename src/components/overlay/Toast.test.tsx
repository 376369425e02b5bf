import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderOverlay} from '../../../test/support/renderWithOverlays';
import {advanceTime, pressButtons} from '../../../test/support/userActions';
import {Button} from '../ui';
import {Sheet} from './Sheet';
import {useShowToast} from './ToastProvider';

function SheetWithToast({content}) {
  const showToast = useShowToast();
  return (
    <Sheet title="Restock">
      <Button label="Save" onPress={() => showToast(content)} />
    </Sheet>
  );
}

async function showToastAboveSheet(content = {}) {
  await renderOverlay(
    <SheetWithToast
      content={{title: 'Entry saved', message: 'T1', ...content}}
    />,
  );
  await pressButtons('Save');
}

test('is announced to screen readers', async () => {
  await showToastAboveSheet();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Entry saved. T1',
  );
});

test('is dismissed by a tap while a sheet is open', async () => {
  await showToastAboveSheet();
  await pressButtons('Entry saved');
  expect(screen.queryByText('Entry saved')).not.toBeOnTheScreen();
});

test('hides itself within three seconds', async () => {
  await showToastAboveSheet();
  await advanceTime(3000);
  expect(screen.queryByText('Entry saved')).not.toBeOnTheScreen();
});

test('still offers its action after seven seconds', async () => {
  await showToastAboveSheet({action: {label: 'Undo', onPress: jest.fn()}});
  await advanceTime(7000);
  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});
