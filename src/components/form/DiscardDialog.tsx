import type {ReactNode} from 'react';
import {Dialog, useCloseOverlay} from '../overlay';

interface Props {
  onDiscard: () => void;
}

export function DiscardDialog({onDiscard}: Props): ReactNode {
  const closeOverlay = useCloseOverlay();

  function discardChanges(): void {
    closeOverlay();
    onDiscard();
  }

  return (
    <Dialog
      icon="TriangleAlert"
      tone="warning"
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmButton={{
        label: 'Discard',
        variant: 'destructive',
        onPress: discardChanges,
      }}
      cancelLabel="Keep editing"
    />
  );
}
