import {createClock} from '../../domain/dates';
import type {Clock} from '../../domain/dates';
import type {AppThunk} from '../types';
import {dateChanged} from './slice';

/** Reads the phone's clock, and updates the date that the figures are calculated for. */
export function syncClock(): AppThunk<Clock> {
  return (dispatch, _getState, {getCurrentTime}) => {
    const clock = createClock(getCurrentTime());
    dispatch(dateChanged(clock.today));
    return clock;
  };
}
