import findLast from 'lodash/findLast';
import uniqueId from 'lodash/uniqueId';
import {useCallback, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {OpenOverlayContext} from './overlayContext';
import {OverlayLayer} from './OverlayLayer';

interface Props {
  children: ReactNode;
}

interface Overlay {
  id: string;
  content: ReactElement;
  isOpen: boolean;
}

/**
 * Renders sheets and dialogs as ordinary views above `children`. A native modal
 * would cover the toasts, need its own gesture root, and on iOS fail to open
 * while another one is closing.
 */
export function OverlayProvider({children}: Props): ReactNode {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const topOverlay = findLast(overlays, overlay => overlay.isOpen);

  const openOverlay = useCallback((content: ReactElement) => {
    const overlay = {id: uniqueId(), content, isOpen: true};
    Keyboard.dismiss();
    setOverlays(current => [...current, overlay]);
  }, []);

  const closeOverlay = useCallback((id: string) => {
    Keyboard.dismiss();
    setOverlays(current =>
      current.map(overlay =>
        overlay.id === id ? {...overlay, isOpen: false} : overlay,
      ),
    );
  }, []);

  const removeOverlay = useCallback((id: string) => {
    setOverlays(current => current.filter(overlay => overlay.id !== id));
  }, []);

  return (
    <OpenOverlayContext value={openOverlay}>
      {/* Not collapsable, or a change of `aria-hidden` would reparent the native screens. */}
      <View
        aria-hidden={topOverlay !== undefined}
        collapsable={false}
        style={styles.app}>
        {children}
      </View>
      {overlays.map(overlay => (
        <OverlayLayer
          key={overlay.id}
          id={overlay.id}
          isOpen={overlay.isOpen}
          isTop={overlay === topOverlay}
          onClose={closeOverlay}
          onClosed={removeOverlay}>
          {overlay.content}
        </OverlayLayer>
      ))}
    </OpenOverlayContext>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
});
