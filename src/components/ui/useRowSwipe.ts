import {useCallback, useState} from 'react';
import type {RefObject} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import type {PanGesture} from 'react-native-gesture-handler';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {TRANSITION_MS} from '../../theme';

/** Shared by the rows of one list. It holds the function that closes the open row. */
export type OpenRowRef = RefObject<(() => void) | null>;

interface RowSwipe {
  gesture: PanGesture;
  /** From 0, closed, to `-trayWidth`, open. */
  translateX: SharedValue<number>;
  /** True from the start of a swipe until the row has closed again. */
  isRevealed: boolean;
  closeRow: () => void;
}

/** The first axis on which a touch moves this far decides between swipe and scroll. */
const DIRECTION_THRESHOLD = 10;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const TIMING = {duration: TRANSITION_MS};

export function useRowSwipe(
  trayWidth: number,
  openRowRef: OpenRowRef,
): RowSwipe {
  const translateX = useSharedValue(0);
  const [isRevealed, setIsRevealed] = useState(false);

  const closeRow = useCallback(() => {
    translateX.set(
      withTiming(0, TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(setIsRevealed, false);
        }
      }),
    );
  }, [translateX]);

  function revealRow(): void {
    if (openRowRef.current !== closeRow) {
      openRowRef.current?.();
      openRowRef.current = closeRow;
    }
    setIsRevealed(true);
  }

  const gesture = usePanGesture({
    activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    onActivate: () => scheduleOnRN(revealRow),
    onUpdate: ({changeX}) =>
      translateX.set(clamp(translateX.get() + changeX, -trayWidth, 0)),
    onDeactivate: ({velocityX}) => {
      if (translateX.get() + velocityX * FLICK_SECONDS < -trayWidth / 2) {
        translateX.set(withTiming(-trayWidth, TIMING));
      } else {
        scheduleOnRN(closeRow);
      }
    },
  });

  return {gesture, translateX, isRevealed, closeRow};
}
