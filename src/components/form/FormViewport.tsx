import minBy from 'lodash/minBy';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../theme';
import {FormViewportContext} from './formViewportContext';
import type {InputRef, ViewRef} from './formViewportContext';

interface Props {
  /** Each increase scrolls to the first invalid field. */
  submitCount: number;
  scrollBy: (distance: number) => void;
  /** The scroll container that holds the fields. */
  children: ReactNode;
}

interface VerticalBounds {
  top: number;
  bottom: number;
}

const TOP_MARGIN = spacing.md;
/** The footer overlaps the viewport by its corner radius. */
const BOTTOM_MARGIN = radii.footer + spacing.md;

function measureBounds(viewRef: ViewRef): Promise<VerticalBounds> {
  return new Promise(resolve =>
    viewRef.current?.measureInWindow((_x, y, _width, height) =>
      resolve({top: y, bottom: y + height}),
    ),
  );
}

/** Returns the shortest scroll distance that shows `field`, or its top if it does not fit. */
export function calculateRevealDistance(
  field: VerticalBounds,
  viewport: VerticalBounds,
): number {
  const distanceToTop = field.top - (viewport.top + TOP_MARGIN);
  const distanceToBottom = field.bottom - (viewport.bottom - BOTTOM_MARGIN);
  return Math.min(distanceToTop, Math.max(0, distanceToBottom));
}

/** Keeps the focused field above the keyboard, and brings the first error into view. */
export function FormViewport({
  submitCount,
  scrollBy,
  children,
}: Props): ReactNode {
  const viewportRef = useRef<View>(null);
  const [inputRefs] = useState(() => new Set<InputRef>());
  const [invalidFieldRefs] = useState(() => new Set<ViewRef>());
  const [activeFieldRef, setActiveFieldRef] = useState<ViewRef | null>(null);

  const revealFirstField = useCallback(
    async (fieldRefs: ViewRef[]) => {
      const viewport = await measureBounds(viewportRef);
      const field = minBy(
        await Promise.all(fieldRefs.map(measureBounds)),
        bounds => bounds.top,
      );
      const distance = field ? calculateRevealDistance(field, viewport) : 0;
      if (distance !== 0) {
        scrollBy(distance);
      }
    },
    [scrollBy],
  );

  const revealFocusedField = useCallback(() => {
    if (
      activeFieldRef &&
      [...inputRefs].some(inputRef => inputRef.current?.isFocused())
    ) {
      revealFirstField([activeFieldRef]);
    }
  }, [activeFieldRef, inputRefs, revealFirstField]);

  useEffect(revealFocusedField, [revealFocusedField]);

  useEffect(() => {
    revealFirstField([...invalidFieldRefs]);
  }, [submitCount, invalidFieldRefs, revealFirstField]);

  const value = useMemo(
    () => ({inputRefs, invalidFieldRefs, activeFieldRef, setActiveFieldRef}),
    [inputRefs, invalidFieldRefs, activeFieldRef],
  );

  return (
    // The keyboard shrinks this view, which fires `onLayout`.
    <View
      ref={viewportRef}
      collapsable={false}
      onLayout={revealFocusedField}
      style={styles.viewport}>
      <FormViewportContext value={value}>{children}</FormViewportContext>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flexGrow: 1, flexShrink: 1},
});
