import {useEffect} from 'react';
import {AppState} from 'react-native';
import {syncClock} from '../redux/clock/thunks';
import {useAppDispatch} from '../redux/hooks';

const MINUTE_MS = 60_000;

/**
 * Keeps the store's date current. It checks on return to the foreground and at
 * each full minute, which covers midnight and a change of clock or time zone.
 */
export function useClockSync(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function syncAndSchedule(): void {
      dispatch(syncClock());
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        syncAndSchedule,
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }

    syncAndSchedule();
    const subscription = AppState.addEventListener('change', syncAndSchedule);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [dispatch]);
}
