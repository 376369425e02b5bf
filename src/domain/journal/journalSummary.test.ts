import {compareEntriesNewestFirst} from './journalSummary';

test('compareEntriesNewestFirst sorts by date, then by the time of logging', () => {
  const backdated = {date: '2027-01-18', createdAt: '2027-01-19T15:00:00.000Z'};
  const morning = {date: '2027-01-19', createdAt: '2027-01-19T08:00:00.000Z'};
  const noon = {date: '2027-01-19', createdAt: '2027-01-19T12:00:00.000Z'};

  expect([backdated, morning, noon].sort(compareEntriesNewestFirst)).toEqual([
    noon,
    morning,
    backdated,
  ]);
});
