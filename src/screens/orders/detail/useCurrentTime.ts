import {useEffect, useState} from 'react';
import type {Timestamp} from '../../../domain/dates';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns the current time, refreshed often enough for a display in minutes. */
export function useCurrentTime(): Timestamp {
  const [time, setTime] = useState(() => new Date());
  useEffect(() => {
    const intervalId = setInterval(
      () => setTime(new Date()),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);
  return time.toISOString();
}
