import {
  isLoggedAfterSameDayService,
  previewSinceServiceStrikes,
} from './counters';

const service = {
  completionDate: '2027-03-10',
  completedAt: '2027-03-10T12:00:00.000Z',
};

test.each([
  ['2027-03-10', '11:59:59.999', false],
  ['2027-03-10', '12:00:00.000', false],
  ['2027-03-10', '12:00:00.001', true],
  ['2027-03-09', '12:00:00.001', false],
  ['2027-03-11', '12:00:00.001', false],
])(
  'isLoggedAfterSameDayService for an entry dated %s and logged at %s is %s',
  (date, time, expected) => {
    const entry = {date, createdAt: `2027-03-10T${time}Z`};

    expect(isLoggedAfterSameDayService(entry, service)).toBe(expected);
  },
);

describe('previewSinceServiceStrikes', () => {
  const counters = {sinceServiceStrikes: 85_000, lastService: service};
  const countedEntry = {
    date: '2027-03-11',
    createdAt: '2027-03-11T12:00:00.000Z',
    isBeforeService: false,
    strikes: 6000,
  };
  const earlierEntry = {...countedEntry, date: '2027-03-09'};

  test.each([
    ['adds a new entry after the service', countedEntry, undefined, 91_000],
    ['ignores a new entry before the service', earlierEntry, undefined, 85_000],
    [
      'applies the difference of an edit',
      {...countedEntry, strikes: 1000},
      countedEntry,
      80_000,
    ],
    [
      'subtracts an entry moved before the service',
      earlierEntry,
      countedEntry,
      79_000,
    ],
    [
      'adds an entry moved after the service',
      countedEntry,
      earlierEntry,
      91_000,
    ],
  ])('%s', (_title, entry, replacedEntry, expected) => {
    expect(previewSinceServiceStrikes(counters, entry, replacedEntry)).toBe(
      expected,
    );
  });
});
