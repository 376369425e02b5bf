import {test as baseTest, expect} from '@playwright/test';

/** A fixed start makes the sample shop the same on every run. The clock runs on from it. */
const START_TIME = new Date('2027-01-19T14:05:00+01:00');

/** Fails a test whose page logs an error or throws. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await page.clock.setSystemTime(START_TIME);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export {expect};
