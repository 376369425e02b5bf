import {createContext} from 'react';
import type {ReactElement} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useRequiredContext} from '../useRequiredContext';

interface Layer {
  close: () => void;
  /** Runs from 0 to 1 as the layer opens, and back as it closes. */
  progress: SharedValue<number>;
}

type OpenOverlay = (content: ReactElement) => void;

export const OpenOverlayContext = createContext<OpenOverlay | null>(null);
OpenOverlayContext.displayName = 'OpenOverlayContext';

export const LayerContext = createContext<Layer | null>(null);
LayerContext.displayName = 'LayerContext';

/**
 * Returns a function that shows a sheet or dialog above the app. The element
 * keeps the props that it was opened with, so it selects changing data itself.
 */
export function useOpenOverlay(): OpenOverlay {
  return useRequiredContext(OpenOverlayContext);
}

/** Returns a function that closes the calling sheet or dialog. */
export function useCloseOverlay(): () => void {
  return useRequiredContext(LayerContext).close;
}

export function useOverlayProgress(): SharedValue<number> {
  return useRequiredContext(LayerContext).progress;
}
