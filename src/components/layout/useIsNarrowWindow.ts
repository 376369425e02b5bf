import {useWindowDimensions} from 'react-native';

/** At the default text size. */
const MIN_REGULAR_WIDTH = 350;

/** True on a small phone or with large text, where controls stack instead of sharing a row. */
export function useIsNarrowWindow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
