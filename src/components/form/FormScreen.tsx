import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import type {Control, FieldValues} from 'react-hook-form';
import {Screen, ScrollContent, StackHeader} from '../layout';
import {DoubleTapGuard, useOpenOverlay} from '../overlay';
import {DiscardDialog} from './DiscardDialog';
import {FormViewport} from './FormViewport';
import {useFormScroll} from './useFormScroll';
import type {FormScroll} from './useFormScroll';

interface Props<Values extends FieldValues, Fields> {
  form: {control: Control<Values, unknown, Fields>; isSaved: () => boolean};
  title: string;
  subtitle?: string;
  /** Icon buttons in the header. */
  actions?: ReactNode;
  footer: ReactNode;
  /** Section cards, or a function that renders the form's own scroll container. */
  children: ReactNode | ((scroll: FormScroll) => ReactNode);
}

/** The layout of every form screen. Leaving it with unsaved changes asks first. */
export function FormScreen<Values extends FieldValues, Fields>({
  form,
  title,
  subtitle,
  actions,
  footer,
  children,
}: Props<Values, Fields>): ReactNode {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const scroll = useFormScroll();
  const {isDirty, submitCount} = useFormState({control: form.control});

  // This covers the Close button, Android back and the iOS swipe.
  usePreventRemove(isDirty, ({data}) => {
    const leaveForm = (): void => navigation.dispatch(data.action);
    if (form.isSaved()) {
      leaveForm();
    } else {
      openOverlay(<DiscardDialog onDiscard={leaveForm} />);
    }
  });

  return (
    <>
      <Screen
        header={
          <StackHeader isForm title={title} subtitle={subtitle}>
            {actions}
          </StackHeader>
        }
        footer={footer}>
        <FormViewport submitCount={submitCount} scrollBy={scroll.scrollBy}>
          {typeof children === 'function' ? (
            children(scroll)
          ) : (
            <ScrollContent
              ref={scroll.setContainer}
              onScroll={scroll.handleScroll}>
              {children}
            </ScrollContent>
          )}
        </FormViewport>
      </Screen>
      <DoubleTapGuard />
    </>
  );
}
