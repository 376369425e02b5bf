import moment from 'moment';
import {countDaysBetween} from '../dates';
import type {LocalDate, Timestamp} from '../dates';
import type {Order} from '../records';

/** Returns 0 unless `order` is still planned after its planned date. */
export function countDaysLate(order: Order, today: LocalDate): number {
  return order.state === 'planned'
    ? Math.max(0, countDaysBetween(order.plannedOn, today))
    : 0;
}

/**
 * A time picker shows no seconds. Returns the first of `exactTimes` in the
 * minute of `pickedTime`, or otherwise the start of that minute.
 */
export function resolvePickedTime(
  pickedTime: Date,
  exactTimes: readonly (Timestamp | null)[],
): Timestamp {
  const minute = moment(pickedTime).startOf('minute');
  return (
    exactTimes.find(time => time !== null && minute.isSame(time, 'minute')) ??
    minute.toISOString()
  );
}
