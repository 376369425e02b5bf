import {createContext} from 'react';
import type {ComponentType} from 'react';
import {useOpenOverlay} from '../overlay';
import {useRequiredContext} from '../useRequiredContext';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate?: Date;
  /** Not called if the user cancels. */
  onConfirm: (value: Date) => void;
}

/** The platform's picker. It is opened as an overlay, and closes that overlay itself. */
export type DatePickerComponent = ComponentType<DatePickerProps>;

export const DatePickerContext = createContext<DatePickerComponent | null>(
  null,
);
DatePickerContext.displayName = 'DatePickerContext';

export function useOpenDatePicker(): (props: DatePickerProps) => void {
  const DatePicker = useRequiredContext(DatePickerContext);
  const openOverlay = useOpenOverlay();
  return props => openOverlay(<DatePicker {...props} />);
}
