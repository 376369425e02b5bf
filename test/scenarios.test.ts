import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {setBudget} from '../src/redux/costs/commands';
import * as journalCommands from '../src/redux/journal/commands';
import * as orderCommands from '../src/redux/orders/commands';
import * as partCommands from '../src/redux/parts/commands';
import {updateSettings} from '../src/redux/settings/commands';
import {acknowledgeWarning} from '../src/redux/signals/commands';
import * as toolCommands from '../src/redux/tools/commands';
import {setLocalTime, toTimestamp} from './support/clock';
import {readFigures} from './support/readFigures';
import {createTestStore} from './support/testStore';

const directory =
  process.env.SCENARIO_DIRECTORY ??
  path.join(__dirname, 'fixtures', 'scenarios');
const fileNames = readdirSync(directory).filter(name => name.endsWith('.json'));

/** Each takes a step's `id` and `input`. */
const commandCreators = {
  ...toolCommands,
  ...journalCommands,
  ...orderCommands,
  ...partCommands,
  setBudget: (month, input) => setBudget(month, input.amountCents),
  updateSettings: (_id, input) => updateSettings(input),
  acknowledgeWarning: key => acknowledgeWarning([key]),
};

function createCommand({command, id, input = {}}) {
  const completedAt = input.completedAt && toTimestamp(input.completedAt);
  return commandCreators[command](
    id,
    completedAt ? {...input, completedAt} : input,
  );
}

test.each(fileNames)('replays %s with no difference', async fileName => {
  const steps = JSON.parse(
    readFileSync(path.join(directory, fileName), 'utf8'),
  );
  let store = await createTestStore();

  for (const [stepIndex, step] of steps.entries()) {
    setLocalTime(step.localTime);
    if (step.restart) {
      store = await store.restart();
      continue;
    }
    const actual = step.expected
      ? store.select(readFigures)
      : (await store.dispatch(createCommand(step))).status;
    const expected = step.expected ?? (step.isRejected ? 'invalid' : 'saved');
    expect({stepIndex, result: actual}).toEqual({stepIndex, result: expected});
  }
});
