import type {ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import type {Control, FieldValues} from 'react-hook-form';
import {Sheet, SheetContent, useCloseOverlay, useOpenOverlay} from '../overlay';
import type {SheetProps} from '../overlay';
import {DiscardDialog} from './DiscardDialog';
import {FormViewport} from './FormViewport';
import {useFormScroll} from './useFormScroll';

interface Props<Values extends FieldValues, Fields> extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'footer' | 'children'
> {
  form: {control: Control<Values, unknown, Fields>};
}

/** The layout of a short form in a sheet. Dismissing it with unsaved changes asks first. */
export function FormSheet<Values extends FieldValues, Fields>({
  form,
  children,
  ...sheetProps
}: Props<Values, Fields>): ReactNode {
  const openOverlay = useOpenOverlay();
  const closeSheet = useCloseOverlay();
  const scroll = useFormScroll();
  const {isDirty, submitCount} = useFormState({control: form.control});
  const confirmDiscard = (): void =>
    openOverlay(<DiscardDialog onDiscard={closeSheet} />);

  return (
    <Sheet {...sheetProps} onDismiss={isDirty ? confirmDiscard : closeSheet}>
      <FormViewport submitCount={submitCount} scrollBy={scroll.scrollBy}>
        <SheetContent ref={scroll.setContainer} onScroll={scroll.handleScroll}>
          {children}
        </SheetContent>
      </FormViewport>
    </Sheet>
  );
}
