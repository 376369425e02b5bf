import {syncClock} from '../redux/clock/thunks';
import {useAppDispatch} from '../redux/hooks';
import {useClockTick} from './useClockTick';

/** Keeps the store's date current across midnight and a change of clock or time zone. */
export function useClockSync(): void {
  const dispatch = useAppDispatch();
  useClockTick(() => dispatch(syncClock()));
}
