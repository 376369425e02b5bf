import {useState} from 'react';
import type {Timestamp} from '../../../domain/dates';
import {useClockTick} from '../../../hooks/useClockTick';

/** Returns the current time, refreshed often enough for a display in minutes. */
export function useCurrentTime(): Timestamp {
  const [time, setTime] = useState(() => new Date());
  useClockTick(() => setTime(new Date()));
  return time.toISOString();
}
