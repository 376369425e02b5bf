import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {fillFields, pressButtons} from '../support/userActions';
import {createTool, logStrikes, openTool} from './flows';

let app;

beforeEach(async () => {
  app = await renderApp();
  await createTool({Cavities: '2'});
});

describe('check 10: 100 strikes on 2 cavities with 190 good parts and 20 scrap', () => {
  beforeEach(async () => {
    await openTool();
    await pressButtons('Log strikes');
    await fillFields({Strikes: '100', 'Good parts': '190', Scrap: '20'});
    await pressButtons('Save entry');
  });

  test('the save is blocked', async () => {
    expect((await app.readStoredArchive()).journal).toEqual({});
  });

  test('the message says that good plus scrap exceeds 200', () => {
    expect(
      screen.getByText(/Good parts plus scrap \(210\) exceeds 200/),
    ).toBeOnTheScreen();
  });
});

describe('check 11: Delete on a tool with a journal row', () => {
  beforeEach(async () => {
    await logStrikes('100');
    await openTool();
    await pressButtons('More actions', 'Delete');
  });

  test('the deletion is refused', () => {
    expect(screen.getByText('T1 can’t be deleted')).toBeOnTheScreen();
  });

  test('the app offers to change the status to scrapped', async () => {
    await pressButtons('Mark as scrapped');
    expect(screen.getByLabelText('Status: Scrapped')).toBeOnTheScreen();
  });
});
