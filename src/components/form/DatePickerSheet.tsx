import type {ReactNode} from 'react';
import {Sheet, SheetContent, useCloseOverlay} from '../overlay';
import {Button} from '../ui';

interface Props {
  title: string;
  onDone: () => void;
  /** The platform's inline picker. */
  children: ReactNode;
}

export function DatePickerSheet({title, onDone, children}: Props): ReactNode {
  const closeOverlay = useCloseOverlay();

  function confirmValue(): void {
    closeOverlay();
    onDone();
  }

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button label="Cancel" variant="neutral" onPress={closeOverlay} />
          <Button label="Done" grow={1} onPress={confirmValue} />
        </>
      }>
      <SheetContent>{children}</SheetContent>
    </Sheet>
  );
}
