import {createContext} from 'react';
import type {RefObject} from 'react';
import type {TextInput, View} from 'react-native';

export type ViewRef = RefObject<View | null>;
export type InputRef = RefObject<TextInput | null>;

interface FormViewportValue {
  /** The mounted text inputs, in the order that Next visits them. */
  inputRefs: Set<InputRef>;
  /** The fields that show an error. */
  invalidFieldRefs: Set<ViewRef>;
  /** The field that had the focus last. */
  activeFieldRef: ViewRef | null;
  setActiveFieldRef: (fieldRef: ViewRef) => void;
}

export const FormViewportContext = createContext<FormViewportValue | null>(
  null,
);
FormViewportContext.displayName = 'FormViewportContext';
