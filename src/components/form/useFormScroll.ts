import {useMemo, useRef} from 'react';
import type {
  FlatList,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

type ScrollContainer =
  Pick<ScrollView, 'scrollTo'> | Pick<FlatList, 'scrollToOffset'>;

/** Connects a form's scroll view or list to its `FormViewport`. */
export interface FormScroll {
  /** The container's `ref`. */
  setContainer: (container: ScrollContainer | null | undefined) => void;
  setOffset: (offset: number) => void;
  /** Calls `setOffset` for a scroll event. */
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollBy: (distance: number) => void;
}

export function useFormScroll(): FormScroll {
  const containerRef = useRef<ScrollContainer | null | undefined>(null);
  const offsetRef = useRef(0);

  return useMemo(() => {
    const setOffset = (offset: number): void => {
      offsetRef.current = offset;
    };
    return {
      setContainer: container => {
        containerRef.current = container;
      },
      setOffset,
      handleScroll: event => setOffset(event.nativeEvent.contentOffset.y),
      scrollBy: distance => {
        const container = containerRef.current;
        const offset = Math.max(0, offsetRef.current + distance);
        if (container && 'scrollToOffset' in container) {
          container.scrollToOffset({offset});
        } else {
          container?.scrollTo({y: offset});
        }
      },
    };
  }, []);
}
