import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {Timestamp} from '../../../domain/dates';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns the current time, refreshed often enough for a display in minutes. */
export function useCurrentTime(): Timestamp {
  const [time, setTime] = useState(() => new Date());
  useEffect(() => {
    const refreshTime = (): void => setTime(new Date());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);
  return time.toISOString();
}
