import {useEffect, useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {TRANSITION_MS} from '../../theme';
import {DoubleTapGuard} from './DoubleTapGuard';
import {LayerContext} from './overlayContext';

interface Props {
  id: string;
  isOpen: boolean;
  isTop: boolean;
  onClose: (id: string) => void;
  /** Called when the closing transition has ended. */
  onClosed: (id: string) => void;
  children: ReactNode;
}

export function OverlayLayer({
  id,
  isOpen,
  isTop,
  onClose,
  onClosed,
  children,
}: Props): ReactNode {
  const progress = useSharedValue(0);
  const layer = useMemo(
    () => ({progress, close: () => onClose(id)}),
    [progress, onClose, id],
  );

  useEffect(() => {
    // Reanimated jumps to the end value when Reduce Motion is on.
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: TRANSITION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
    if (!isOpen) {
      const timeoutId = setTimeout(() => onClosed(id), TRANSITION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isOpen, progress, onClosed, id]);

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        !isOpen && styles.closing,
      ]}>
      <LayerContext value={layer}>{children}</LayerContext>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {overflow: 'hidden'},
  // The second tap of a double tap reaches neither the content nor the screen below.
  closing: {pointerEvents: 'box-only'},
});
