import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  OverlayProvider,
  ToastProvider,
  useOpenOverlay,
} from '../../src/components/overlay';
import {Button} from '../../src/components/ui';
import {pressButtons} from './userActions';

export const OPEN_BUTTON_LABEL = 'Open overlay';

/** Renders one component outside the app, with the providers of sheets and toasts. */
export function renderWithOverlays(element: ReactElement) {
  render(
    <GestureHandlerRootView>
      <ToastProvider>
        <OverlayProvider>{element}</OverlayProvider>
      </ToastProvider>
    </GestureHandlerRootView>,
  );
}

function OpenButton({overlay}: {overlay: ReactElement}) {
  const openOverlay = useOpenOverlay();
  return (
    <Button label={OPEN_BUTTON_LABEL} onPress={() => openOverlay(overlay)} />
  );
}

/** Opens `overlay` above a button, which is accessible again once the overlay has closed. */
export async function renderOverlay(overlay: ReactElement) {
  renderWithOverlays(<OpenButton overlay={overlay} />);
  await pressButtons(OPEN_BUTTON_LABEL);
}
