/** Every test starts at this local time: a Tuesday, on day 19 of 31. */
export const TEST_START_TIME = '2027-01-19T14:05:00';
export const TODAY = '2027-01-19';

/** `localTime` has no offset, so it is read in the time zone of the process. */
export function setLocalTime(localTime: string) {
  jest.setSystemTime(new Date(localTime));
}

export function toTimestamp(localTime: string) {
  return new Date(localTime).toISOString();
}
