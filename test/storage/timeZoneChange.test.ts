import {execFileSync} from 'node:child_process';
import {buildEntry, buildOrder, buildTool} from '../support/builders';

/** 31 January at 19:30 in Chicago, which is 1 February in UTC and in Berlin. */
const COMPLETED_AT = '2027-02-01T01:30:00.000Z';

function launchIn(timeZone: string, input: object) {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('../support/timeZoneProcess')],
    {
      env: {...process.env, TZ: timeZone},
      input: JSON.stringify(input),
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

describe('strikes and a service saved on 31 January at 19:30 in Chicago', () => {
  let values: [string, string][];

  beforeAll(() => {
    ({values} = launchIn('America/Chicago', {
      localTime: '2027-01-31T19:30:00',
      commands: [
        ['addTool', 'T1', buildTool()],
        [
          'addJournalEntry',
          'E1',
          buildEntry({date: '2027-01-31', strikes: 500}),
        ],
        ['addOrder', 'O1', buildOrder({labourCostCents: 10_000})],
        ['completeOrder', 'O1'],
      ],
    }));
  });

  test.each([
    ['the app is opened', []],
    [
      'the order is edited with its time unchanged',
      [['updateOrder', 'O1', {technician: 'Mara', completedAt: COMPLETED_AT}]],
    ],
    [
      'the order is reopened and completed at its earlier time',
      [
        ['reopenOrder', 'O1'],
        ['completeOrder', 'O1', {completedAt: COMPLETED_AT}],
      ],
    ],
  ])('stay on 31 January when %s in Berlin', (_description, commands) => {
    const {archive, figures} = launchIn('Europe/Berlin', {
      values,
      localTime: '2027-02-01T18:00:00',
      commands,
    });

    expect(Object.values(archive.orders).flat()).toMatchObject([
      {completedAt: COMPLETED_AT, completionDate: '2027-01-31'},
    ]);
    expect(figures).toMatchObject({
      overview: {sevenDayStrikes: [0, 0, 0, 0, 0, 500, 0]},
      costsByMonth: {
        '2027-01': {labourCostCents: 10_000},
        '2027-02': {labourCostCents: 0},
      },
    });
  });
});
