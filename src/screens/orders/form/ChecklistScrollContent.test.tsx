import {act, fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {renderApp} from '../../../../test/support/renderApp';
import {
  addTestOrder,
  addTestTool,
} from '../../../../test/support/setupCommands';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
  runAccessibilityAction,
} from '../../../../test/support/userActions';

function buildTickedSteps(...texts: string[]) {
  return texts.map(text => ({text, done: true}));
}

function getStepTexts() {
  return screen
    .queryAllByLabelText(/^Step \d+$/)
    .map(input => input.props.value);
}

/** Opens the form of a repair on T1. */
async function editChecklist(checklist, ...commands) {
  const app = await renderApp([
    addTestTool('T1'),
    addTestTool('T2'),
    addTestOrder('O1', {type: 'repair', checklist}),
    ...commands,
  ]);
  await openTab('Orders');
  await pressButtons('Repair', 'Edit order');
  return {
    saveChecklist: async () => {
      await pressButtons('Save order');
      return (await app.readStoredArchive()).orders['2027-01'][0].checklist;
    },
  };
}

describe('a step', () => {
  const strip = {text: 'Strip', done: true};
  const grind = {text: 'Grind', done: false};

  test('keeps its tick when its text is edited', async () => {
    const form = await editChecklist([strip]);
    await fillFields({'Step 1': 'Clean'});
    expect(await form.saveChecklist()).toMatchObject([
      {text: 'Clean', done: true},
    ]);
  });

  test('can be removed', async () => {
    const form = await editChecklist([strip, grind]);
    await pressButtons('Remove step 1');
    expect(await form.saveChecklist()).toMatchObject([grind]);
  });

  test.each([
    ['Reorder step 1', 'moveDown'],
    ['Reorder step 2', 'moveUp'],
  ])('moves with its tick through %s, %s', async (label, actionName) => {
    const form = await editChecklist([strip, grind]);
    await runAccessibilityAction(label, actionName);
    expect(await form.saveChecklist()).toMatchObject([grind, strip]);
  });

  test('that is left blank is dropped on saving', async () => {
    const form = await editChecklist([]);
    await pressButtons('Add step', 'Add step');
    await fillFields({'Step 2': 'Grind'});
    expect(await form.saveChecklist()).toMatchObject([grind]);
  });

  test('that is too long names the limit', async () => {
    await editChecklist([strip]);
    await fillFields({'Step 1': 'x'.repeat(101)});
    expect(
      screen.getByRole('alert', {name: 'Use at most 100 characters.'}),
    ).toBeOnTheScreen();
  });

  test('is added by the return key on the last one', async () => {
    await editChecklist([strip]);
    await act(async () =>
      fireEvent(screen.getByLabelText('Step 1'), 'submitEditing'),
    );
    expect(getStepTexts()).toEqual(['Strip', '']);
  });

  test('cannot be added past the limit', async () => {
    await editChecklist(times(50, () => grind));
    expect(
      screen.getByText('An order holds at most 50 steps.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Add step')).not.toBeOnTheScreen();
  });
});

describe('Use last', () => {
  const addGrinding = (id: string, toolId: string, ...texts: string[]) =>
    addTestOrder(id, {toolId, checklist: buildTickedSteps(...texts)});

  async function copyLastGrinding() {
    await chooseOption('Grinding');
    await pressButtons('Use last grinding');
  }

  test('copies this tool’s latest list before a newer one of another tool', async () => {
    await editChecklist(
      [],
      addGrinding('O2', 'T1', 'Older'),
      addGrinding('O3', 'T1', 'Strip', 'Grind'),
      addGrinding('O4', 'T2', 'Other tool'),
    );
    await copyLastGrinding();
    expect(getStepTexts()).toEqual(['Strip', 'Grind']);
  });

  test('falls back to another tool if this one has no such list', async () => {
    await editChecklist(
      [],
      addGrinding('O2', 'T2', 'Other tool'),
      addGrinding('O3', 'T1'),
    );
    await copyLastGrinding();
    expect(getStepTexts()).toEqual(['Other tool']);
  });

  test('copies the steps unticked', async () => {
    const form = await editChecklist([], addGrinding('O2', 'T1', 'Grind'));
    await copyLastGrinding();
    expect(await form.saveChecklist()).toMatchObject([{done: false}]);
  });

  test('keeps the existing steps and repeats none', async () => {
    await editChecklist(
      buildTickedSteps('Weld', 'Strip'),
      addGrinding('O2', 'T1', 'Strip', 'Grind'),
    );
    await copyLastGrinding();
    expect(getStepTexts()).toEqual(['Weld', 'Strip', 'Grind']);
  });

  test('never offers the order’s own list', async () => {
    await editChecklist(buildTickedSteps('Weld'));
    await pressButtons('Remove step 1');
    expect(screen.queryByText(/^Use last/)).not.toBeOnTheScreen();
  });
});
