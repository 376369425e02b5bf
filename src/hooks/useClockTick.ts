import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

const MINUTE_MS = 60_000;

/** Calls `onTick` on mounting, at each full minute and on return to the foreground. */
export function useClockTick(onTick: () => void): void {
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function runAndScheduleTick(): void {
      handleTick();
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        runAndScheduleTick,
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }

    runAndScheduleTick();
    const subscription = AppState.addEventListener(
      'change',
      runAndScheduleTick,
    );
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, []);
}
