import moment from 'moment';
import {toLocalDate} from '../../src/domain/dates';
import type {LocalDate} from '../../src/domain/dates';
import {createRandom} from './random';
import type {Random} from './random';

export const SAMPLE_DAY_COUNT = 182;

export interface SampleContext {
  random: Random;
  getDate(daysAgo: number): LocalDate;
  /** Never later than the time of seeding. */
  getTime(daysAgo: number, hour: number): Date;
}

export function createSampleContext(now: Date): SampleContext {
  const getDay = (daysAgo: number): moment.Moment =>
    moment(now).subtract(daysAgo, 'days').startOf('day');
  return {
    random: createRandom(2210),
    getDate: daysAgo => toLocalDate(getDay(daysAgo).toDate()),
    getTime: (daysAgo, hour) =>
      moment.min(getDay(daysAgo).add(hour, 'hours'), moment(now)).toDate(),
  };
}
